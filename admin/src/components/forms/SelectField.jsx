import { useFormContext } from 'react-hook-form';
import { SelectOptions } from '../tables/Filters';
import { Field } from './Field';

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
