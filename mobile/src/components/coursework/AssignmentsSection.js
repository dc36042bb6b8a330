import { isStaff } from '@frontbench/rules/roles';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useAssignments } from '../../api/assignments';
import { useUser } from '../../stores/authStore';
import { layout } from '../../styles/layout';
import AppText from '../AppText';
import Badge from '../Badge';
import Button from '../Button';
import EmptyState from '../EmptyState';
import ListRow from '../ListRow';
import PagedList from '../PagedList';
import AssignmentRow from './AssignmentRow';
import { useDueLabel } from './useDueLabel';

function StaffAssignmentRow({ assignment, onPress }) {
  const { title, dueAt, submissionCount, ungradedCount } = assignment;
  return (
    <ListRow
      icon="document-text-outline"
      title={title}
      subtitle={useDueLabel(dueAt)}
      trailing={ungradedCount > 0 && <Badge tone="warning" label={`${ungradedCount} to grade`} />}
      onPress={onPress}
    >
      <AppText variant="caption">{`${submissionCount} submitted`}</AppText>
    </ListRow>
  );
}

export default function AssignmentsSection({ batch }) {
  const navigation = useNavigation();
  const canEdit = isStaff(useUser());
  const Row = canEdit ? StaffAssignmentRow : AssignmentRow;
  return (
    <PagedList
      query={useAssignments(batch.id)}
      header={
        canEdit && (
          <View style={layout.spreadRow}>
            <AppText variant="heading" role="heading" aria-level={2}>
              Assignments
            </AppText>
            <Button
              isCompact
              icon="add"
              label="Add assignment"
              requiresNetwork
              onPress={() => navigation.navigate('AssignmentForm', { batchId: batch.id })}
            />
          </View>
        )
      }
      renderItem={(assignment) => (
        <Row
          assignment={assignment}
          onPress={() => navigation.navigate('AssignmentDetail', { assignmentId: assignment.id })}
        />
      )}
      emptyState={
        <EmptyState
          icon="document-text-outline"
          title="No assignments yet"
          message={
            canEdit
              ? 'Add one, and students submit photos or PDFs of their work.'
              : 'You will get a notification when your teacher sets one.'
          }
        />
      }
    />
  );
}
