import { useState } from 'react';
import { View } from 'react-native';
import { useCorrectKey } from '../../api/exams';
import styles from '../../styles/exams/questionStyles';
import { layout } from '../../styles/layout';
import AppText from '../AppText';
import Button from '../Button';
import { confirmAction } from '../confirmAction';
import Dialog from '../Dialog';
import QuestionOption from './QuestionOption';

const RESCORING_MESSAGE = 'Every attempt is scored and ranked again, and students are told.';

function KeyDialog({ question, formulae, correctKey, onDismiss }) {
  const [correctIndex, setCorrectIndex] = useState(question.correctIndex);
  return (
    <Dialog
      title={`Answer to question ${question.position + 1}`}
      onDismiss={onDismiss}
      actions={
        <>
          <Button variant="text" label="Cancel" onPress={onDismiss} />
          <Button
            label="Save key"
            requiresNetwork
            isDisabled={correctIndex === question.correctIndex}
            isLoading={correctKey.isPending}
            onPress={() => correctKey.mutate({ correctIndex }, { onSuccess: onDismiss })}
          />
        </>
      }
    >
      <AppText>{RESCORING_MESSAGE}</AppText>
      <View role="radiogroup" aria-label="Correct option" style={styles.options}>
        {question.options.map((text, index) => (
          <QuestionOption
            key={index}
            index={index}
            text={text}
            formulae={formulae}
            appearance={index === correctIndex ? 'chosen' : 'plain'}
            onPress={() => setCorrectIndex(index)}
          />
        ))}
      </View>
    </Dialog>
  );
}

export default function KeyCorrectionControls({ testId, question, formulae }) {
  const { position, isDropped } = question;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const correctKey = useCorrectKey(testId, position);
  const verb = isDropped ? 'Restore' : 'Drop';

  async function handleToggleDropped() {
    const isConfirmed = await confirmAction({
      title: `${verb} question ${position + 1}?`,
      message: `It will count for ${isDropped ? 'everyone' : 'nobody'}. ${RESCORING_MESSAGE}`,
      confirmLabel: verb,
      isDestructive: !isDropped,
    });
    if (isConfirmed) correctKey.mutate({ isDropped: !isDropped });
  }

  return (
    <View style={layout.spreadRow}>
      <Button
        isCompact
        variant="secondary"
        icon="create-outline"
        label="Correct the key"
        requiresNetwork
        onPress={() => setIsDialogOpen(true)}
      />
      <Button
        isCompact
        variant={isDropped ? 'text' : 'dangerText'}
        label={`${verb} question`}
        requiresNetwork
        isDisabled={correctKey.isPending}
        onPress={handleToggleDropped}
      />
      {isDialogOpen && (
        <KeyDialog
          question={question}
          formulae={formulae}
          correctKey={correctKey}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </View>
  );
}
