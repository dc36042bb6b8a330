import { useController } from 'react-hook-form';
import ChipGroup from '../ChipGroup';
import FieldFrame from './FieldFrame';

export default function ChoiceField({ form, name, label, hint, options }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <ChipGroup label={label} options={options} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}
