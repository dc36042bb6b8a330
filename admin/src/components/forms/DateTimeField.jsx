import { fromLocalDateTime, toLocalDateTime } from '@frontbench/rules/dates';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useInstitute } from '../../api/institute';
import { Field } from './Field';

/** Edits an ISO 8601 time as the wall-clock time of the institute's zone. */
export function DateTimeField({ name, label }) {
  const { timeZone } = useInstitute();
  const { field } = useController({ name });
  const [defaultValue] = useState(field.value && toLocalDateTime(field.value, timeZone));

  function handleChange({ target: { value, validity } }) {
    field.onChange(value && validity.valid ? fromLocalDateTime(value, timeZone).toISOString() : '');
  }

  return (
    <Field name={name} label={label}>
      {(inputProps) => (
        <input
          {...inputProps}
          ref={field.ref}
          type="datetime-local"
          min="2000-01-01T00:00"
          max="2099-12-31T23:59"
          defaultValue={defaultValue}
          onChange={handleChange}
        />
      )}
    </Field>
  );
}
