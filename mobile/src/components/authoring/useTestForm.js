import { CLOSED_MESSAGE } from '@frontbench/rules/authoring';
import { testSchema } from '@frontbench/rules/tests';
import { formatCount } from '@frontbench/rules/text';
import { useNavigation } from '@react-navigation/native';
import { pick } from 'es-toolkit/object';
import { useEffect } from 'react';
import { useSaveTest } from '../../api/authoring';
import { useDateFormat } from '../../hooks/useDateFormat';
import { DETAIL_FIELDS, removeDraft, updateDetails } from '../../stores/testDraftStore';
import { confirmAction } from '../confirmAction';
import { useSchemaForm } from '../forms/useSchemaForm';
import { showSuccessToast } from '../toasts';

// A draft can be days old by the time it is published.
const unpublishedTestSchema = testSchema.refine(
  ({ isDraft, closesAt }) => isDraft || new Date(closesAt) > new Date(),
  { path: ['closesAt'], error: CLOSED_MESSAGE },
);

function confirmOverwrite() {
  return confirmAction({
    title: 'Replace the newer version?',
    message: 'This test was changed after you began editing. Saving will undo that change.',
    confirmLabel: 'Replace',
    isDestructive: true,
  });
}

/** Names the first problem, whose field or question may be scrolled out of view. */
function describeFirstError({ questions, ...detailErrors }) {
  const detailMessage = Object.values(detailErrors)[0]?.message;
  if (detailMessage || !Array.isArray(questions)) return detailMessage ?? questions?.message;
  return `Finish or remove question ${questions.findIndex(Boolean) + 1} first.`;
}

/** The form for a draft's details. `saveTest(isDraft)` sends them with the draft's questions. */
export function useTestForm(draftKey, draft) {
  const navigation = useNavigation();
  const { formatDayAndTimeInSentence } = useDateFormat();
  const publishedMessage = draft.isPublished ? 'Test saved' : 'Test published';
  const form = useSchemaForm({
    schema: draft.isPublished ? testSchema : unpublishedTestSchema,
    defaultValues: draft.details,
    mutation: useSaveTest(draft, confirmOverwrite),
    onSaved(_test, { isDraft }) {
      showSuccessToast(isDraft ? 'Draft saved' : publishedMessage);
      if (draft.isPublished) navigation.goBack();
      else navigation.popTo('BatchDetail', { batchId: draft.batchId, section: 'tests' });
      removeDraft(draftKey);
    },
  });

  const { watch, clearErrors } = form;
  useEffect(() => {
    const subscription = watch((values, { name }) => {
      if (DETAIL_FIELDS.includes(name)) updateDetails(draftKey, pick(values, DETAIL_FIELDS));
    });
    return subscription.unsubscribe;
  }, [watch, draftKey]);
  useEffect(() => clearErrors('questions'), [clearErrors, draft.questions]);

  // Publish sits where the question editor's Done button was, so a double tap can reach it.
  function confirmPublishing() {
    const questionCount = formatCount(draft.questions.length, 'question');
    const openingTime = formatDayAndTimeInSentence(draft.details.opensAt);
    return confirmAction({
      title: 'Publish this test?',
      message: `The batch will see it. It has ${questionCount} and opens ${openingTime}.`,
      confirmLabel: 'Publish test',
    });
  }

  async function saveTest(isDraft) {
    form.setValue('questions', draft.questions);
    form.setValue('isDraft', isDraft);
    const isFirstPublish = !isDraft && !draft.isPublished;
    if (isFirstPublish && (await form.trigger()) && !(await confirmPublishing())) return;
    await form.submit();
  }

  const errorMessage = form.submitError?.message ?? describeFirstError(form.formState.errors);
  return { form, saveTest, errorMessage };
}
