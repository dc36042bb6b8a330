import { PickerField } from './PickerField';

export function PersonPicker({ name, label, role }) {
  return (
    <PickerField
      name={name}
      label={label}
      searchLabel="Search by name, phone or e-mail"
      path="/users"
      params={{ role, status: 'active' }}
      describeItem={(person) => ({ title: person.name, detail: person.phone ?? person.email })}
      emptyMessage={`There are no ${role}s yet. Add one under People.`}
    />
  );
}
