import { formatPercentage } from '@frontbench/rules/scoring';
import { formatCount, formatOrdinal, getGivenName } from '@frontbench/rules/text';
import { useChildOverview } from '../../api/parents';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import Button from '../Button';
import AssignmentRow from '../coursework/AssignmentRow';
import DueInvoiceCard from '../fees/DueInvoiceCard';
import ListRow from '../ListRow';
import ScoreTrendCard from '../performance/ScoreTrendCard';
import QueryState from '../QueryState';
import RowGroup from '../RowGroup';
import Section from '../Section';
import StatTiles from '../StatTiles';
import ComingWeek from './ComingWeek';

const NO_VALUE = '–';

function buildStats({ attendance: { presentCount, sessionCount }, results: [lastResult] }) {
  return [
    {
      label: 'Attendance',
      value: sessionCount > 0 ? formatPercentage(presentCount, sessionCount) : NO_VALUE,
    },
    {
      label: 'Last score',
      value: lastResult ? formatPercentage(lastResult.score, lastResult.maxScore) : NO_VALUE,
    },
    lastResult?.rank
      ? { label: `of ${lastResult.rankedCount}`, value: formatOrdinal(lastResult.rank) }
      : { label: 'Rank', value: NO_VALUE },
  ];
}

function DetailRows({ studentId, overview: { results, attendance, unpaidInvoices } }) {
  const openScreen = useOpenScreen();
  const { presentCount, sessionCount } = attendance;
  return (
    <RowGroup>
      <ListRow
        icon="ribbon-outline"
        title="Test results"
        subtitle={results.length > 0 ? `Latest: ${results[0].title}` : 'No tests taken yet'}
        onPress={() => openScreen('StudentPerformance', { studentId })}
      />
      <ListRow
        icon="checkmark-done-outline"
        title="Attendance by month"
        subtitle={
          sessionCount > 0
            ? `Present in ${presentCount} of ${formatCount(sessionCount, 'class', 'classes')}`
            : 'No classes held yet'
        }
        onPress={() => openScreen('Attendance', { studentId })}
      />
      <ListRow
        icon="wallet-outline"
        title="Fees and receipts"
        subtitle={
          unpaidInvoices.length > 0
            ? formatCount(unpaidInvoices.length, 'unpaid invoice')
            : 'Nothing to pay'
        }
        onPress={() => openScreen('Fees', { studentId })}
      />
      <ListRow
        icon="megaphone-outline"
        title="Announcements"
        onPress={() => openScreen('Announcements')}
      />
      <ListRow icon="calendar-outline" title="Timetable" onPress={() => openScreen('Timetable')} />
    </RowGroup>
  );
}

export default function ChildOverview({ link: { studentId, studentName } }) {
  const openScreen = useOpenScreen();
  return (
    <QueryState query={useChildOverview(studentId)}>
      {(overview) => (
        <>
          {overview.unpaidInvoices[0] && <DueInvoiceCard invoice={overview.unpaidInvoices[0]} />}
          <StatTiles stats={buildStats(overview)} />
          <ScoreTrendCard results={overview.results} studentLabel={getGivenName(studentName)} />
          <Button
            variant="secondary"
            icon="chatbubble-outline"
            label="Chat with a teacher"
            onPress={() => openScreen('NewChat', { studentId })}
          />
          <DetailRows studentId={studentId} overview={overview} />
          {overview.assignments.length > 0 && (
            <Section title="Assignments">
              <RowGroup>
                {overview.assignments.map((assignment) => (
                  <AssignmentRow key={assignment.id} assignment={assignment} />
                ))}
              </RowGroup>
            </Section>
          )}
          <ComingWeek events={overview.weekEvents} />
        </>
      )}
    </QueryState>
  );
}
