import { formatCount } from '@frontbench/rules/text';
import { countAnswered, finishAttempt } from '../../stores/attemptStore';
import AppText from '../AppText';
import Button from '../Button';
import Dialog from '../Dialog';

/** Unlike confirmAction, this closes with the attempt if time runs out while it is open. */
export default function SubmitDialog({ attempt, onDismiss }) {
  const questionCount = formatCount(attempt.answers.length, 'question');
  const reviewCount = attempt.reviewIndexes.length;
  return (
    <Dialog
      title="Submit your test?"
      onDismiss={onDismiss}
      actions={
        <>
          <Button variant="text" label="Not yet" onPress={onDismiss} />
          <Button label="Submit" onPress={() => finishAttempt(attempt.testId)} />
        </>
      }
    >
      <AppText>
        You have answered {countAnswered(attempt)} of {questionCount}
        {reviewCount > 0 && ` and marked ${reviewCount} for review`}. You cannot change your answers
        afterwards.
      </AppText>
    </Dialog>
  );
}
