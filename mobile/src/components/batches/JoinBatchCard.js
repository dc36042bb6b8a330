import { JOIN_CODE_LENGTH, joinBatchSchema } from '@frontbench/rules/batches';
import { useJoinBatch } from '../../api/batches';
import AppText from '../AppText';
import Card from '../Card';
import SubmitButton from '../forms/SubmitButton';
import TextField from '../forms/TextField';
import { useSchemaForm } from '../forms/useSchemaForm';

export default function JoinBatchCard({ title, onJoined }) {
  const form = useSchemaForm({
    schema: joinBatchSchema,
    defaultValues: { joinCode: '' },
    mutation: useJoinBatch(),
    onSaved: onJoined,
  });
  return (
    <Card tone="cream">
      <AppText variant="title">{title}</AppText>
      <TextField
        form={form}
        name="joinCode"
        label="Batch code"
        hint={`Ask your teacher for the ${JOIN_CODE_LENGTH}-character code.`}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label="Join" />
    </Card>
  );
}
