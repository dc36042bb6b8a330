import { formatCount } from '@frontbench/rules/text';
import { useNavigation } from '@react-navigation/native';
import { useTestReport } from '../../api/exams';
import Badge from '../Badge';
import ListRow from '../ListRow';
import QueryState from '../QueryState';
import RowGroup from '../RowGroup';
import StatTiles from '../StatTiles';
import ScoreDistributionCard from './ScoreDistributionCard';

function ReportLinks({ testId, report, isOpen }) {
  const navigation = useNavigation();
  const openScreen = (screenName) => navigation.navigate(screenName, { testId });
  const { lateCount, pendingLateCount } = report;
  return (
    <RowGroup>
      {lateCount > 0 && (
        <ListRow
          icon="time-outline"
          iconTone="warning"
          title="Late arrivals"
          subtitle={formatCount(lateCount, 'student')}
          trailing={
            pendingLateCount > 0 && <Badge tone="warning" label={`${pendingLateCount} to decide`} />
          }
          onPress={() => openScreen('LateArrivals')}
        />
      )}
      <ListRow
        icon="podium-outline"
        title="Rank list"
        subtitle={isOpen ? 'Scores so far' : 'Scores, ranks and export'}
        onPress={() => openScreen('RankList')}
      />
      <ListRow
        icon="list-outline"
        title="Questions and key"
        subtitle="Options chosen and corrections"
        onPress={() => openScreen('QuestionReport')}
      />
      <ListRow
        icon="person-outline"
        title="Not submitted"
        subtitle={formatCount(report.runningCount + report.notStartedCount, 'student')}
        onPress={() => openScreen('UnsubmittedStudents')}
      />
    </RowGroup>
  );
}

function listStats({ submittedCount, runningCount, notStartedCount }, isOpen) {
  const submittedStat = { label: 'Submitted', value: submittedCount };
  if (!isOpen) return [submittedStat, { label: 'Missed', value: notStartedCount }];
  return [
    submittedStat,
    { label: 'Writing', value: runningCount },
    { label: 'Not started', value: notStartedCount },
  ];
}

export default function TestProgress({ testId, isOpen }) {
  return (
    <QueryState query={useTestReport(testId, isOpen)}>
      {(report) => (
        <>
          <StatTiles stats={listStats(report, isOpen)} />
          {report.submittedCount > 0 && <ScoreDistributionCard report={report} />}
          <ReportLinks testId={testId} report={report} isOpen={isOpen} />
        </>
      )}
    </QueryState>
  );
}
