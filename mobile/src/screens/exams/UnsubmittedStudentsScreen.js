import { useTest, useUnsubmittedStudents } from '../../api/exams';
import Avatar from '../../components/Avatar';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import { useDateFormat } from '../../hooks/useDateFormat';

export default function UnsubmittedStudentsScreen({ route }) {
  const { testId } = route.params;
  const { formatTime } = useDateFormat();
  return (
    <Screen title="Not submitted" subtitle={useTest(testId).data?.title} isScrollable={false}>
      <PagedList
        query={useUnsubmittedStudents(testId)}
        renderItem={({ name, deadline }) => (
          <ListRow
            leading={<Avatar name={name} />}
            title={name}
            subtitle={deadline ? `Writing until ${formatTime(deadline)}` : 'Not started'}
          />
        )}
        emptyState={
          <EmptyState
            icon="checkmark-done-outline"
            title="Everyone has submitted"
            message="Their scores are in the rank list."
          />
        }
      />
    </Screen>
  );
}
