import { newPersonSchema, personDetailsSchema, roleChangeSchema } from '@frontbench/rules/office';
import { ROLE_LABELS } from '@frontbench/rules/roles';
import { useState } from 'react';
import { useNavigate } from 'react-router';
import { v4 as generateId } from 'uuid';
import { changeRole, createPerson, updatePerson } from '../../api/people';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { SelectField } from '../../components/forms/SelectField';
import { TextField } from '../../components/forms/TextField';

const STAFF_ROLE_CHANGE_EFFECT = 'As a student or parent, they stop teaching their batches.';
const ROLE_CHANGE_EFFECTS = {
  student: 'They leave their batches, and their parents are unlinked.',
  parent: 'Their children are unlinked.',
  teacher: STAFF_ROLE_CHANGE_EFFECT,
  admin: STAFF_ROLE_CHANGE_EFFECT,
};

function DetailFields() {
  return (
    <>
      <TextField name="name" label="Name" />
      <TextField name="phone" label="Phone" type="tel" />
      <TextField name="email" label="E-mail" type="email" />
    </>
  );
}

export function NewPersonDialog({ role = 'student', onClose }) {
  const navigate = useNavigate();
  const [id] = useState(generateId);
  return (
    <FormDialog
      title="Add or invite someone"
      description="Teachers and admins get an e-mail that invites them to set a password."
      schema={newPersonSchema}
      defaultValues={{ id, role, name: '', phone: '', email: '' }}
      save={createPerson}
      submitLabel="Add"
      successMessage="Account created"
      onSaved={() => navigate(`/people/${id}`)}
      onClose={onClose}
    >
      <SelectField name="role" label="Role" options={ROLE_LABELS} />
      <DetailFields />
    </FormDialog>
  );
}

export function EditPersonDialog({ person, onClose }) {
  return (
    <FormDialog
      title="Edit details"
      description="Changing a phone number or e-mail address signs them out on their devices. With a new address, they also set a new password."
      schema={personDetailsSchema}
      defaultValues={{ name: person.name, phone: person.phone ?? '', email: person.email ?? '' }}
      save={(values) => updatePerson(person.id, values)}
      successMessage="Details saved"
      onClose={onClose}
    >
      <DetailFields />
    </FormDialog>
  );
}

export function ChangeRoleDialog({ person, onClose }) {
  return (
    <FormDialog
      title={`Change the role of ${person.name}`}
      description={`They are signed out at once. ${ROLE_CHANGE_EFFECTS[person.role]}`}
      schema={roleChangeSchema}
      defaultValues={{ role: person.role }}
      save={(values) => changeRole(person.id, values)}
      submitLabel="Save role"
      successMessage="Role saved"
      onClose={onClose}
    >
      <SelectField name="role" label="Role" options={ROLE_LABELS} />
    </FormDialog>
  );
}
