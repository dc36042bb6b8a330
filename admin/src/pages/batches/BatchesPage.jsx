import { IoAdd, IoSchoolOutline } from 'react-icons/io5';
import { useNavigate } from 'react-router';
import { Badge } from '../../components/Badge';
import { BatchLink } from '../../components/BatchLink';
import { Card } from '../../components/Card';
import { DialogButton } from '../../components/dialogs/DialogButton';
import { DownloadButton } from '../../components/DownloadButton';
import { SearchBox } from '../../components/forms/SearchBox';
import { Page } from '../../components/Page';
import { FilterBar, FilterSelect } from '../../components/tables/Filters';
import { PagedTable } from '../../components/tables/PagedTable';
import { useFilters } from '../../hooks/useFilters';
import { NewBatchDialog } from './NewBatchDialog';

const STATUS_OPTIONS = { active: 'Running', archived: 'Archived' };

const columns = [
  { header: 'Batch', render: (batch) => <BatchLink {...batch} /> },
  {
    header: 'Teachers',
    render: ({ teacherNames }) =>
      teacherNames.join(', ') || <Badge tone="warning">No teacher</Badge>,
  },
  {
    header: 'Join code',
    render: ({ joinCode, isArchived }) => (joinCode && !isArchived ? joinCode : 'Closed'),
  },
  {
    header: 'Students',
    kind: 'number',
    render: ({ studentCount }) => studentCount.toLocaleString('en'),
  },
];

export function BatchesPage() {
  const navigate = useNavigate();
  const [{ search, status = 'active' }, setFilter] = useFilters();
  const params = { search, status };
  return (
    <Page
      title="Batches"
      actions={
        <>
          <DownloadButton path="/batches.csv" params={params} fileName="batches.csv" />
          <DialogButton
            variant="primary"
            icon={IoAdd}
            renderDialog={(onClose) => (
              <NewBatchDialog onClose={onClose} onSaved={({ id }) => navigate(`/batches/${id}`)} />
            )}
          >
            New batch
          </DialogButton>
        </>
      }
    >
      <Card>
        <FilterBar>
          <SearchBox
            label="Search by course or batch"
            value={search}
            onChange={(value) => setFilter('search', value)}
          />
          <FilterSelect
            label="Status"
            options={STATUS_OPTIONS}
            value={status}
            onChange={(value) => setFilter('status', value)}
          />
        </FilterBar>
        <PagedTable
          label="Batches"
          path="/batches"
          params={params}
          columns={columns}
          empty={{
            icon: IoSchoolOutline,
            title: 'No batches here',
            message: 'A batch is a group of students who take a course together.',
          }}
        />
      </Card>
    </Page>
  );
}
