import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';

/**
 * A react-hook-form form, validated by the same `schema` as its route. `form.submit()` passes the
 * parsed values to `mutation` (from useFormMutation), then its reply to `onSaved`. On failure the
 * values stay, and the server's messages appear beside their fields.
 */
export function useSchemaForm({ schema, defaultValues, mutation, onSaved }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  // Refs change synchronously: state would miss a double tap, and onSaved's own navigation.
  const isSubmittingRef = useRef(false);
  const isSavedRef = useRef(false);

  async function saveValues(values) {
    let reply;
    try {
      reply = await mutation.mutateAsync(values);
    } catch (error) {
      for (const [name, message] of Object.entries(error.fields ?? {})) {
        form.setError(name, { message }, { shouldFocus: true });
      }
      return;
    }
    isSavedRef.current = true;
    form.reset(form.getValues());
    await onSaved?.(reply, values);
    isSavedRef.current = false;
  }

  async function submit() {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    mutation.reset();
    try {
      await form.handleSubmit(saveValues)();
    } finally {
      isSubmittingRef.current = false;
    }
  }

  const failedFieldNames = Object.keys(mutation.error?.fields ?? {});
  const isShownBesideField = failedFieldNames.some((name) => form.getValues(name) !== undefined);
  const submitError = isShownBesideField ? null : mutation.error;
  return { ...form, submit, submitError, isSavedRef };
}
