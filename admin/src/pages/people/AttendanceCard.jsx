import { formatDateTime } from '@frontbench/rules/dates';
import { formatPercentage } from '@frontbench/rules/scoring';
import { formatCount } from '@frontbench/rules/text';
import { IoCalendarOutline } from 'react-icons/io5';
import { useApiQuery } from '../../api/hooks';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { LocalTime } from '../../components/LocalTime';
import { PagedTable } from '../../components/tables/PagedTable';

const params = { limit: 6 };

function Presence({ entry }) {
  if (entry.isPresent) return <Badge tone="success">Present</Badge>;
  if (entry.isWatchedLater) return <Badge tone="warning">Watched later</Badge>;
  return <Badge tone="danger">Absent</Badge>;
}

const columns = [
  { header: 'Class', render: ({ title }) => title },
  { header: 'Course', render: ({ courseTitle }) => courseTitle },
  { header: 'When', render: ({ startAt }) => <LocalTime time={startAt} format={formatDateTime} /> },
  { header: 'Attendance', kind: 'number', render: (entry) => <Presence entry={entry} /> },
];

function describeTotals({ presentCount, sessionCount }) {
  const classes = formatCount(sessionCount, 'class', 'classes');
  return `${formatPercentage(presentCount, sessionCount)}: present at ${presentCount} of ${classes}`;
}

export function AttendanceCard({ student }) {
  const path = `/students/${student.id}/attendance`;
  // Shares its request with the table's first page.
  const { data: totals } = useApiQuery(path, { params });
  return (
    <Card title="Attendance" subtitle={totals?.sessionCount > 0 && describeTotals(totals)}>
      <PagedTable
        label="Attendance"
        path={path}
        params={params}
        columns={columns}
        getRowKey={({ sessionId }) => sessionId}
        empty={{ icon: IoCalendarOutline, title: 'No classes held yet' }}
      />
    </Card>
  );
}
