import { useState } from 'react';
import { Button } from '../Button';
import { Form } from '../forms/Form';
import { Dialog } from './Dialog';
import { DiscardDialog } from './DiscardDialog';

/** A Form in a Dialog. It closes after a save, and asks before it discards typed values. */
export function FormDialog({ title, description, onClose, onSaved, ...formProps }) {
  const [isDirty, setIsDirty] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestClose = () => (isDirty ? setIsConfirmingDiscard(true) : onClose());

  function handleSaved(reply, values) {
    onClose();
    onSaved?.(reply, values);
  }

  return (
    <>
      {isConfirmingDiscard && (
        <DiscardDialog onKeep={() => setIsConfirmingDiscard(false)} onDiscard={onClose} />
      )}
      <Dialog title={title} description={description} onClose={requestClose}>
        <Form
          {...formProps}
          secondaryAction={<Button onClick={requestClose}>Cancel</Button>}
          onDirtyChange={setIsDirty}
          onSaved={handleSaved}
        />
      </Dialog>
    </>
  );
}
