import { listQuestionTexts } from '@frontbench/rules/authoring';
import { MAX_QUESTIONS } from '@frontbench/rules/tests';
import { formatCount } from '@frontbench/rules/text';
import { FlatList, View } from 'react-native';
import { useFormulaPreview, useQuestionImport } from '../../api/authoring';
import DraftLoader from '../../components/authoring/DraftLoader';
import ImportGuide from '../../components/authoring/ImportGuide';
import ImportProblems from '../../components/authoring/ImportProblems';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import QuestionCard from '../../components/exams/QuestionCard';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import StatTiles from '../../components/StatTiles';
import { chooseDocuments } from '../../components/files/chooseDocuments';
import { appendQuestions } from '../../stores/testDraftStore';
import styles from '../../styles/authoring/editorStyles';
import { layout } from '../../styles/layout';

function ImportSummary({ questions, problems }) {
  const stats = [
    { label: 'Ready to add', value: questions.length },
    { label: 'Left out', value: problems.filter(({ isWarning }) => !isWarning).length },
  ];
  return (
    <>
      <StatTiles tone="cream" stats={stats} />
      {problems.length > 0 && <ImportProblems problems={problems} />}
    </>
  );
}

function QuestionImport({ draftKey, draft, returnToEditor }) {
  const fileImport = useQuestionImport();
  const questions = fileImport.data?.questions ?? [];
  const { formulae } = useFormulaPreview(questions.flatMap(listQuestionTexts));
  const remainingCapacity = MAX_QUESTIONS - draft.questions.length;
  const isOverCapacity = questions.length > remainingCapacity;
  const canAdd = questions.length > 0 && !isOverCapacity;
  const errorMessage = isOverCapacity
    ? `This test has room for ${formatCount(remainingCapacity, 'more question')}.`
    : fileImport.error?.message;

  async function chooseFile() {
    // Phones report no type for .gift, and several different ones for .csv.
    const [file] = await chooseDocuments({ types: ['*/*'] });
    if (file) fileImport.mutate(file);
  }

  function addQuestions() {
    appendQuestions(draftKey, questions);
    returnToEditor();
  }

  return (
    <Screen
      title="Import questions"
      subtitle={fileImport.variables?.name}
      isScrollable={false}
      onBack={returnToEditor}
      footer={
        <>
          {Boolean(errorMessage) && <Notice tone="danger" message={errorMessage} />}
          <ButtonRow>
            <Button
              variant={canAdd ? 'secondary' : 'primary'}
              label={canAdd ? 'Change file' : 'Choose a file'}
              requiresNetwork
              isLoading={fileImport.isPending}
              onPress={chooseFile}
            />
            {canAdd && (
              <Button
                label={`Add ${formatCount(questions.length, 'question')}`}
                onPress={addQuestions}
              />
            )}
          </ButtonRow>
        </>
      }
    >
      <FlatList
        data={questions}
        tabIndex={0}
        initialNumToRender={3}
        contentContainerStyle={[layout.column, styles.list, styles.previewList]}
        ListHeaderComponent={
          <View style={layout.stack}>
            {fileImport.data ? <ImportSummary {...fileImport.data} /> : <ImportGuide />}
          </View>
        }
        renderItem={({ item, index }) => (
          <QuestionCard
            title={`Question ${index + 1} of ${questions.length}`}
            question={item}

            formulae={formulae}

            showsKey
          />
        )}
      />
    </Screen>
  );
}

export default function QuestionImportScreen() {
  return (
    <DraftLoader title="Import questions">
      {(draftProps) => <QuestionImport {...draftProps} />}
    </DraftLoader>
  );
}
