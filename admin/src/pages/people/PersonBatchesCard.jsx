import { batchSelectionSchema } from '@frontbench/rules/office';
import { IoAdd, IoSchoolOutline } from 'react-icons/io5';
import { addStudents, assignTeachers } from '../../api/batches';
import { Badge } from '../../components/Badge';
import { BatchLink } from '../../components/BatchLink';
import { Card } from '../../components/Card';
import { DialogButton } from '../../components/dialogs/DialogButton';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { EmptyState } from '../../components/EmptyState';
import { BatchPicker } from '../../components/forms/BatchPicker';
import { LocalTime } from '../../components/LocalTime';
import { Table } from '../../components/tables/Table';
import { EnrollmentActions } from '../batches/EnrollmentActions';

function MembershipStatus({ batch }) {
  if (batch.removedAt) {
    return (
      <Badge>
        Left <LocalTime time={batch.removedAt} />
      </Badge>
    );
  }
  return batch.archivedAt ? <Badge>Archived</Badge> : <Badge tone="success">Current</Badge>;
}

function buildColumns(person) {
  const columns = [
    { header: 'Batch', render: (batch) => <BatchLink {...batch} /> },
    { header: 'Status', render: (batch) => <MembershipStatus batch={batch} /> },
  ];
  if (person.role !== 'student') return columns;
  return [
    ...columns,
    { header: 'Joined', render: ({ joinedAt }) => <LocalTime time={joinedAt} /> },
    {
      header: 'Actions',
      kind: 'actions',
      render: (batch) => !batch.removedAt && <EnrollmentActions batch={batch} student={person} />,
    },
  ];
}

function AddToBatchDialog({ person, onClose }) {
  const addToBatch = ({ batchId }) =>
    person.role === 'student'
      ? addStudents(batchId, [person.id])
      : assignTeachers(batchId, { teacherIds: [person.id] });
  const currentBatchIds = person.batches.filter((batch) => !batch.removedAt).map(({ id }) => id);
  return (
    <FormDialog
      title={`Add ${person.name} to a batch`}
      schema={batchSelectionSchema}
      defaultValues={{ batchId: '' }}
      save={addToBatch}
      submitLabel="Add"
      successMessage="Added to the batch"
      onClose={onClose}
    >
      <BatchPicker name="batchId" label="Batch" includedIds={currentBatchIds} />
    </FormDialog>
  );
}

export function PersonBatchesCard({ person }) {
  return (
    <Card
      title="Batches"
      actions={
        <DialogButton
          variant="text"
          icon={IoAdd}
          renderDialog={(onClose) => <AddToBatchDialog person={person} onClose={onClose} />}
        >
          Add to a batch
        </DialogButton>
      }
    >
      {person.batches.length === 0 ? (
        <EmptyState icon={IoSchoolOutline} title="Not in any batch" />
      ) : (
        <Table
          label="Batches"
          columns={buildColumns(person)}
          rows={person.batches}
          getRowKey={({ id, joinedAt }) => id + joinedAt}
        />
      )}
    </Card>
  );
}
