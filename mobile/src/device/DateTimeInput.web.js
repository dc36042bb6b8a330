import { fromLocalDateTime, toLocalDate, toLocalDateTime } from '@frontbench/rules/dates';
import { useState } from 'react';
import { webDateInputStyle } from '../styles/components/formStyles';

export default function DateTimeInput({ label, value, mode, timeZone, onChange }) {
  // Holds partly typed text, which is not yet a valid date, until the input loses focus.
  const [draftText, setDraftText] = useState(null);
  const hasTime = mode === 'datetime';
  const valueText = hasTime ? toLocalDateTime(value, timeZone) : toLocalDate(value, timeZone);

  function handleChange({ target }) {
    setDraftText(target.value);
    if (!target.validity.valid) return;
    onChange(fromLocalDateTime(hasTime ? target.value : `${target.value}T12:00`, timeZone));
  }

  return (
    <input
      required
      type={hasTime ? 'datetime-local' : 'date'}
      min={hasTime ? '2000-01-01T00:00' : '2000-01-01'}
      max={hasTime ? '2099-12-31T23:59' : '2099-12-31'}
      aria-label={label}
      value={draftText ?? valueText}
      onChange={handleChange}
      onBlur={() => setDraftText(null)}
      style={webDateInputStyle}
    />
  );
}
