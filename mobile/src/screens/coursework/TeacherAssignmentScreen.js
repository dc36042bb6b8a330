import { joinDetails } from '@frontbench/rules/text';
import { useAssignment, useDeleteAssignment } from '../../api/assignments';
import { useIsOnline } from '../../api/hooks';
import Button from '../../components/Button';
import { confirmAction } from '../../components/confirmAction';
import AssignmentOverview from '../../components/coursework/AssignmentOverview';
import ListRow from '../../components/ListRow';
import { hasUsableData } from '../../components/QueryState';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import StatTiles from '../../components/StatTiles';

export default function TeacherAssignmentScreen({ navigation, route }) {
  const { assignmentId } = route.params;
  const assignmentQuery = useAssignment(assignmentId);
  const isOnline = useIsOnline();
  const deleteAssignment = useDeleteAssignment(assignmentId);
  const assignment = hasUsableData(assignmentQuery) ? assignmentQuery.data : null;

  async function handleDelete() {
    const isConfirmed = await confirmAction({
      title: 'Delete this assignment?',
      message: 'Students will no longer see it. This cannot be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deleteAssignment.mutate(undefined, { onSuccess: () => navigation.goBack() });
  }

  return (
    <Screen
      title="Assignment"
      subtitle={assignment && joinDetails(assignment.courseTitle, assignment.batchName)}
      query={assignmentQuery}
      footer={
        assignment && (
          <Button
            label="Open grading"
            onPress={() => navigation.navigate('Grading', { assignmentId })}
          />
        )
      }
    >
      {({ counts }) => (
        <>
          <StatTiles
            tone="cream"
            stats={[
              { label: 'To grade', value: counts.ungraded },
              { label: 'Graded', value: counts.graded },
              { label: 'Missing', value: counts.missing },
            ]}
          />
          <AssignmentOverview assignment={assignment} />
          <RowGroup>
            <ListRow
              icon="create-outline"
              title="Edit assignment"
              onPress={() => navigation.navigate('AssignmentForm', { assignmentId })}
            />
            {counts.missing === counts.all && (
              <ListRow
                icon="trash-outline"
                iconTone="danger"
                title="Delete assignment"
                isDisabled={!isOnline}
                onPress={handleDelete}
              />
            )}
          </RowGroup>
        </>
      )}
    </Screen>
  );
}
