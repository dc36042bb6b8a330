import { describeInvoiceStatus, isUnpaid } from '@frontbench/rules/invoices';
import { formatMoney } from '@frontbench/rules/money';
import { Link } from 'react-router';
import { useInstitute } from '../../../api/institute';
import { Badge } from '../../../components/Badge';
import { DialogButton } from '../../../components/dialogs/DialogButton';
import { LocalTime } from '../../../components/LocalTime';
import { PersonLink } from '../../../components/PersonLink';
import { OfficePaymentDialog } from '../dialogs/OfficePaymentDialog';

export function InvoiceBadge({ invoice }) {
  const { label, tone } = describeInvoiceStatus(invoice, useInstitute().timeZone, new Date());
  return (
    <div className="actions">
      <Badge tone={tone}>{label}</Badge>
      {invoice.isDueAfterRemoval && <Badge tone="neutral">Left the batch</Badge>}
    </div>
  );
}

/** `record` is an invoice or a payment. Its student may have been erased. */
export function StudentLink({ record: { studentId, studentName } }) {
  if (!studentId) return <span className="muted">Erased student</span>;
  return <PersonLink id={studentId} name={studentName} />;
}

export function RecordPaymentButton({ invoice, variant }) {
  if (!isUnpaid(invoice)) return null;
  return (
    <DialogButton
      variant={variant}
      renderDialog={(onClose) => <OfficePaymentDialog invoice={invoice} onClose={onClose} />}
    >
      Record payment
    </DialogButton>
  );
}

export const STUDENT_COLUMN = {
  header: 'Student',
  render: (record) => <StudentLink record={record} />,
};

export const INVOICE_COLUMNS = [
  {
    header: 'Invoice',
    render: ({ id, description, dueAt }) => (
      <>
        <Link to={`/fees/invoices/${id}`}>{description}</Link>
        <div className="detail">
          Due <LocalTime time={dueAt} />
        </div>
      </>
    ),
  },
  { header: 'Status', render: (invoice) => <InvoiceBadge invoice={invoice} /> },
  {
    header: 'Amount',
    kind: 'number',
    render: ({ amountMinor, currency }) => formatMoney(amountMinor, currency),
  },
  {
    header: 'Actions',
    kind: 'actions',
    render: (invoice) => <RecordPaymentButton invoice={invoice} variant="text" />,
  },
];
