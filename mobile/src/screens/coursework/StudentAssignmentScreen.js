import { getWorkStatus } from '@frontbench/rules/assignments';
import { joinDetails } from '@frontbench/rules/text';
import { View } from 'react-native';
import { useAssignment } from '../../api/assignments';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import AssignmentOverview from '../../components/coursework/AssignmentOverview';
import AttachmentEditor from '../../components/coursework/AttachmentEditor';
import SubmitFooter from '../../components/coursework/SubmitFooter';
import SubmittedFiles from '../../components/coursework/SubmittedFiles';
import { useSubmissionDraft } from '../../components/coursework/useSubmissionDraft';
import WorkStatusBadge from '../../components/coursework/WorkStatusBadge';
import Notice from '../../components/Notice';
import { hasUsableData } from '../../components/QueryState';
import Screen from '../../components/Screen';
import Section from '../../components/Section';

function FeedbackCard({ submission }) {
  const { status, marks, maxMarks, comment } = submission;
  return (
    <Card tone="cream">
      {status === 'graded' ? (
        <View>
          <AppText variant="caption">Graded</AppText>
          <AppText variant="display">{`${marks} / ${maxMarks}`}</AppText>
        </View>
      ) : (
        <AppText variant="heading">Returned for another try</AppText>
      )}
      {Boolean(comment) && <AppText selectable>{comment}</AppText>}
    </Card>
  );
}

export default function StudentAssignmentScreen({ route }) {
  const { assignmentId } = route.params;
  const assignmentQuery = useAssignment(assignmentId);
  const assignment = hasUsableData(assignmentQuery) ? assignmentQuery.data : null;
  const submission = assignment?.submission;
  const status = getWorkStatus(submission);
  const hasFeedback = status === 'graded' || status === 'returned';
  const draft = useSubmissionDraft(assignmentId, submission);

  return (
    <Screen
      title="Assignment"
      subtitle={assignment && joinDetails(assignment.courseTitle, assignment.batchName)}
      query={assignmentQuery}
      footer={
        assignment && status !== 'graded' && <SubmitFooter draft={draft} submission={submission} />
      }
    >
      {() => (
        <>
          {hasFeedback && <FeedbackCard submission={submission} />}
          <AssignmentOverview
            assignment={assignment}
            badge={!hasFeedback && <WorkStatusBadge status={status} />}
          />
          <Section
            title={draft.uploads.items.length > 0 ? 'Your draft, not submitted yet' : 'Your work'}
          >
            {draft.isEditing && new Date(assignment.dueAt) < new Date() && (
              <Notice message="The due date has passed, so this will be marked late." />
            )}
            {draft.isEditing ? (
              <AttachmentEditor
                uploads={draft.uploads}
                isSubmitting={draft.isSubmitting}
                recoveryTarget={{ screenName: route.name, params: { assignmentId } }}
              />
            ) : (
              <SubmittedFiles submission={submission} />
            )}
          </Section>
        </>
      )}
    </Screen>
  );
}
