import { EDITABLE_STATUSES, isPayable } from '@frontbench/rules/invoices';
import { listPriceRows } from '@frontbench/rules/receipts';
import { useParams } from 'react-router';
import { useApiQuery } from '../../api/hooks';
import { Card } from '../../components/Card';
import { DetailList } from '../../components/DetailList';
import { DialogButton } from '../../components/dialogs/DialogButton';
import { LocalTime } from '../../components/LocalTime';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { QueryState } from '../../components/QueryState';
import { Table } from '../../components/tables/Table';
import { useFilters } from '../../hooks/useFilters';
import { InvoiceBadge, RecordPaymentButton, StudentLink } from './components/invoiceColumns';
import { PAYMENT_COLUMNS } from './components/paymentColumns';
import { PriceList } from './components/PriceList';
import { DiscountDialog, SplitDialog, VoidDialog } from './dialogs/invoiceDialogs';
import { ReceiptDialog } from './dialogs/ReceiptDialog';

function InvoiceActions({ invoice }) {
  const renderButton = (label, InvoiceDialog) => (
    <DialogButton renderDialog={(onClose) => <InvoiceDialog invoice={invoice} onClose={onClose} />}>
      {label}
    </DialogButton>
  );
  const isEditable = EDITABLE_STATUSES.includes(invoice.status);
  return (
    <>
      {isEditable && renderButton('Void', VoidDialog)}
      {isEditable && renderButton('Discount', DiscountDialog)}
      {isPayable(invoice) && renderButton('Split', SplitDialog)}
      <RecordPaymentButton invoice={invoice} variant="primary" />
    </>
  );
}

function InvoiceDetails({ invoice }) {
  const details = {
    Student: <StudentLink record={invoice} />,
    Status: <InvoiceBadge invoice={invoice} />,
    Batch: invoice.batchName,
    'Due on': <LocalTime time={invoice.dueAt} />,
  };
  return (
    <>
      <div className="card-grid">
        <Card title="Details">
          <DetailList details={details} />
          {invoice.statusReason && <Notice tone="neutral">{invoice.statusReason}</Notice>}
          {invoice.hasOpenPayment && <Notice>The family has started paying this online.</Notice>}
        </Card>
        <Card title="Amount" tone="cream">
          <PriceList rows={listPriceRows(invoice, 'Total')} />
        </Card>
      </div>
      {invoice.payments.length > 0 && (
        <Card title="Payments">
          <Table label="Payments" columns={PAYMENT_COLUMNS} rows={invoice.payments} />
        </Card>
      )}
    </>
  );
}

export function InvoicePage() {
  const { invoiceId } = useParams();
  const [{ receipt: receiptPaymentId }, setFilter] = useFilters();
  const query = useApiQuery(`/invoices/${encodeURIComponent(invoiceId)}`);
  return (
    <Page
      title={query.data?.description ?? 'Invoice'}
      parent={{ to: '/fees/invoices', label: 'Invoices' }}
      actions={query.data && <InvoiceActions invoice={query.data} />}
    >
      <QueryState query={query}>{(invoice) => <InvoiceDetails invoice={invoice} />}</QueryState>
      {receiptPaymentId && (
        <ReceiptDialog
          payment={{ id: receiptPaymentId, invoiceId }}
          onClose={() => setFilter('receipt', '')}
        />
      )}
    </Page>
  );
}
