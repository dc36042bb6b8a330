import { PhoneNumber } from '../PhoneNumber';
import { PickerField } from './PickerField';

function describePerson({ name, phone, email }) {
  return { title: name, detail: phone ? <PhoneNumber phone={phone} /> : email };
}

export function PersonPicker({ role, ...pickerProps }) {
  return (
    <PickerField
      {...pickerProps}
      searchLabel="Search by name, phone or e-mail"
      path="/users"
      params={{ role, status: 'active' }}
      describeItem={describePerson}
      emptyMessage={`There are no ${role}s yet. Add one under People.`}
    />
  );
}
