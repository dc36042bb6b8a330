import { useState } from 'react';
import { useSchemaForm } from '../forms/useSchemaForm';

/**
 * The form that requests a one-time code. `sentValues` holds its parsed values while CodeStep is
 * due, and is null otherwise. The form keeps its text, for a user who goes back to correct it.
 */
export function useCodeRequest({ schema, defaultValues, mutation }) {
  const [sentValues, setSentValues] = useState(null);
  const form = useSchemaForm({
    schema,
    defaultValues,
    mutation,
    onSaved: (reply, values) => setSentValues(values),
  });
  return { form, mutation, sentValues, returnToForm: () => setSentValues(null) };
}
