import { scholarshipSchema } from '@frontbench/rules/fees';
import { formatRate } from '@frontbench/rules/money';
import { IoRibbonOutline } from 'react-icons/io5';
import { removeScholarship, setScholarship } from '../../../api/fees';
import { ConfirmButton } from '../../../components/dialogs/ConfirmButton';
import { DialogButton } from '../../../components/dialogs/DialogButton';
import { FormDialog } from '../../../components/dialogs/FormDialog';
import { FieldRow } from '../../../components/forms/Field';
import { TextField } from '../../../components/forms/TextField';
import { Notice } from '../../../components/Notice';
import { RateField } from './fields';

export function ScholarshipButton({ student, scholarship }) {
  const renderDialog = (onClose) => (
    <FormDialog
      title={`Scholarship for ${student.name}`}
      description="It reduces their unpaid and future invoices from fee plans."
      schema={scholarshipSchema}
      defaultValues={{ label: scholarship.label ?? 'Scholarship', rateBp: scholarship.rateBp }}
      save={(values) => setScholarship(student.id, values)}
      successMessage="Scholarship saved"
      onClose={onClose}
    >
      <FieldRow>
        <RateField name="rateBp" label="Percentage off" />
        <TextField name="label" label="Name on receipts" />
      </FieldRow>
    </FormDialog>
  );
  return (
    <DialogButton icon={IoRibbonOutline} renderDialog={renderDialog}>
      Scholarship
    </DialogButton>
  );
}

export function ScholarshipNotice({ student, scholarship }) {
  const confirmation = {
    title: 'Remove the scholarship?',
    message: `Unpaid and future invoices of ${student.name} return to the full fee.`,
    confirmLabel: 'Remove scholarship',
    action: () => removeScholarship(student.id),
    successMessage: 'Scholarship removed',
  };
  const removeButton = (
    <ConfirmButton variant="text" confirmation={confirmation}>
      Remove
    </ConfirmButton>
  );
  return (
    <Notice tone="success" action={removeButton}>
      {scholarship.label}: {formatRate(scholarship.rateBp)} off fee plans
    </Notice>
  );
}
