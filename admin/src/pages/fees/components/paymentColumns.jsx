import { formatDateTime } from '@frontbench/rules/dates';
import { PAYMENT_METHOD_LABELS } from '@frontbench/rules/invoices';
import { formatMoney } from '@frontbench/rules/money';
import { formatReceiptNumber } from '@frontbench/rules/receipts';
import { joinDetails } from '@frontbench/rules/text';
import { Link } from 'react-router';
import { Badge } from '../../../components/Badge';
import { DialogButton } from '../../../components/dialogs/DialogButton';
import { LocalTime } from '../../../components/LocalTime';
import { ExcessRefundDialog, KeepPaymentDialog, RefundDialog } from '../dialogs/paymentDialogs';
import { ReceiptDialog } from '../dialogs/ReceiptDialog';

const REVIEW_LABELS = {
  duplicate: 'Paid twice',
  after_cancel: 'Paid after cancelling',
  invoice_changed: 'Invoice had changed',
  refund_failed: 'Refund failed',
  excess_refund: 'Refunded too much',
};
const REFUND_LABELS = { pending: 'Refunding', succeeded: 'Refunded', failed: 'Could not refund' };

function PaymentSummary({ payment }) {
  const { method, sessionId, reference, currency, reviewReason, reviewDecision, refunds } = payment;
  return (
    <>
      <div className="actions">
        {joinDetails(PAYMENT_METHOD_LABELS[method], !sessionId && reference)}
        {reviewReason && <Badge tone="danger">{REVIEW_LABELS[reviewReason]}</Badge>}
      </div>
      {refunds.map(({ id, status, amountMinor, reason, failureReason }) => (
        <div key={id} className="detail">
          {REFUND_LABELS[status]} {formatMoney(amountMinor, currency)}: {failureReason ?? reason}
        </div>
      ))}
      {reviewDecision && payment.refundedMinor === 0 && (
        <div className="detail">Kept: {reviewDecision}</div>
      )}
      {reviewDecision && payment.refundedMinor > payment.amountMinor && (
        <div className="detail">Resolved: {reviewDecision}</div>
      )}
    </>
  );
}

function PaymentActions({ payment }) {
  const renderButton = (label, PaymentDialog) => (
    <DialogButton
      variant="text"
      renderDialog={(onClose) => <PaymentDialog payment={payment} onClose={onClose} />}
    >
      {label}
    </DialogButton>
  );
  const isRefundable = payment.refundableMinor > 0;
  return (
    <>
      {isRefundable && payment.reviewReason && renderButton('Keep', KeepPaymentDialog)}
      {payment.reviewReason === 'excess_refund' && renderButton('Resolve', ExcessRefundDialog)}
      {isRefundable && renderButton('Refund', RefundDialog)}
      {renderButton('Receipt', ReceiptDialog)}
    </>
  );
}

export const PAYMENT_COLUMNS = [
  {
    header: 'Receipt',
    render: ({ invoiceId, receiptNumber, paidAt }) => (
      <>
        <Link to={`/fees/invoices/${invoiceId}`}>{formatReceiptNumber(receiptNumber)}</Link>
        <div className="detail">
          <LocalTime time={paidAt} format={formatDateTime} />
        </div>
      </>
    ),
  },
  { header: 'Method', render: (payment) => <PaymentSummary payment={payment} /> },
  {
    header: 'Amount',
    kind: 'number',
    render: ({ amountMinor, currency }) => formatMoney(amountMinor, currency),
  },
  { header: 'Actions', kind: 'actions', render: (payment) => <PaymentActions payment={payment} /> },
];
