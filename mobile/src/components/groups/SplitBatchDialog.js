import { MIN_PEER_ATTEMPTS, splitGroupsSchema } from '@frontbench/rules/groups';
import { formatCount } from '@frontbench/rules/text';
import { useSplitBatch } from '../../api/groups';
import AppText from '../AppText';
import Button from '../Button';
import Dialog from '../Dialog';
import NumberField from '../forms/NumberField';
import { useSchemaForm } from '../forms/useSchemaForm';
import Notice from '../Notice';

const SUGGESTED_GROUP_SIZE = 8;

export default function SplitBatchDialog({ batch, hasGroups, onDismiss }) {
  const form = useSchemaForm({
    schema: splitGroupsSchema,
    defaultValues: { groupCount: Math.ceil(batch.studentCount / SUGGESTED_GROUP_SIZE) },
    mutation: useSplitBatch(batch.id),
    onSaved: onDismiss,
  });
  return (
    <Dialog
      title="Split the batch evenly"
      onDismiss={onDismiss}
      actions={
        <>
          <Button variant="text" label="Cancel" onPress={onDismiss} />
          <Button
            variant={hasGroups ? 'danger' : 'primary'}
            label={hasGroups ? 'Replace groups' : 'Create groups'}
            requiresNetwork
            isLoading={form.formState.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      {hasGroups && <Notice message="This replaces the batch’s current groups." />}
      <AppText>
        {formatCount(batch.studentCount, 'student')} will be placed at random in groups of equal
        size.
      </AppText>
      <NumberField
        form={form}
        name="groupCount"
        label="Number of groups"
        hint={`A group needs ${MIN_PEER_ATTEMPTS} students for a leaderboard.`}
      />
      {form.submitError && <Notice tone="danger" message={form.submitError.message} />}
    </Dialog>
  );
}
