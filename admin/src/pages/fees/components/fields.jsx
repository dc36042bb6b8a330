import { getDueTime } from '@frontbench/rules/feePlans';
import { dateField } from '@frontbench/rules/fields';
import { formatMoney, formatPlainAmount, parseMoney, parseRate } from '@frontbench/rules/money';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useInstitute } from '../../../api/institute';
import { Field } from '../../../components/forms/Field';

/** Keeps the text as typed, and gives the form `parseText(text)`, which is null when invalid. */
function ParsedField({ name, label, getHint, parseText, formatValue, ...props }) {
  const { field } = useController({ name });
  const [text, setText] = useState(() => (field.value ? formatValue(field.value) : ''));

  function handleChange(event) {
    setText(event.target.value);
    field.onChange(parseText(event.target.value));
  }

  return (
    <Field name={name} label={label} hint={getHint?.(field.value)}>
      {(inputProps) => (
        <input
          autoComplete="off"
          {...inputProps}
          {...props}
          {...field}
          value={text}
          onChange={handleChange}
        />
      )}
    </Field>
  );
}

/** Its value is in minor units. The hint shows how the typed amount was read. */
export function MoneyField({ name, label }) {
  const { currency } = useInstitute();
  return (
    <ParsedField
      name={name}
      label={label}
      inputMode="decimal"
      parseText={(text) => parseMoney(text || '0', currency)}
      formatValue={(amountMinor) => formatPlainAmount(amountMinor, currency)}
      getHint={(amountMinor) =>
        amountMinor ? formatMoney(amountMinor, currency) : `In ${currency}`
      }
    />
  );
}

/** Its value is in basis points. */
export function RateField({ name, label }) {
  return (
    <ParsedField
      name={name}
      label={label}
      inputMode="decimal"
      parseText={(text) => parseRate(text || '0')}
      formatValue={(rateBp) => String(rateBp / 100)}
    />
  );
}

/** Starts empty. Its value is the ISO time at which the chosen date ends. */
export function DueDateField({ name, label }) {
  const { timeZone } = useInstitute();
  const parseDate = (date) =>
    dateField.safeParse(date).success ? getDueTime(date, timeZone).toISOString() : null;
  return <ParsedField name={name} label={label} type="date" parseText={parseDate} />;
}
