import { useFormContext } from 'react-hook-form';
import { Field } from './Field';

/** An input, or a textarea when `rows` is set. With type="number" its value is a number. */
export function TextField({ name, label, hint, ...props }) {
  const { register } = useFormContext();
  const Control = props.rows ? 'textarea' : 'input';
  const registration = register(name, { valueAsNumber: props.type === 'number' });
  return (
    <Field name={name} label={label} hint={hint}>
      {(inputProps) => <Control autoComplete="off" {...inputProps} {...props} {...registration} />}
    </Field>
  );
}
