import { formatBatchName } from '@frontbench/rules/batches';
import { removeStudent } from '../../api/batches';
import { ConfirmButton } from '../../components/dialogs/ConfirmButton';
import { DialogButton } from '../../components/dialogs/DialogButton';
import { MoveDialog } from './MoveDialog';

export function EnrollmentActions({ batch, student }) {
  const description = `${student.name} from ${formatBatchName(batch)}`;
  const removal = {
    title: `Remove ${description}?`,
    message:
      'They lose access at once and cannot rejoin with the code. Their marks, attendance and invoices are kept. Later instalments stay due until you void them on their page.',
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
