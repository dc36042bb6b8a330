import { studentSelectionSchema } from '@frontbench/rules/office';
import { IoAdd, IoPeopleOutline } from 'react-icons/io5';
import { addStudents } from '../../api/batches';
import { LinkButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { DialogButton } from '../../components/dialogs/DialogButton';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { DownloadButton } from '../../components/DownloadButton';
import { PersonPicker } from '../../components/forms/PersonPicker';
import { SearchBox } from '../../components/forms/SearchBox';
import { LocalTime } from '../../components/LocalTime';
import { FilterBar, FilterSelect } from '../../components/tables/Filters';
import { PagedTable } from '../../components/tables/PagedTable';
import { nameColumn, phoneColumn } from '../../components/tables/personColumns';
import { useFilters } from '../../hooks/useFilters';
import { EnrollmentActions } from './EnrollmentActions';

const PAGE_SIZE = 10;
const STATUS_OPTIONS = { current: 'Current students', former: 'Former students' };

function AddStudentsDialog({ batch, onClose }) {
  return (
    <FormDialog
      title={`Add students to ${batch.name}`}
      schema={studentSelectionSchema}
      defaultValues={{ studentIds: [] }}
      save={({ studentIds }) => addStudents(batch.id, studentIds)}
      submitLabel="Add to batch"
      successMessage="Students added"
      onClose={onClose}
    >
      <PersonPicker
        name="studentIds"
        label="Students"
        role="student"
        includedIds={batch.studentIds}
      />
    </FormDialog>
  );
}

function buildColumns(batch, status) {
  const actionsColumn = {
    header: 'Actions',
    kind: 'actions',
    render: (student) => <EnrollmentActions batch={batch} student={student} />,
  };
  const leftColumn = {
    header: 'Left',
    render: ({ removedAt }) => removedAt && <LocalTime time={removedAt} />,
  };
  return [
    nameColumn,
    phoneColumn,
    { header: 'Joined', render: ({ joinedAt }) => <LocalTime time={joinedAt} /> },
    status === 'current' ? actionsColumn : leftColumn,
  ];
}

export function BatchStudentsCard({ batch }) {
  const [{ search, status = 'current' }, setFilter] = useFilters();
  const params = { batchId: batch.id, search, status };
  return (
    <Card
      title="Students"
      subtitle={`${batch.studentCount.toLocaleString('en')} enrolled`}
      actions={
        <>
          <DownloadButton
            variant="text"
            path="/enrollments.csv"
            params={params}
            fileName={`${batch.name}.csv`}
          />
          {!batch.isArchived && (
            <DialogButton
              variant="text"
              icon={IoAdd}
              renderDialog={(onClose) => <AddStudentsDialog batch={batch} onClose={onClose} />}
            >
              Add students
            </DialogButton>
          )}
        </>
      }
    >
      <FilterBar>
        <SearchBox
          label="Search this batch"
          value={search}
          onChange={(value) => setFilter('search', value)}
        />
        <FilterSelect
          label="Show"
          options={STATUS_OPTIONS}
          value={status}
          onChange={(value) => setFilter('status', value)}
        />
      </FilterBar>
      <PagedTable
        label="Students"
        path="/enrollments"
        params={{ ...params, limit: PAGE_SIZE }}
        columns={buildColumns(batch, status)}
        empty={{
          icon: IoPeopleOutline,
          title: 'No students here',
          action: batch.studentCount === 0 && (
            <LinkButton to="/roster-import">Import a roster</LinkButton>
          ),
        }}
      />
    </Card>
  );
}
