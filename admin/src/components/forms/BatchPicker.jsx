import { formatCount } from '@frontbench/rules/text';
import { PickerField } from './PickerField';

function describeBatch({ courseTitle, name, isArchived, studentCount }) {
  return {
    title: `${courseTitle} · ${name}`,
    detail: isArchived ? 'Archived' : formatCount(studentCount, 'student'),
  };
}

export function BatchPicker({ name, label }) {
  return (
    <PickerField
      name={name}
      label={label}
      searchLabel="Search batches"
      path="/batches"
      describeItem={describeBatch}
      emptyMessage="There are no batches yet. Create one under Batches."
    />
  );
}
