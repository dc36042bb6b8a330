import { fromLocalDateTime, toLocalDate } from '@frontbench/rules/dates';
import { useController } from 'react-hook-form';
import { useInstitute } from '../../api/institute';
import DateTimeInput from '../../device/DateTimeInput';
import FieldFrame from './FieldFrame';

/** The form value is an ISO time, or YYYY-MM-DD when `mode` is "date". It needs a default. */
export default function DateTimeField({ form, name, label, hint, mode = 'datetime' }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { timeZone } = useInstitute();
  const hasTime = mode === 'datetime';
  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <DateTimeInput
        label={label}
        mode={mode}
        timeZone={timeZone}
        value={
          hasTime ? new Date(field.value) : fromLocalDateTime(`${field.value}T12:00`, timeZone)
        }
        onChange={(date) =>
          field.onChange(hasTime ? date.toISOString() : toLocalDate(date, timeZone))
        }
      />
    </FieldFrame>
  );
}
