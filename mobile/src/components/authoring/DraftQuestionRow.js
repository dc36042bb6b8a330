import { MAX_QUESTIONS } from '@frontbench/rules/tests';
import { memo, useState } from 'react';
import { addQuestionKey, moveQuestion, removeQuestion } from '../../stores/testDraftStore';
import ActionMenu from '../ActionMenu';
import { confirmAction } from '../confirmAction';
import MoveQuestionDialog from './MoveQuestionDialog';
import QuestionSummary from './QuestionSummary';

function DraftQuestionRow({
  draftKey,
  question,
  index,
  questionCount,
  isLocked,
  formulae,
  onOpen,
}) {
  const [isMoving, setIsMoving] = useState(false);
  const number = index + 1;
  const moveTo = (newIndex) => moveQuestion(draftKey, question, newIndex);

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      title: `Remove question ${number}?`,
      message: 'It will be taken out of this test.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) removeQuestion(draftKey, question);
  }

  const actions = [
    index > 0 && { label: 'Move up', icon: 'arrow-up', onPress: () => moveTo(index - 1) },
    number < questionCount && {
      label: 'Move down',
      icon: 'arrow-down',
      onPress: () => moveTo(index + 1),
    },
    questionCount > 2 && {
      label: 'Move to…',
      icon: 'swap-vertical',
      onPress: () => setIsMoving(true),
    },
    questionCount < MAX_QUESTIONS && {
      label: 'Duplicate',
      icon: 'copy-outline',
      onPress: () => moveQuestion(draftKey, addQuestionKey(question), index + 1),
    },
    {
      label: 'Remove question',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: confirmRemoval,
    },
  ];

  return (
    <>
      <QuestionSummary
        question={question}
        number={number}
        formulae={formulae}
        onPress={() => onOpen(number)}
        action={!isLocked && <ActionMenu title={`Question ${number}`} actions={actions} />}
      />
      {isMoving && (
        <MoveQuestionDialog
          number={number}
          questionCount={questionCount}
          onMove={(newNumber) => moveTo(newNumber - 1)}
          onDismiss={() => setIsMoving(false)}
        />
      )}
    </>
  );
}

// The list stays mounted below the question screen, where every keystroke updates the draft.
export default memo(DraftQuestionRow);
