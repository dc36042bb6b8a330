import { returnSchema } from '@frontbench/rules/assignments';
import { useReviewSubmission } from '../../api/assignments';
import Button from '../Button';
import Dialog from '../Dialog';
import TextField from '../forms/TextField';
import { useSchemaForm } from '../forms/useSchemaForm';
import Notice from '../Notice';

export default function ReturnDialog({ submission, version, comment, onReturned, onDismiss }) {
  const form = useSchemaForm({
    schema: returnSchema,
    defaultValues: { comment },
    mutation: useReviewSubmission('return', submission.id, version),
    onSaved: onReturned,
  });
  return (
    <Dialog
      title="Return for another try"
      onDismiss={onDismiss}
      actions={
        <>
          <Button variant="text" label="Cancel" onPress={onDismiss} />
          <Button
            label="Return work"
            requiresNetwork
            isLoading={form.formState.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      <TextField form={form} name="comment" label="What should change?" multiline />
      {submission.status === 'graded' && (
        <Notice message="Returning this work removes its marks." />
      )}
      {form.submitError && <Notice tone="danger" message={form.submitError.message} />}
    </Dialog>
  );
}
