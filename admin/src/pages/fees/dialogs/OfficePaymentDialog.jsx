import { officePaymentSchema } from '@frontbench/rules/fees';
import { OFFICE_METHOD_LABELS } from '@frontbench/rules/invoices';
import { formatMoney } from '@frontbench/rules/money';
import { joinDetails } from '@frontbench/rules/text';
import { useNavigate } from 'react-router';
import { recordOfficePayment } from '../../../api/fees';
import { FormDialog } from '../../../components/dialogs/FormDialog';
import { SelectField } from '../../../components/forms/SelectField';
import { TextField } from '../../../components/forms/TextField';
import { Notice } from '../../../components/Notice';

/** Records the payment, then opens its receipt for printing. */
export function OfficePaymentDialog({ invoice, onClose }) {
  const navigate = useNavigate();
  return (
    <FormDialog
      title={`Record ${formatMoney(invoice.amountMinor, invoice.currency)}`}
      description={joinDetails(invoice.studentName, invoice.description)}
      schema={officePaymentSchema}
      defaultValues={{ method: 'cash', reference: '', amountMinor: invoice.amountMinor }}
      save={(values) => recordOfficePayment(invoice.id, values)}
      submitLabel="Record and issue receipt"
      successMessage="Payment recorded"
      onSaved={({ id, paymentId }) => navigate(`/fees/invoices/${id}?receipt=${paymentId}`)}
      onClose={onClose}
    >
      {invoice.status === 'processing' && (
        <Notice>
          An online payment for this invoice is with the bank. If it arrives too, one of the two
          will need a refund.
        </Notice>
      )}
      <SelectField name="method" label="Paid by" options={OFFICE_METHOD_LABELS} />
      <TextField
        name="reference"
        label="Reference (optional)"
        hint="The cheque or transfer number"
      />
      <p className="detail">For a part payment, open the invoice and split it first.</p>
    </FormDialog>
  );
}
