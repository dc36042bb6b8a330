import { createGradeSchema, WORK_STATUS_LABELS } from '@frontbench/rules/assignments';
import { joinDetails } from '@frontbench/rules/text';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useReviewSubmission, useSubmission } from '../../api/assignments';
import Button from '../../components/Button';
import GradeDialogButton from '../../components/coursework/GradeDialogButton';
import GradePanel from '../../components/coursework/GradePanel';
import ReturnDialog from '../../components/coursework/ReturnDialog';
import SubmissionPages from '../../components/coursework/SubmissionPages';
import EmptyState from '../../components/EmptyState';
import RecordLoader from '../../components/forms/RecordLoader';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import Screen from '../../components/Screen';
import { useHasLargeText } from '../../components/useHasLargeText';
import { useIsWide } from '../../hooks/useIsWide';
import styles from '../../styles/coursework/reviewStyles';

function SubmissionReview({ submission, onReviewed }) {
  const isWide = useIsWide();
  const hasLargeText = useHasLargeText();
  const [isReturning, setIsReturning] = useState(false);
  // A refetch must not swap the pages silently: the teacher opts in to each new version.
  const [viewedVersion, setViewedVersion] = useState(submission.version);
  const isReplaced = submission.version !== viewedVersion;
  const gradeMutation = useReviewSubmission('grade', submission.id, viewedVersion);
  const form = useSchemaForm({
    schema: createGradeSchema(submission.maxMarks),
    defaultValues: { marks: submission.marks, comment: submission.comment ?? '' },
    mutation: gradeMutation,
    onSaved: onReviewed,
  });
  useDiscardGuard(form.formState.isDirty && !isReturning, form.isSavedRef);

  function showLatestVersion() {
    gradeMutation.reset();
    setIsReturning(false);
    setViewedVersion(submission.version);
  }

  const panelProps = { form, submission, onReturn: () => setIsReturning(true) };
  const FooterPanel = hasLargeText ? GradeDialogButton : GradePanel;
  return (
    <Screen
      title={submission.studentName}
      subtitle={joinDetails(
        WORK_STATUS_LABELS[submission.status],
        submission.late && 'Late',
        submission.assignmentTitle,
      )}
      isScrollable={false}
      isFullWidth
      footer={!isWide && !isReplaced && <FooterPanel {...panelProps} />}
    >
      {isReplaced ? (
        <EmptyState
          icon="refresh-outline"
          title="This submission has changed"
          message={`${submission.studentName} sent new pages while you were looking. What you typed is kept.`}
          action={<Button label="Show the new pages" onPress={showLatestVersion} />}
        />
      ) : (
        <View style={styles.columns}>
          <SubmissionPages submission={submission} />
          {isWide && (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={styles.panel}
              contentContainerStyle={styles.panelContent}
            >
              <GradePanel isStacked {...panelProps} />
            </ScrollView>
          )}
          {isReturning && (
            <ReturnDialog
              submission={submission}
              version={viewedVersion}
              comment={form.getValues('comment')}
              onReturned={onReviewed}
              onDismiss={() => setIsReturning(false)}
            />
          )}
        </View>
      )}
    </Screen>
  );
}

export default function SubmissionReviewScreen({ navigation, route }) {
  const { submissionId } = route.params;
  const submissionQuery = useSubmission(submissionId);

  function openNextSubmission({ nextSubmissionId, assignmentId }) {
    if (nextSubmissionId) navigation.setParams({ submissionId: nextSubmissionId });
    else navigation.popTo('Grading', { assignmentId });
  }

  return (
    <RecordLoader key={submissionId} title="Submission" query={submissionQuery}>
      {(loadedSubmission) => (
        <SubmissionReview
          submission={submissionQuery.data ?? loadedSubmission}
          onReviewed={openNextSubmission}
        />
      )}
    </RecordLoader>
  );
}
