import { ROLE_LABELS } from '@frontbench/rules/roles';
import { IoAdd, IoPeopleOutline } from 'react-icons/io5';
import { Card } from '../../components/Card';
import { DialogButton } from '../../components/dialogs/DialogButton';
import { DownloadButton } from '../../components/DownloadButton';
import { SearchBox } from '../../components/forms/SearchBox';
import { Page } from '../../components/Page';
import { FilterBar, FilterSelect } from '../../components/tables/Filters';
import { PagedTable } from '../../components/tables/PagedTable';
import { emailColumn, nameColumn, phoneColumn } from '../../components/tables/personColumns';
import { useFilters } from '../../hooks/useFilters';
import { AccountStatus } from './AccountStatus';
import { NewPersonDialog } from './PersonDialogs';

const ROLE_OPTIONS = { '': 'Any role', ...ROLE_LABELS };
const STATUS_OPTIONS = { '': 'Any status', active: 'Active', suspended: 'Suspended' };

const columns = [
  nameColumn,
  { header: 'Role', render: ({ role }) => ROLE_LABELS[role] },
  phoneColumn,
  emailColumn,
  { header: 'Status', render: (person) => <AccountStatus person={person} /> },
];

export function PeoplePage() {
  const [filters, setFilter] = useFilters();
  return (
    <Page
      title="People"
      actions={
        <>
          <DownloadButton path="/users.csv" params={filters} fileName="people.csv" />
          <DialogButton
            variant="primary"
            icon={IoAdd}
            renderDialog={(onClose) => <NewPersonDialog role={filters.role} onClose={onClose} />}
          >
            Add or invite
          </DialogButton>
        </>
      }
    >
      <Card>
        <FilterBar>
          <SearchBox
            label="Search by name, phone or e-mail"
            value={filters.search}
            onChange={(value) => setFilter('search', value)}
          />
          <FilterSelect
            label="Filter by role"
            options={ROLE_OPTIONS}
            value={filters.role}
            onChange={(value) => setFilter('role', value)}
          />
          <FilterSelect
            label="Filter by status"
            options={STATUS_OPTIONS}
            value={filters.status}
            onChange={(value) => setFilter('status', value)}
          />
        </FilterBar>
        <PagedTable
          label="People"
          path="/users"
          params={filters}
          columns={columns}
          empty={{
            icon: IoPeopleOutline,
            title: 'Nobody here',
            message: 'Add someone with “Add or invite”, or change the filters.',
          }}
        />
      </Card>
    </Page>
  );
}
