import { addDays, formatShortDate, toLocalDate } from '@frontbench/rules/dates';
import { dateRangeSchema } from '@frontbench/rules/fees';
import { PAYMENT_METHOD_LABELS } from '@frontbench/rules/invoices';
import { keepPreviousData } from '@tanstack/react-query';
import { useApiQuery } from '../../../api/hooks';
import { useInstitute } from '../../../api/institute';
import { Card } from '../../../components/Card';
import { Chart } from '../../../components/charts/Chart';
import { DownloadButton } from '../../../components/DownloadButton';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { QueryState } from '../../../components/QueryState';
import { FilterBar, FilterDate } from '../../../components/tables/Filters';
import { Table } from '../../../components/tables/Table';
import { useFilters } from '../../../hooks/useFilters';
import { useFormatMoney } from './useFormatMoney';

const DEFAULT_DAY_COUNT = 30;
const SERIES = [
  { key: 'collectedMinor', name: 'Collected' },
  { key: 'refundedMinor', name: 'Refunded' },
];

function CollectionsReport({ report }) {
  const formatMoney = useFormatMoney();
  if (report.methods.length === 0) {
    return <EmptyState title="No payments on these dates" message="Try a longer period." />;
  }

  const columns = [
    {
      header: 'Method',
      render: (row) => PAYMENT_METHOD_LABELS[row.method] ?? <strong>Total</strong>,
    },
    { header: 'Payments', kind: 'number', render: (row) => row.paymentCount },
    { header: 'Collected', kind: 'number', render: (row) => formatMoney(row.collectedMinor) },
    { header: 'Refunded', kind: 'number', render: (row) => formatMoney(row.refundedMinor) },
    {
      header: 'Net',
      kind: 'number',
      render: (row) => <strong>{formatMoney(row.netMinor)}</strong>,
    },
  ];
  return (
    <>
      <Chart
        label="Collections by day"
        type="bar"
        rows={report.days.map((day) => ({ ...day, label: formatShortDate(day.date, 'UTC') }))}
        series={SERIES.filter(({ key }) => report[key] > 0)}
        formatValue={formatMoney}
      />
      <Table
        label="Collections by method"
        columns={columns}
        rows={[...report.methods, { ...report, method: 'total' }]}
        getRowKey={(row) => row.method}
      />
    </>
  );
}

export function CollectionsCard() {
  const today = toLocalDate(new Date(), useInstitute().timeZone);
  const [{ from = addDays(today, 1 - DEFAULT_DAY_COUNT), to = today }, setFilter] = useFilters();
  const range = { from, to };
  const { error } = dateRangeSchema.safeParse(range);
  const query = useApiQuery('/fees/collections', {
    params: range,
    enabled: !error,
    placeholderData: keepPreviousData,
  });

  return (
    <Card title="Collections" subtitle="Payments and refunds, by day and method">
      <FilterBar>
        <FilterDate label="From" value={from} onChange={(date) => setFilter('from', date)} />
        <FilterDate label="To" value={to} onChange={(date) => setFilter('to', date)} />
        <DownloadButton
          path="/fees/collections.csv"
          params={range}
          fileName={`Collections ${from} to ${to}.csv`}
        />
      </FilterBar>
      {error ? (
        <Notice>{error.issues[0].message}</Notice>
      ) : (
        <QueryState query={query}>{(report) => <CollectionsReport report={report} />}</QueryState>
      )}
    </Card>
  );
}
