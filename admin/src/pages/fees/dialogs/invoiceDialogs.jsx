import { discountSchema, reasonSchema, splitSchema } from '@frontbench/rules/fees';
import { formatMoney } from '@frontbench/rules/money';
import { discountInvoice, splitInvoice, voidInvoice } from '../../../api/fees';
import { FormDialog } from '../../../components/dialogs/FormDialog';
import { FieldRow } from '../../../components/forms/Field';
import { TextField } from '../../../components/forms/TextField';
import { DueDateField, MoneyField } from '../components/fields';

export function DiscountDialog({ invoice, onClose }) {
  const fee = formatMoney(invoice.baseMinor, invoice.currency);
  return (
    <FormDialog
      title="Discount this invoice"
      description={`It comes off the fee of ${fee} before tax, in place of any scholarship.`}
      schema={discountSchema}
      defaultValues={{ discountMinor: invoice.discountMinor, label: invoice.discountLabel ?? '' }}
      save={(values) => discountInvoice(invoice.id, values)}
      successMessage="Discount saved"
      onClose={onClose}
    >
      <FieldRow>
        <MoneyField name="discountMinor" label="Discount" />
        <TextField name="label" label="Name on the receipt" placeholder="Discount" />
      </FieldRow>
    </FormDialog>
  );
}

export function SplitDialog({ invoice, onClose }) {
  const total = formatMoney(invoice.amountMinor, invoice.currency);
  return (
    <FormDialog
      title="Split for a part payment"
      description={`This invoice keeps the first part. The rest of ${total} becomes a new invoice.`}
      schema={splitSchema}
      defaultValues={{ amountMinor: 0, balanceDueAt: null }}
      save={(values) => splitInvoice(invoice.id, values)}
      submitLabel="Split invoice"
      successMessage="Invoice split"
      onClose={onClose}
    >
      <FieldRow>
        <MoneyField name="amountMinor" label="First part" />
        <DueDateField name="balanceDueAt" label="Balance due on" />
      </FieldRow>
    </FormDialog>
  );
}

export function VoidDialog({ invoice, onClose }) {
  return (
    <FormDialog
      title="Void this invoice?"
      description="It can no longer be paid, and this cannot be undone."
      schema={reasonSchema}
      defaultValues={{ reason: '' }}
      save={(values) => voidInvoice(invoice.id, values)}
      submitLabel="Void invoice"
      isDestructive
      successMessage="Invoice voided"
      onClose={onClose}
    >
      <TextField name="reason" label="Reason" hint="The student and parents see this." />
    </FormDialog>
  );
}
