import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import Button from '../Button';
import Dialog from '../Dialog';

/** A dialog for a local change. `children` is a function of the form. */
export default function FormDialog({
  title,
  schema,
  defaultValues,
  submitLabel,
  onSubmit,
  onDismiss,
  children,
}) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const submitForm = form.handleSubmit((values) => {
    onDismiss();
    onSubmit(values);
  });
  return (
    <Dialog
      title={title}
      onDismiss={onDismiss}
      actions={
        <>
          <Button variant="text" label="Cancel" onPress={onDismiss} />
          <Button label={submitLabel} onPress={() => submitForm()} />
        </>
      }
    >
      {children(form)}
    </Dialog>
  );
}
