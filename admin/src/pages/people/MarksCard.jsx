import { formatScore } from '@frontbench/rules/scoring';
import { formatOrdinal, joinDetails } from '@frontbench/rules/text';
import { IoRibbonOutline } from 'react-icons/io5';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { DownloadButton } from '../../components/DownloadButton';
import { LocalTime } from '../../components/LocalTime';
import { PagedTable } from '../../components/tables/PagedTable';

const PAGE_SIZE = 8;

function Score({ mark }) {
  if (mark.score !== null) return <strong>{formatScore(mark)}</strong>;
  return mark.isMissing ? <Badge tone="danger">Missing</Badge> : <Badge>Not graded</Badge>;
}

const columns = [
  {
    header: 'Work',
    render: ({ title, courseTitle, kind }) => (
      <>
        {title}
        <div className="detail">
          {joinDetails(kind === 'test' ? 'Test' : 'Assignment', courseTitle)}
        </div>
      </>
    ),
  },
  { header: 'Due', render: ({ dueAt }) => <LocalTime time={dueAt} /> },
  {
    header: 'Rank',
    kind: 'number',
    render: ({ rank, rankedCount }) => rank && `${formatOrdinal(rank)} of ${rankedCount}`,
  },
  { header: 'Marks', kind: 'number', render: (mark) => <Score mark={mark} /> },
];

export function MarksCard({ student }) {
  const params = { studentId: student.id };
  return (
    <Card
      title="Marks"
      actions={
        <DownloadButton
          variant="text"
          path="/office/marks.csv"
          params={params}
          fileName={`${student.name} marks.csv`}
        />
      }
    >
      <PagedTable
        label="Marks"
        path="/office/marks"
        params={{ ...params, limit: PAGE_SIZE }}
        columns={columns}
        empty={{ icon: IoRibbonOutline, title: 'No tests or assignments yet' }}
      />
    </Card>
  );
}
