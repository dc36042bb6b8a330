import { AGE_BUCKETS } from '@frontbench/rules/invoices';
import { Link } from 'react-router';
import { usePagedQuery } from '../../../api/hooks';
import { Card } from '../../../components/Card';
import { Chart } from '../../../components/charts/Chart';
import { DownloadButton } from '../../../components/DownloadButton';
import { EmptyState } from '../../../components/EmptyState';
import { QueryState } from '../../../components/QueryState';
import { Pager } from '../../../components/tables/Pager';
import { Table } from '../../../components/tables/Table';
import { useFormatMoney } from './useFormatMoney';

function renderBatch({ batchId, batchName }) {
  return batchId ? (
    <Link to={`/fees/invoices?batchId=${batchId}`}>{batchName}</Link>
  ) : (
    'One-off invoices'
  );
}

function DuesReport({ report }) {
  const formatMoney = useFormatMoney();
  if (report.outstandingMinor === 0) {
    return <EmptyState title="Nothing is owed" message="Unpaid invoices will be counted here." />;
  }

  const ageColumns = AGE_BUCKETS.map(({ label }, index) => ({
    header: label,
    kind: 'number',
    render: ({ amountsByAge }) => (amountsByAge[index] ? formatMoney(amountsByAge[index]) : null),
  }));
  return (
    <>
      <Chart
        label="Dues by age"
        type="bar"
        rows={AGE_BUCKETS.map(({ label }, index) => ({
          label,
          amountMinor: report.amountsByAge[index],
        }))}
        series={[{ key: 'amountMinor', name: 'Unpaid' }]}
        formatValue={formatMoney}
      />
      <Table
        label="Dues by batch"
        columns={[{ header: 'Batch', render: renderBatch }, ...ageColumns]}
        rows={report.batches}
        getRowKey={(row) => row.batchId}
      />
    </>
  );
}

export function DuesCard() {
  const { query, pager } = usePagedQuery('/fees/dues');
  return (
    <Card
      title="Dues"
      subtitle="Unpaid invoices, by how long they are overdue"
      actions={<DownloadButton path="/fees/dues.csv" fileName="Dues.csv" />}
    >
      <QueryState query={query}>{(report) => <DuesReport report={report} />}</QueryState>
      <Pager label="Dues by batch" {...pager} />
    </Card>
  );
}
