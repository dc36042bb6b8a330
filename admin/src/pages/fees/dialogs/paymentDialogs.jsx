import { reasonSchema, refundSchema } from '@frontbench/rules/fees';
import { OFFICE_METHOD_LABELS } from '@frontbench/rules/invoices';
import { formatMoney } from '@frontbench/rules/money';
import { formatReceiptNumber } from '@frontbench/rules/receipts';
import { useState } from 'react';
import { toast } from 'sonner';
import { v4 as generateId } from 'uuid';
import { keepPayment, refundPayment } from '../../../api/fees';
import { useInstitute } from '../../../api/institute';
import { FormDialog } from '../../../components/dialogs/FormDialog';
import { FieldRow } from '../../../components/forms/Field';
import { SelectField } from '../../../components/forms/SelectField';
import { TextField } from '../../../components/forms/TextField';
import { MoneyField } from '../components/fields';

const REVIEW_EXPLANATIONS = {
  duplicate: 'The invoice was already paid, so this money is extra.',
  after_cancel: 'This money arrived after its payment was cancelled, and has paid the invoice.',
  invoice_changed: 'The invoice was changed or voided first, so this money has not paid it.',
  refund_failed: 'The gateway could not send this money back.',
};

function DecisionDialog({ payment, reasonLabel, ...dialogProps }) {
  return (
    <FormDialog
      schema={reasonSchema}
      defaultValues={{ reason: '' }}
      save={(values) => keepPayment(payment.id, values)}
      successMessage="Decision recorded"
      {...dialogProps}
    >
      <TextField name="reason" label={reasonLabel} hint="Only the office sees this." />
    </FormDialog>
  );
}

export function KeepPaymentDialog({ payment, onClose }) {
  return (
    <DecisionDialog
      payment={payment}
      title={`Keep ${formatMoney(payment.refundableMinor, payment.currency)}?`}
      description={REVIEW_EXPLANATIONS[payment.reviewReason]}
      reasonLabel="Reason"
      submitLabel="Keep payment"
      onClose={onClose}
    />
  );
}

export function ExcessRefundDialog({ payment, onClose }) {
  const excess = formatMoney(payment.refundedMinor - payment.amountMinor, payment.currency);
  return (
    <DecisionDialog
      payment={payment}
      title={`${excess} too much was refunded`}
      description="This payment was refunded at the office and also in the gateway’s dashboard. To collect the difference, raise a new invoice."
      reasonLabel="What was decided"
      submitLabel="Record decision"
      onClose={onClose}
    />
  );
}

function showRefundResult({ status }) {
  if (status === 'succeeded') toast.success('Refund issued');
  else if (status === 'pending') toast.info('Refund requested. It is waiting for the gateway.');
  else toast.error('The gateway refused this refund.');
}

export function RefundDialog({ payment, onClose }) {
  const [id] = useState(generateId);
  const canUseGateway = useInstitute().hasOnlinePayments && Boolean(payment.sessionId);
  const methodLabels = {
    ...(canUseGateway && { gateway: 'Payment gateway' }),
    ...OFFICE_METHOD_LABELS,
  };
  const method = payment.method in methodLabels ? payment.method : Object.keys(methodLabels)[0];
  const limit = formatMoney(payment.refundableMinor, payment.currency);
  return (
    <FormDialog
      title={`Refund receipt ${formatReceiptNumber(payment.receiptNumber)}`}
      description={`Up to ${limit} for ${payment.description}. A refund cannot be undone.`}
      schema={refundSchema}
      defaultValues={{ id, method, amountMinor: payment.refundableMinor, reason: '' }}
      save={(values) => refundPayment(payment.id, values)}
      submitLabel="Issue refund"
      onSaved={({ refunds }) => showRefundResult(refunds.find((refund) => refund.id === id))}
      onClose={onClose}
    >
      <FieldRow>
        <MoneyField name="amountMinor" label="Amount" />
        <SelectField name="method" label="Refund by" options={methodLabels} />
      </FieldRow>
      <TextField name="reason" label="Reason" hint="Only the office sees this." />
    </FormDialog>
  );
}
