import { describeQuestionIssue, listQuestionTexts } from '@frontbench/rules/authoring';
import { findFormulae } from '@frontbench/rules/formulae';
import { MAX_QUESTIONS, questionSchema } from '@frontbench/rules/tests';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useFormulaPreview, useTopics } from '../../api/authoring';
import DraftLoader from '../../components/authoring/DraftLoader';
import FormulaHelp from '../../components/authoring/FormulaHelp';
import MarksFields from '../../components/authoring/MarksFields';
import OptionFields from '../../components/authoring/OptionFields';
import QuestionPicture from '../../components/authoring/QuestionPicture';
import SuggestionField from '../../components/authoring/SuggestionField';
import { usePictureUpload } from '../../components/authoring/usePictureUpload';
import { useTextSelection } from '../../components/authoring/useTextSelection';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import QuestionCard from '../../components/exams/QuestionCard';
import UploadList from '../../components/files/UploadList';
import TextField from '../../components/forms/TextField';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import { buildEmptyQuestion, storeQuestion } from '../../stores/testDraftStore';
import styles from '../../styles/authoring/editorStyles';

function FormulaPreview({ question }) {
  const texts = listQuestionTexts(question);
  const { formulae, problems } = useFormulaPreview(texts);
  if (texts.flatMap(findFormulae).length === 0) return null;
  return (
    <View style={styles.preview}>
      {problems.map((problem) => (
        <Notice key={problem} message={problem} />
      ))}
      <QuestionCard
        title="Preview"
        question={question}
        formulae={formulae}

        showsKey
      />
    </View>
  );
}

function QuestionForm({ draftKey, draft, number, returnToEditor, onOpenNext }) {
  const { questions, isLocked } = draft;
  const form = useForm({
    resolver: zodResolver(questionSchema),
    defaultValues: questions[number - 1] ?? buildEmptyQuestion(questions.at(-1)),
  });
  const { watch } = form;
  const question = watch();
  const uploads = usePictureUpload(form);
  const textSelection = useTextSelection(form, 'text');
  const topics = useTopics(draft.batchId).data?.items;
  useDiscardGuard(!uploads.isComplete);

  useEffect(() => {
    const subscription = watch((values, { name }) => {
      if (name) storeQuestion(draftKey, { ...values });
    });
    return subscription.unsubscribe;
  }, [watch, draftKey]);

  const isUntouched = number > questions.length;
  const hasNext = number < questions.length;
  const canAdd = !isLocked && number < MAX_QUESTIONS;
  // The field at fault may be scrolled out of view, so the footer names it too.
  const issue = form.formState.isSubmitted && questionSchema.safeParse(question).error?.issues[0];
  return (
    <Screen
      title={`Question ${number}`}
      subtitle={draft.details.title}
      onBack={returnToEditor}
      footer={
        <>
          {issue && <Notice tone="danger" message={describeQuestionIssue(issue)} />}
          <ButtonRow>
            {(hasNext || canAdd) && (
              <Button
                variant="secondary"
                label={hasNext ? 'Next question' : 'Add another'}
                onPress={() => form.handleSubmit(onOpenNext)()}
                isDisabled={!uploads.isComplete}
              />
            )}
            <Button
              label="Done"
              onPress={() => (isUntouched ? returnToEditor() : form.handleSubmit(returnToEditor)())}
              isDisabled={!uploads.isComplete}
            />
          </ButtonRow>
        </>
      }
    >
      <View>
        <TextField
          form={form}
          name="text"
          label="Question"
          multiline
          inputStyle={styles.questionInput}
          onSelectionChange={textSelection.onSelectionChange}
        />
        <View style={styles.toolRow}>
          <FormulaHelp onInsert={textSelection.insertText} />
          <QuestionPicture
            imageUrl={question.imageUrl}
            uploads={uploads}
            onRemove={() => form.setValue('imageUrl', null)}
          />
        </View>
      </View>
      <UploadList uploads={uploads} />
      <OptionFields form={form} isLocked={isLocked} />
      <MarksFields form={form} />
      <SuggestionField form={form} name="topic" label="Topic (optional)" suggestions={topics} />
      <TextField
        form={form}
        name="explanation"
        label="Explanation (optional)"
        hint="Students see it once the answers are released."
        multiline
      />
      <FormulaPreview question={question} />
    </Screen>
  );
}

/** The route's `number` counts from 1. One past the last question starts a new one. */
export default function QuestionEditorScreen({ navigation, route }) {
  return (
    <DraftLoader title="Question">
      {(draftProps) => {
        const requestedNumber = Number(route.params.number) || 1;
        const number = Math.min(requestedNumber, draftProps.draft.questions.length + 1);
        return (
          <QuestionForm
            key={requestedNumber}
            number={number}
            onOpenNext={() => navigation.setParams({ number: number + 1 })}
            {...draftProps}
          />
        );
      }}
    </DraftLoader>
  );
}
