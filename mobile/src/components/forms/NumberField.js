import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import TextField from './TextField';

/** Returns null for blank text and NaN for anything but a decimal, which the schema refuses. */
function parseNumber(text) {
  // Some locales' keypads have only a decimal comma. "1,000" stays ambiguous and is refused.
  const normalizedText = text.trim().replace(/,(\d{0,2})$/, '.$1');
  if (normalizedText === '') return null;
  return /^-?\d*\.?\d*$/.test(normalizedText) ? Number(normalizedText) : NaN;
}

/** A text field whose form value is a number. */
export default function NumberField({ form, name, allowsDecimals = false, ...fieldProps }) {
  const value = useWatch({ control: form.control, name }) ?? null;
  // Keeps text such as "1." while it still represents the form's value.
  const [typedText, setTypedText] = useState('');
  const text = Object.is(parseNumber(typedText), value) ? typedText : String(value ?? '');

  function handleChangeText(newText) {
    setTypedText(newText);
    const options = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };
    form.setValue(name, parseNumber(newText), options);
  }

  return (
    <TextField
      form={form}
      name={name}
      inputMode={allowsDecimals ? 'decimal' : 'numeric'}
      value={text}
      onChangeText={handleChangeText}
      {...fieldProps}
    />
  );
}
