import { useFormContext } from 'react-hook-form';
import { Field } from './Field';
import { SelectOptions } from './SelectOptions';

/** `options` maps each value to its label. */
export function SelectField({ name, label, hint, options }) {
  const { register } = useFormContext();
  return (
    <Field name={name} label={label} hint={hint}>
      {(inputProps) => (
        <select {...inputProps} {...register(name)}>
          <SelectOptions options={options} />
        </select>
      )}
    </Field>
  );
}
