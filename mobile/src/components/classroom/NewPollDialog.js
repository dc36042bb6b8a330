import { MAX_POLL_QUESTION_LENGTH } from '@frontbench/rules/classroom';
import { useState } from 'react';
import AppText from '../AppText';
import Button from '../Button';
import Dialog from '../Dialog';
import TextBox from '../forms/TextBox';

export default function NewPollDialog({ liveClass, onDismiss }) {
  const [question, setQuestion] = useState('');
  const [isStarting, setIsStarting] = useState(false);

  async function startPoll() {
    setIsStarting(true);
    if (await liveClass.sendCommand('poll:start', { question })) onDismiss();
    setIsStarting(false);
  }

  return (
    <Dialog
      title="Quick poll"
      onDismiss={onDismiss}
      actions={
        <>
          <Button variant="text" label="Cancel" onPress={onDismiss} />
          <Button label="Start poll" requiresNetwork isLoading={isStarting} onPress={startPoll} />
        </>
      }
    >
      <AppText>Students choose A, B, C or D. Say the options or show them on the board.</AppText>
      <TextBox
        label="Question (optional)"
        placeholder="Question (optional)"
        maxLength={MAX_POLL_QUESTION_LENGTH}
        value={question}
        onChangeText={setQuestion}
        onSubmitEditing={startPoll}
      />
    </Dialog>
  );
}
