import { DAY_MS } from '@frontbench/rules/dates';
import { formatCount, joinDetails } from '@frontbench/rules/text';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useNow } from '../../hooks/useNow';
import Badge from '../Badge';
import SessionRow from '../batches/SessionRow';
import Button from '../Button';
import AssignmentRow from '../coursework/AssignmentRow';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';
import Section from '../Section';

// Keeps the announcements below this section within reach on a phone.
const COLLAPSED_ROW_COUNT = 5;
// Later sessions mostly repeat this week's, and the timetable has them.
const SESSION_WINDOW_MS = 7 * DAY_MS;

function UpcomingTestRow({ test }) {
  const navigation = useNavigation();
  const { formatDayAndTime, formatDayAndTimeInSentence } = useDateFormat();
  const isOpen = new Date(test.opensAt) <= useNow();
  return (
    <ListRow
      icon="timer-outline"
      title={test.title}
      subtitle={
        isOpen
          ? `Closes ${formatDayAndTimeInSentence(test.closesAt)}`
          : joinDetails(formatDayAndTime(test.opensAt), formatCount(test.questionCount, 'question'))
      }
      trailing={isOpen && <Badge label="Open" tone="success" />}
      onPress={() => navigation.navigate('TestDetail', { testId: test.id })}
    />
  );
}

export default function ComingUpSection({ sessions, assignments = [], tests = [] }) {
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const openAssignment = ({ id }) => navigation.navigate('AssignmentDetail', { assignmentId: id });
  const now = useNow();
  const nextSessions = sessions.filter(
    ({ startAt }, index) => index === 0 || new Date(startAt) - now < SESSION_WINDOW_MS,
  );
  const entries = [
    ...nextSessions.map((session) => ({
      time: session.startAt,
      row: <SessionRow key={session.id} session={session} showsCourse />,
    })),
    ...assignments.map((assignment) => ({
      time: assignment.dueAt,
      row: (
        <AssignmentRow
          key={assignment.id}
          assignment={assignment}
          onPress={() => openAssignment(assignment)}
        />
      ),
    })),
    ...tests.map((test) => ({
      time: test.opensAt,
      row: <UpcomingTestRow key={test.id} test={test} />,
    })),
  ].sort((first, second) => Date.parse(first.time) - Date.parse(second.time));
  const hiddenCount = entries.length - COLLAPSED_ROW_COUNT;
  // A single hidden row would take no more space than the button that reveals it.
  const isCollapsed = !isExpanded && hiddenCount > 1;
  const visibleEntries = isCollapsed ? entries.slice(0, COLLAPSED_ROW_COUNT) : entries;

  return (
    <Section
      title="Coming up"
      action={
        <Button
          variant="text"
          isCompact
          label="Timetable"
          onPress={() => navigation.navigate('Timetable')}
        />
      }
    >
      <RowGroup>
        {visibleEntries.map(({ row }) => row)}
        {isCollapsed && (
          <Button
            variant="text"
            label={`Show ${hiddenCount} more`}
            onPress={() => setIsExpanded(true)}
          />
        )}
        {entries.length === 0 && (
          <ListRow
            icon="sunny-outline"
            title="Nothing planned"
            subtitle="Classes appear here once they are added to a batch."
          />
        )}
      </RowGroup>
    </Section>
  );
}
