import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useBatchStudents, useRemoveStudent } from '../../api/batches';
import { useDateFormat } from '../../hooks/useDateFormat';
import ActionMenu from '../ActionMenu';
import Avatar from '../Avatar';
import { confirmAction } from '../confirmAction';
import EmptyState from '../EmptyState';
import ListRow from '../ListRow';
import PagedList from '../PagedList';
import SearchField from '../SearchField';
import { useHasLargeText } from '../useHasLargeText';
import JoinCodeCard from './JoinCodeCard';

function StudentRow({ student, onRemove }) {
  const navigation = useNavigation();
  const { formatDate } = useDateFormat();
  const hasLargeText = useHasLargeText();
  const params = { studentId: student.id };
  return (
    <ListRow
      leading={!hasLargeText && <Avatar name={student.name} photoUrl={student.photoUrl} />}
      title={student.name}
      subtitle={`Joined ${formatDate(student.joinedAt)}`}
      onPress={() => navigation.navigate('StudentPerformance', params)}
      action={
        <ActionMenu
          title={student.name}
          actions={[
            {
              label: 'Attendance',
              icon: 'calendar-outline',
              onPress: () => navigation.navigate('Attendance', params),
            },
            {
              label: 'Remove from batch',
              icon: 'person-remove-outline',
              isDestructive: true,
              requiresNetwork: true,
              onPress: () => onRemove(student),
            },
          ]}
        />
      }
    />
  );
}

export default function StudentsSection({ batch }) {
  const [search, setSearch] = useState('');
  const students = useBatchStudents(batch.id, search);
  const removeStudent = useRemoveStudent(batch.id);

  async function handleRemove(student) {
    const isConfirmed = await confirmAction({
      title: `Remove ${student.name}?`,
      message: 'They lose access to this batch at once, and only the office can add them again.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) removeStudent.mutate(student.id);
  }

  return (
    <PagedList
      query={students}
      header={
        <>
          {!batch.isArchived && <JoinCodeCard batch={batch} />}
          <SearchField label="Search students" onSearch={setSearch} />
        </>
      }
      renderItem={(student) => <StudentRow student={student} onRemove={handleRemove} />}
      emptyState={
        <EmptyState
          icon="people-outline"
          title={search ? 'No student has that name' : 'No students yet'}
          message={search ? 'Check the spelling.' : 'Share the code, and they will appear here.'}
        />
      }
    />
  );
}
