import { formatCount, joinDetails } from '@frontbench/rules/text';
import { useNavigation } from '@react-navigation/native';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useNow } from '../../hooks/useNow';
import Badge from '../Badge';
import SessionRow from '../batches/SessionRow';
import Button from '../Button';
import AssignmentRow from '../coursework/AssignmentRow';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';
import Section from '../Section';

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
  const openAssignment = ({ id }) => navigation.navigate('AssignmentDetail', { assignmentId: id });
  const entries = [
    ...sessions.map((session) => ({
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
        {entries.map(({ row }) => row)}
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
