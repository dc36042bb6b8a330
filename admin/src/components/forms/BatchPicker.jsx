import { formatCount } from '@frontbench/rules/text';
import { PickerField } from './PickerField';

function describeBatch({ courseTitle, name, studentCount }) {
  return {
    title: `${courseTitle} · ${name}`,
    detail: formatCount(studentCount, 'student'),
  };
}

export function BatchPicker(pickerProps) {
  return (
    <PickerField
      {...pickerProps}
      searchLabel="Search batches"
      path="/batches"
      params={{ status: 'active' }}
      describeItem={describeBatch}
      emptyMessage="There are no batches yet. Create one under Batches."
    />
  );
}
