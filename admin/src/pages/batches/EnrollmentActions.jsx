import { batchSelectionSchema } from '@frontbench/rules/office';
import { moveStudent, removeStudent } from '../../api/batches';
import { ConfirmButton } from '../../components/dialogs/ConfirmButton';
import { DialogButton } from '../../components/dialogs/DialogButton';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { BatchPicker } from '../../components/forms/BatchPicker';

const INSTALMENTS_NOTE = 'Later instalments stay due until you void them on their page.';

function MoveDialog({ batch, student, onClose }) {
  return (
    <FormDialog
      title={`Move ${student.name}`}
      description={`Marks, attendance and invoices from ${batch.name} are kept. The new batch’s fee plan applies as well. ${INSTALMENTS_NOTE}`}
      schema={batchSelectionSchema}
      defaultValues={{ batchId: '' }}
      save={(destination) => moveStudent(batch.id, student.id, destination)}
      submitLabel="Move student"
      successMessage="Student moved"
      onClose={onClose}
    >
      <BatchPicker name="batchId" label="New batch" includedIds={[batch.id]} />
    </FormDialog>
  );
}

export function EnrollmentActions({ batch, student }) {
  const description = `${student.name} from ${batch.name}`;
  const removal = {
    title: `Remove ${description}?`,
    message: `They lose access at once and cannot rejoin with the code. Their marks, attendance and invoices are kept. ${INSTALMENTS_NOTE}`,
    confirmLabel: 'Remove student',
    action: () => removeStudent(batch.id, student.id),
    successMessage: 'Student removed',
  };
  return (
    <>
      <DialogButton
        variant="text"
        aria-label={`Move ${description}`}
        renderDialog={(onClose) => <MoveDialog batch={batch} student={student} onClose={onClose} />}
      >
        Move
      </DialogButton>
      <ConfirmButton
        variant="text-danger"
        aria-label={`Remove ${description}`}
        confirmation={removal}
      >
        Remove
      </ConfirmButton>
    </>
  );
}
