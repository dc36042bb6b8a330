import { formatTime } from '@frontbench/rules/dates';
import { BatchLink } from '../../components/BatchLink';
import { Card } from '../../components/Card';
import { LocalTime } from '../../components/LocalTime';
import { Table } from '../../components/tables/Table';

const columns = [
  { header: 'Class', render: ({ title }) => <strong>{title}</strong> },
  {
    header: 'Batch',
    render: (row) => (
      <BatchLink id={row.batchId} name={row.batchName} courseTitle={row.courseTitle} />
    ),
  },
  {
    header: 'Started',
    render: ({ startedAt }) => <LocalTime time={startedAt} format={formatTime} />,
  },
];

export function LiveClassesCard({ count, items }) {
  return (
    <Card
      title="Live now"
      subtitle={count > items.length && `The latest ${items.length} of ${count}`}
    >
      <Table label="Live classes" columns={columns} rows={items} />
    </Card>
  );
}
