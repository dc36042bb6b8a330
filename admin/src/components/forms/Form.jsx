import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useApiMutation } from '../../api/hooks';
import '../../css/forms.css';
import { Button } from '../Button';
import { Notice } from '../Notice';

/**
 * Validates with the route's own `schema`, passes the parsed values to `save`, then calls
 * `onSaved(reply, values)`. After a failure the values stay and the server's message is shown.
 */
export function Form({
  schema,
  defaultValues,
  save,
  successMessage,
  onSaved,
  onDirtyChange,
  submitLabel = 'Save',
  isDestructive = false,
  secondaryAction,
  children,
}) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const mutation = useApiMutation(save, { successMessage, showsErrorToast: false });
  const { errors, isDirty, isSubmitting } = form.formState;

  useEffect(() => {
    onDirtyChange?.(isDirty);
  }, [isDirty, onDirtyChange]);

  function showServerError({ message, fields = {} }) {
    const fieldNames = Object.keys(fields).filter((name) => form.getValues(name) !== undefined);
    if (fieldNames.length === 0) form.setError('root', { message });
    for (const name of fieldNames) {
      form.setError(name, { message: fields[name] }, { shouldFocus: true });
    }
  }

  function submitValues(values) {
    return mutation.mutateAsync(values).then((reply) => {
      form.reset(form.getValues());
      onSaved?.(reply, values);
    }, showServerError);
  }

  function handleSubmit(event) {
    // React events bubble through portals, which would also submit the form behind a dialog.
    event.stopPropagation();
    return form.handleSubmit(submitValues)(event);
  }

  return (
    <FormProvider {...form}>
      <form className="form" noValidate onSubmit={handleSubmit}>
        {children}
        {errors.root && <Notice tone="danger">{errors.root.message}</Notice>}
        <div className="form-actions">
          {secondaryAction}
          <Button
            type="submit"
            variant={isDestructive ? 'danger' : 'primary'}
            isBusy={isSubmitting}
          >
            {submitLabel}
          </Button>
        </div>
      </form>
    </FormProvider>
  );
}
