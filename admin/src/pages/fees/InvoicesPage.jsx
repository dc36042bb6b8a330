import { formatBatchName } from '@frontbench/rules/batches';
import { IoAdd, IoClose, IoDocumentTextOutline } from 'react-icons/io5';
import { useApiQuery } from '../../api/hooks';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DialogButton } from '../../components/dialogs/DialogButton';
import { SearchBox } from '../../components/forms/SearchBox';
import { Page } from '../../components/Page';
import { FilterBar, FilterSelect } from '../../components/tables/Filters';
import { PagedTable } from '../../components/tables/PagedTable';
import { useFilters } from '../../hooks/useFilters';
import { INVOICE_COLUMNS, STUDENT_COLUMN } from './components/invoiceColumns';
import { NewInvoiceDialog } from './dialogs/NewInvoiceDialog';

const STATUS_OPTIONS = {
  unpaid: 'Unpaid',
  overdue: 'Overdue',
  after_removal: 'Left the batch',
  paid: 'Paid',
  refunded: 'Refunded',
  void: 'Cancelled',
  all: 'All invoices',
};

function BatchFilter({ batchId, onClear }) {
  const { data: batch } = useApiQuery(`/batches/${encodeURIComponent(batchId)}`);
  return (
    <Button icon={IoClose} title="Show every batch" onClick={onClear}>
      {batch ? formatBatchName(batch) : 'One batch'}
    </Button>
  );
}

export function InvoicesPage() {
  const [{ search, batchId, status = 'unpaid' }, setFilter] = useFilters();
  const newInvoiceButton = (
    <DialogButton
      variant="primary"
      icon={IoAdd}
      renderDialog={(onClose) => <NewInvoiceDialog onClose={onClose} />}
    >
      New invoice
    </DialogButton>
  );

  return (
    <Page title="Invoices" subtitle="Find a student to take a payment" actions={newInvoiceButton}>
      <Card>
        <FilterBar>
          <SearchBox
            label="Search by name, phone or e-mail"
            value={search}
            onChange={(value) => setFilter('search', value)}
          />
          <FilterSelect
            label="Status"
            options={STATUS_OPTIONS}
            value={status}
            onChange={(value) => setFilter('status', value)}
          />
          {batchId && <BatchFilter batchId={batchId} onClear={() => setFilter('batchId', '')} />}
        </FilterBar>
        <PagedTable
          label="Invoices"
          path="/invoices"
          params={{ search, batchId, status }}
          columns={[STUDENT_COLUMN, ...INVOICE_COLUMNS]}
          empty={{
            icon: IoDocumentTextOutline,
            title: 'No invoices here',
            message: 'Change the filters, raise an invoice, or create a fee plan for a batch.',
          }}
        />
      </Card>
    </Page>
  );
}
