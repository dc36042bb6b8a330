import { useState } from 'react';
import Button from '../Button';
import Dialog from '../Dialog';
import GradePanel from './GradePanel';

/** A button that opens GradePanel in a dialog, for text too large to fit it below the pages. */
export default function GradeDialogButton({ form, submission, onReturn }) {
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = () => setIsOpen(false);

  function handleReturn() {
    closeDialog();
    onReturn();
  }

  return (
    <>
      <Button label="Grade" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog
          title="Grade this work"
          onDismiss={closeDialog}
          actions={<Button variant="text" label="Close" onPress={closeDialog} />}
        >
          <GradePanel isStacked form={form} submission={submission} onReturn={handleReturn} />
        </Dialog>
      )}
    </>
  );
}
