import { formatDateTime } from '@frontbench/rules/dates';
import { AUDIT_CATEGORY_LABELS } from '@frontbench/rules/office';
import { IoClose, IoTimeOutline } from 'react-icons/io5';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { DownloadButton } from '../components/DownloadButton';
import { LocalTime } from '../components/LocalTime';
import { Page } from '../components/Page';
import { PersonLink } from '../components/PersonLink';
import { FilterBar, FilterDate, FilterSelect } from '../components/tables/Filters';
import { PagedTable } from '../components/tables/PagedTable';
import { useFilters } from '../hooks/useFilters';

const CATEGORY_OPTIONS = { '': 'All changes', ...AUDIT_CATEGORY_LABELS };

const columns = [
  {
    header: 'What',
    render: ({ summary, category }) => (
      <>
        {summary}
        <div className="detail">{AUDIT_CATEGORY_LABELS[category]}</div>
      </>
    ),
  },
  {
    header: 'About',
    render: ({ subjectUserId, subjectName }) =>
      subjectUserId && <PersonLink id={subjectUserId} name={subjectName} />,
  },
  {
    header: 'By',
    render: ({ actorId, actorName }) =>
      actorId ? (
        <PersonLink id={actorId} name={actorName} />
      ) : (
        <span className="detail">System or erased account</span>
      ),
  },
  {
    header: 'When',
    render: ({ createdAt }) => <LocalTime time={createdAt} format={formatDateTime} />,
  },
];

export function AuditLogPage() {
  const [filters, setFilter] = useFilters();
  return (
    <Page
      title="Audit log"
      subtitle="Changes to roles, marks and money, and erasures."
      actions={
        <DownloadButton path="/audit-entries.csv" params={filters} fileName="audit-log.csv" />
      }
    >
      <Card>
        <FilterBar>
          <FilterSelect
            label="Kind of change"
            options={CATEGORY_OPTIONS}
            value={filters.category}
            onChange={(value) => setFilter('category', value)}
          />
          <FilterDate
            label="From"
            value={filters.from}
            onChange={(value) => setFilter('from', value)}
          />
          <FilterDate label="To" value={filters.to} onChange={(value) => setFilter('to', value)} />
          {filters.subjectUserId && (
            <Button variant="text" icon={IoClose} onClick={() => setFilter('subjectUserId', '')}>
              Show everyone
            </Button>
          )}
        </FilterBar>
        <PagedTable
          label="Audit log"
          path="/audit-entries"
          params={filters}
          columns={columns}
          empty={{ icon: IoTimeOutline, title: 'No changes recorded' }}
        />
      </Card>
    </Page>
  );
}
