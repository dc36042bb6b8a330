import { IoWalletOutline } from 'react-icons/io5';
import { usePagedQuery } from '../../api/hooks';
import { Card } from '../../components/Card';
import { SearchBox } from '../../components/forms/SearchBox';
import { Page } from '../../components/Page';
import { QueryState } from '../../components/QueryState';
import { FilterBar } from '../../components/tables/Filters';
import { PagedTable } from '../../components/tables/PagedTable';
import { Pager } from '../../components/tables/Pager';
import { Table } from '../../components/tables/Table';
import { useFilters } from '../../hooks/useFilters';
import { STUDENT_COLUMN } from './components/invoiceColumns';
import { PAYMENT_COLUMNS } from './components/paymentColumns';

const COLUMNS = [STUDENT_COLUMN, ...PAYMENT_COLUMNS];

function ReviewCard() {
  const { query, pager } = usePagedQuery('/payments', { needsDecision: true });
  if (query.isPending || (query.data?.items.length === 0 && pager.pageNumber === 1)) return null;
  const label = 'Needs a decision';
  return (
    <Card tone="cream" title={label} subtitle="Refund each of these, or record what you decided.">
      <QueryState query={query}>
        {({ items }) => <Table label={label} columns={COLUMNS} rows={items} />}
      </QueryState>
      <Pager label={label} {...pager} />
    </Card>
  );
}

export function PaymentsPage() {
  const [{ search }, setFilter] = useFilters();
  return (
    <Page title="Payments" subtitle="Everything received, online and at the office">
      <ReviewCard />
      <Card>
        <FilterBar>
          <SearchBox
            label="Search by student, receipt number or reference"
            value={search}
            onChange={(value) => setFilter('search', value)}
          />
        </FilterBar>
        <PagedTable
          label="Payments"
          path="/payments"
          params={{ search }}
          columns={COLUMNS}
          empty={{
            icon: IoWalletOutline,
            title: search ? 'No payments match' : 'No payments yet',
            message: 'To record cash, a cheque or a transfer, find its invoice under Invoices.',
          }}
        />
      </Card>
    </Page>
  );
}
