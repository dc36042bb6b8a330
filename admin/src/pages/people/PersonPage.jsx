import { isStaff, ROLE_LABELS } from '@frontbench/rules/roles';
import { useParams } from 'react-router';
import { useApiQuery } from '../../api/hooks';
import { restorePerson, suspendPerson } from '../../api/people';
import { ConfirmButton } from '../../components/dialogs/ConfirmButton';
import { DialogButton } from '../../components/dialogs/DialogButton';
import { Page } from '../../components/Page';
import { QueryState } from '../../components/QueryState';
import { StudentFeesCard } from '../fees/StudentFeesCard';
import { AccountCard } from './AccountCard';
import { AttendanceCard } from './AttendanceCard';
import { FamilyCard } from './FamilyCard';
import { MarksCard } from './MarksCard';
import { PersonBatchesCard } from './PersonBatchesCard';
import { ChangeRoleDialog, EditPersonDialog } from './PersonDialogs';

function buildSuspensionConfirmation({ id, name, suspendedAt }) {
  if (suspendedAt) {
    return {
      title: `End the suspension of ${name}?`,
      message: 'They will be able to sign in again.',
      confirmLabel: 'Restore access',
      isDestructive: false,
      action: () => restorePerson(id),
      successMessage: 'Access restored',
    };
  }
  return {
    title: `Suspend ${name}?`,
    message:
      'They are signed out at once and cannot sign in until you end the suspension. Nothing is deleted.',
    confirmLabel: 'Suspend account',
    action: () => suspendPerson(id),
    successMessage: 'Account suspended',
  };
}

function PersonActions({ person }) {
  return (
    <>
      <DialogButton
        renderDialog={(onClose) => <EditPersonDialog person={person} onClose={onClose} />}
      >
        Edit details
      </DialogButton>
      <DialogButton
        renderDialog={(onClose) => <ChangeRoleDialog person={person} onClose={onClose} />}
      >
        Change role
      </DialogButton>
      <ConfirmButton confirmation={buildSuspensionConfirmation(person)}>
        {person.suspendedAt ? 'End suspension' : 'Suspend'}
      </ConfirmButton>
    </>
  );
}

function PersonCards({ person }) {
  return (
    <>
      <AccountCard person={person} />
      {person.role !== 'parent' && <PersonBatchesCard person={person} />}
      {!isStaff(person) && <FamilyCard person={person} />}
      {person.role === 'student' && (
        <>
          <MarksCard student={person} />
          <AttendanceCard student={person} />
          <StudentFeesCard student={person} />
        </>
      )}
    </>
  );
}

export function PersonPage() {
  const { personId } = useParams();
  const query = useApiQuery(`/users/${encodeURIComponent(personId)}`);
  const person = query.data;
  return (
    <Page
      title={person?.name ?? 'Person'}
      subtitle={person && ROLE_LABELS[person.role]}
      parent={{ to: '/people', label: 'People' }}
      actions={person && <PersonActions person={person} />}
    >
      <QueryState query={query}>{() => <PersonCards person={person} />}</QueryState>
    </Page>
  );
}
