import { parentLinkSchema } from '@frontbench/rules/office';
import { IoAdd, IoPeopleOutline } from 'react-icons/io5';
import { approveParentLink, linkParent, removeParentLink } from '../../api/people';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ConfirmButton } from '../../components/dialogs/ConfirmButton';
import { DialogButton } from '../../components/dialogs/DialogButton';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { EmptyState } from '../../components/EmptyState';
import { PersonPicker } from '../../components/forms/PersonPicker';
import { emailColumn, nameColumn, phoneColumn } from '../../components/tables/personColumns';
import { Table } from '../../components/tables/Table';
import { InviteCodeButton } from './InviteCodeButton';

const LINK_EFFECT =
  'A linked parent sees the student’s marks, attendance and fees, and can chat with their teachers.';

// Keyed by the role of the person whose page this is.
const RELATIONS = {
  student: {
    title: 'Parents',
    linkLabel: 'Link a parent',
    ownFieldName: 'studentId',
    picker: { name: 'parentId', label: 'Parent', role: 'parent' },
  },
  parent: {
    title: 'Children',
    linkLabel: 'Link a child',
    ownFieldName: 'parentId',
    picker: { name: 'studentId', label: 'Student', role: 'student' },
  },
};

function LinkActions({ relative: { name, linkId, linkStatus } }) {
  const approval = {
    title: `Approve the link with ${name}?`,
    message: LINK_EFFECT,
    confirmLabel: 'Approve link',
    isDestructive: false,
    action: () => approveParentLink(linkId),
    successMessage: 'Linked',
  };
  const removal = {
    title: `Unlink ${name}?`,
    message: 'The parent loses access to the student’s marks, attendance and fees at once.',
    confirmLabel: 'Unlink',
    action: () => removeParentLink(linkId),
    successMessage: 'Unlinked',
  };
  return (
    <>
      {linkStatus === 'pending' && (
        <ConfirmButton variant="text" aria-label={`Approve ${name}`} confirmation={approval}>
          Approve
        </ConfirmButton>
      )}
      <ConfirmButton variant="text-danger" aria-label={`Unlink ${name}`} confirmation={removal}>
        Unlink
      </ConfirmButton>
    </>
  );
}

const columns = [
  nameColumn,
  phoneColumn,
  emailColumn,
  {
    header: 'Link',
    render: ({ linkStatus }) =>
      linkStatus === 'active' ? (
        <Badge tone="success">Linked</Badge>
      ) : (
        <Badge tone="warning">Awaiting approval</Badge>
      ),
  },
  { header: 'Actions', kind: 'actions', render: (relative) => <LinkActions relative={relative} /> },
];

function LinkDialog({ person, onClose }) {
  const { linkLabel, ownFieldName, picker } = RELATIONS[person.role];
  return (
    <FormDialog
      title={linkLabel}
      description={LINK_EFFECT}
      schema={parentLinkSchema}
      defaultValues={{ [ownFieldName]: person.id, [picker.name]: '' }}
      save={linkParent}
      submitLabel="Link"
      successMessage="Linked"
      onClose={onClose}
    >
      <PersonPicker {...picker} includedIds={person.relatives.map(({ id }) => id)} />
    </FormDialog>
  );
}

export function FamilyCard({ person }) {
  const { title, linkLabel } = RELATIONS[person.role];
  return (
    <Card
      title={title}
      actions={
        <>
          {person.role === 'student' && <InviteCodeButton student={person} />}
          <DialogButton
            variant="text"
            icon={IoAdd}
            renderDialog={(onClose) => <LinkDialog person={person} onClose={onClose} />}
          >
            {linkLabel}
          </DialogButton>
        </>
      }
    >
      {person.relatives.length === 0 ? (
        <EmptyState icon={IoPeopleOutline} title="Nobody is linked" />
      ) : (
        <Table label={title} columns={columns} rows={person.relatives} />
      )}
    </Card>
  );
}
