import { formatDateTime } from '@frontbench/rules/dates';
import { joinDetails } from '@frontbench/rules/text';
import { IoCheckmarkDoneOutline, IoRefresh } from 'react-icons/io5';
import { useApiMutation } from '../../api/hooks';
import { useInstitute } from '../../api/institute';
import { refreshConcerns } from '../../api/overview';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DownloadButton } from '../../components/DownloadButton';
import { PersonLink } from '../../components/PersonLink';
import { PagedTable } from '../../components/tables/PagedTable';
import { phoneColumn } from '../../components/tables/personColumns';

const PAGE_SIZE = 6;

const columns = [
  {
    header: 'Student',
    render: (concern) => (
      <>
        <PersonLink id={concern.studentId} name={concern.name} />
        <div className="detail">{joinDetails(concern.courseTitle, concern.batchName)}</div>
      </>
    ),
  },
  {
    header: 'Why',
    render: ({ reasons }) => (
      <div className="actions">
        {reasons.map((reason) => (
          <Badge key={reason} tone="warning">
            {reason}
          </Badge>
        ))}
      </div>
    ),
  },
  phoneColumn,
];

/** `refreshedAt` is part of the list's parameters, so that a refresh returns to its first page. */
export function ConcernsCard({ refreshedAt }) {
  const { timeZone } = useInstitute();
  const refresh = useApiMutation(refreshConcerns);
  return (
    <Card
      title="Needs attention"
      subtitle={
        refreshedAt ? `As of ${formatDateTime(refreshedAt, timeZone)}` : 'Checked every half hour'
      }
      actions={
        <>
          <Button
            variant="text"
            icon={IoRefresh}
            isBusy={refresh.isPending}
            onClick={refresh.mutate}
          >
            Check now
          </Button>
          <DownloadButton
            variant="text"
            path="/office/concerns.csv"
            fileName="needs-attention.csv"
          />
        </>
      }
    >
      <PagedTable
        label="Students who need attention"
        path="/office/concerns"
        params={{ limit: PAGE_SIZE, refreshedAt }}
        columns={columns}
        getRowKey={({ studentId, batchId }) => studentId + batchId}
        empty={{
          icon: IoCheckmarkDoneOutline,
          title: 'Nobody is on the list',
          message:
            'A student appears here when attendance or scores fall, or when work is missing.',
        }}
      />
    </Card>
  );
}
