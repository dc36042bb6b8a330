import { newInvoiceSchema } from '@frontbench/rules/fees';
import { useState } from 'react';
import { v4 as generateId } from 'uuid';
import { createInvoice } from '../../../api/fees';
import { FormDialog } from '../../../components/dialogs/FormDialog';
import { FieldRow } from '../../../components/forms/Field';
import { PersonPicker } from '../../../components/forms/PersonPicker';
import { TextField } from '../../../components/forms/TextField';
import { DueDateField, MoneyField, RateField } from '../components/fields';

const EMPTY_INVOICE = {
  description: '',
  amountMinor: 0,
  dueAt: null,
  discountMinor: 0,
  taxRateBp: 0,
};

export function NewInvoiceDialog({ studentId = '', onClose }) {
  const [id] = useState(generateId);
  return (
    <FormDialog
      title="New invoice"
      description="A one-off fee for one student. To charge a whole batch, use a fee plan."
      schema={newInvoiceSchema}
      defaultValues={{ ...EMPTY_INVOICE, id, studentId }}
      save={createInvoice}
      submitLabel="Raise invoice"
      successMessage="Invoice raised"
      onClose={onClose}
    >
      {!studentId && <PersonPicker name="studentId" label="Student" role="student" />}
      <TextField name="description" label="Description" />
      <FieldRow>
        <MoneyField name="amountMinor" label="Fee before tax" />
        <DueDateField name="dueAt" label="Due on" />
      </FieldRow>
      <FieldRow>
        <MoneyField name="discountMinor" label="Discount (optional)" />
        <RateField name="taxRateBp" label="Tax % (optional)" />
      </FieldRow>
    </FormDialog>
  );
}
