import { teacherSelectionSchema } from '@frontbench/rules/office';
import { IoAdd, IoPersonOutline } from 'react-icons/io5';
import { assignTeachers, unassignTeacher } from '../../api/batches';
import { Card } from '../../components/Card';
import { ConfirmButton } from '../../components/dialogs/ConfirmButton';
import { DialogButton } from '../../components/dialogs/DialogButton';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { PersonPicker } from '../../components/forms/PersonPicker';
import { PagedTable } from '../../components/tables/PagedTable';
import { nameColumn } from '../../components/tables/personColumns';

function AssignTeachersDialog({ batch, onClose }) {
  return (
    <FormDialog
      title={`Assign teachers to ${batch.name}`}
      schema={teacherSelectionSchema}
      defaultValues={{ teacherIds: [] }}
      save={(values) => assignTeachers(batch.id, values)}
      submitLabel="Assign"
      successMessage="Teachers assigned"
      onClose={onClose}
    >
      <PersonPicker
        name="teacherIds"
        label="Teachers"
        role="staff"
        includedIds={batch.teacherIds}
      />
    </FormDialog>
  );
}

function UnassignButton({ batch, teacher }) {
  const confirmation = {
    title: `Remove ${teacher.name} from ${batch.name}?`,
    message: 'They lose access to the batch at once. Their classes, tests and material stay.',
    confirmLabel: 'Remove teacher',
    action: () => unassignTeacher(batch.id, teacher.id),
    successMessage: 'Teacher removed',
  };
  return (
    <ConfirmButton
      variant="text-danger"
      aria-label={`Remove ${teacher.name}`}
      confirmation={confirmation}
    >
      Remove
    </ConfirmButton>
  );
}

export function BatchTeachersCard({ batch }) {
  const columns = [
    nameColumn,
    {
      header: 'Actions',
      kind: 'actions',
      render: (teacher) => <UnassignButton batch={batch} teacher={teacher} />,
    },
  ];
  return (
    <Card
      title="Teachers"
      actions={
        <DialogButton
          variant="text"
          icon={IoAdd}
          renderDialog={(onClose) => <AssignTeachersDialog batch={batch} onClose={onClose} />}
        >
          Assign teachers
        </DialogButton>
      }
    >
      <PagedTable
        label="Teachers"
        path={`/batches/${batch.id}/teachers`}
        columns={columns}
        empty={{ icon: IoPersonOutline, title: 'No teacher yet' }}
      />
    </Card>
  );
}
