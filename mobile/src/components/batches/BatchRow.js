import { formatCount, joinDetails } from '@frontbench/rules/text';
import { useNavigation } from '@react-navigation/native';
import { useUser } from '../../stores/authStore';
import Badge from '../Badge';
import ListRow from '../ListRow';

export default function BatchRow({ batch, showsCourse = true }) {
  const navigation = useNavigation();
  const isStudent = useUser().role === 'student';
  const people = isStudent
    ? batch.teacherNames.join(', ')
    : formatCount(batch.studentCount, 'student');
  return (
    <ListRow
      icon="library-outline"
      title={showsCourse ? batch.courseTitle : batch.name}
      subtitle={joinDetails(showsCourse && batch.name, people)}
      trailing={batch.isArchived && <Badge label="Finished" />}
      onPress={() => navigation.navigate('BatchDetail', { batchId: batch.id })}
    />
  );
}
