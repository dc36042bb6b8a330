import { MAX_QUESTIONS } from '@frontbench/rules/tests';
import { joinDetails } from '@frontbench/rules/text';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { FlatList, View } from 'react-native';
import { useFormulaPreview } from '../../api/authoring';
import { useBatch } from '../../api/batches';
import { getDraftKey, removeDraft } from '../../stores/testDraftStore';
import styles from '../../styles/authoring/editorStyles';
import { layout } from '../../styles/layout';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import { confirmAction } from '../confirmAction';
import IconButton from '../IconButton';
import Notice from '../Notice';
import Screen from '../Screen';
import DraftQuestionRow from './DraftQuestionRow';
import QuestionListHeader from './QuestionListHeader';
import TestActions from './TestActions';
import TestDetailsCard from './TestDetailsCard';
import { useTestForm } from './useTestForm';

const LOCKED_MESSAGE =
  'Students have started this test, so questions cannot be added, removed or reordered. Changing an answer or its marks scores everyone again.';

function SaveButtons({ form, isPublished, onSave }) {
  const { isSubmitting } = form.formState;
  const getButtonProps = (isDraft) => ({
    requiresNetwork: true,
    isDisabled: isSubmitting,
    isLoading: isSubmitting && form.getValues('isDraft') === isDraft,
    onPress: () => onSave(isDraft),
  });
  return (
    <ButtonRow>
      {!isPublished && <Button variant="secondary" label="Save draft" {...getButtonProps(true)} />}
      <Button label={isPublished ? 'Save changes' : 'Publish'} {...getButtonProps(false)} />
    </ButtonRow>
  );
}

function RestoredNotice({ draftKey }) {
  const navigation = useNavigation();

  async function confirmDiscard() {
    const isConfirmed = await confirmAction({
      title: 'Discard your changes?',
      message: 'Everything that you have not saved in this test will be lost.',
      confirmLabel: 'Discard changes',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    removeDraft(draftKey);
  }

  return (
    <Notice
      icon="time-outline"
      message="Your unsaved changes are back."
      action={<Button variant="dangerText" isCompact label="Discard" onPress={confirmDiscard} />}
    />
  );
}

/** `params` are the editor's route parameters, which its sub-screens need to find the draft. */
export default function TestEditor({ title, params, draft, storedTest }) {
  const navigation = useNavigation();
  const draftKey = getDraftKey(params);
  const { questions, isLocked } = draft;
  const { form, saveTest, errorMessage } = useTestForm(draftKey, draft);
  const { formulae } = useFormulaPreview(questions.map(({ text }) => text));
  const batch = useBatch(draft.batchId).data;
  const openQuestion = useCallback(
    (number) => navigation.navigate('QuestionEditor', { ...params, number }),
    [navigation, params],
  );

  const listHeader = (
    <View style={layout.stack}>
      {draft.isRestored && <RestoredNotice draftKey={draftKey} />}
      {isLocked && <Notice icon="lock-closed-outline" message={LOCKED_MESSAGE} />}
      <TestDetailsCard form={form} isLocked={isLocked} />
      <QuestionListHeader draftKey={draftKey} questions={questions} />
      {!isLocked && questions.length < MAX_QUESTIONS && (
        <ButtonRow>
          <Button
            variant="gold"
            icon="add"
            label="Add question"
            onPress={() => openQuestion(questions.length + 1)}
          />
          <Button
            variant="secondary"
            icon="document-attach-outline"
            label="Import"
            onPress={() => navigation.navigate('QuestionImport', params)}
          />
        </ButtonRow>
      )}
    </View>
  );

  return (
    <Screen
      title={title}
      subtitle={joinDetails(draft.hasChanges && 'Not saved yet', batch?.courseTitle, batch?.name)}
      isScrollable={false}
      headerActions={
        <>
          <IconButton
            icon="eye-outline"
            label="Preview"
            isOnDark
            isDisabled={questions.length === 0}
            onPress={() => navigation.navigate('TestPreview', params)}
          />
          {storedTest && <TestActions test={storedTest} hasAttempts={isLocked} />}
        </>
      }
      footer={
        <>
          {Boolean(errorMessage) && <Notice tone="danger" message={errorMessage} />}
          <SaveButtons form={form} isPublished={draft.isPublished} onSave={saveTest} />
        </>
      }
    >
      <FlatList
        data={questions}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layout.column, styles.list]}
        ListHeaderComponent={listHeader}
        renderItem={({ item, index }) => (
          <DraftQuestionRow
            draftKey={draftKey}
            question={item}
            index={index}
            questionCount={questions.length}
            isLocked={isLocked}
            formulae={formulae}
            onOpen={openQuestion}
          />
        )}
      />
    </Screen>
  );
}
