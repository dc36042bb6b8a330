import { listQuestionTexts } from '@frontbench/rules/authoring';
import { useRef, useState } from 'react';
import { useFormulaPreview, useTestSource } from '../../api/authoring';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import EmptyState from '../../components/EmptyState';
import QuestionCard from '../../components/exams/QuestionCard';
import RecordLoader from '../../components/forms/RecordLoader';
import Screen from '../../components/Screen';
import { getDraftKey, useTestDraft } from '../../stores/testDraftStore';

function PaperPreview({ title, questions = [] }) {
  const scrollRef = useRef(null);
  const [index, setIndex] = useState(0);
  const [answer, setAnswer] = useState(null);
  const [showsKey, setShowsKey] = useState(false);
  const { formulae } = useFormulaPreview(questions.flatMap(listQuestionTexts));

  function showQuestion(newIndex) {
    setIndex(newIndex);
    setAnswer(null);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  if (questions.length === 0) {
    return (
      <Screen title="Preview" subtitle={title}>
        <EmptyState
          icon="help-circle-outline"
          title="No questions yet"
          message="Add a question to see it as students will."
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Preview"
      subtitle={title}
      scrollRef={scrollRef}
      headerActions={
        <Button
          variant="header"
          label={showsKey ? 'Hide answers' : 'Show answers'}
          onPress={() => setShowsKey(!showsKey)}
        />
      }
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label="Previous"
            isDisabled={index === 0}
            onPress={() => showQuestion(index - 1)}
          />
          <Button
            label="Next"
            isDisabled={index === questions.length - 1}
            onPress={() => showQuestion(index + 1)}
          />
        </ButtonRow>
      }
    >
      <QuestionCard
        key={index}
        title={`Question ${index + 1} of ${questions.length}`}
        question={questions[index]}
        formulae={formulae}

        answer={answer}
        onAnswer={showsKey ? undefined : setAnswer}
        showsKey={showsKey}
      />
    </Screen>
  );
}

/** Shows the draft on this device if there is one, and otherwise the stored test. */
export default function TestPreviewScreen({ route }) {
  const { params = {} } = route;
  const draft = useTestDraft(getDraftKey(params));
  const testQuery = useTestSource(draft ? null : params.testId);
  if (draft) return <PaperPreview title={draft.details.title} questions={draft.questions} />;
  return (
    <RecordLoader title="Preview" query={testQuery}>
      {(test) => <PaperPreview title={test?.title} questions={test?.questions} />}
    </RecordLoader>
  );
}
