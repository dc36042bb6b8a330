import { addDays, fromLocalDateTime, toLocalDate } from '@frontbench/rules/dates';
import { newSessionSchema, sessionChangesSchema } from '@frontbench/rules/sessions';
import { useInstitute } from '../../api/institute';
import { useSaveSession, useSession } from '../../api/sessions';
import RepeatFields from '../../components/batches/RepeatFields';
import ChoiceField from '../../components/forms/ChoiceField';
import DateTimeField from '../../components/forms/DateTimeField';
import FormScreen from '../../components/forms/FormScreen';
import NumberField from '../../components/forms/NumberField';
import RecordLoader from '../../components/forms/RecordLoader';
import SwitchField from '../../components/forms/SwitchField';
import TextField from '../../components/forms/TextField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';

const SCOPE_OPTIONS = [
  { value: 'one', label: 'This one' },
  { value: 'following', label: 'This and following' },
];

function getDefaultValues(session, timeZone) {
  if (session) {
    const { title, startAt, durationMin, isRecordingEnabled } = session;
    return { title, startAt, durationMin, isRecordingEnabled, scope: 'one' };
  }
  const tomorrow = addDays(toLocalDate(new Date(), timeZone), 1);
  const startAt = fromLocalDateTime(`${tomorrow}T18:00`, timeZone).toISOString();
  return { title: '', startAt, durationMin: 60, isRecordingEnabled: true, repeat: null };
}

function SessionForm({ title, batchId, session, onSaved }) {
  const form = useSchemaForm({
    schema: session ? sessionChangesSchema : newSessionSchema,
    defaultValues: getDefaultValues(session, useInstitute().timeZone),
    mutation: useSaveSession({ batchId, sessionId: session?.id }),
    onSaved,
  });
  return (
    <FormScreen title={title} form={form} submitLabel={session ? 'Save' : 'Add class'}>
      <TextField
        form={form}
        name="title"
        label="Topic"
        placeholder="For example, Rotational motion"
      />
      <DateTimeField form={form} name="startAt" label="Starts" />
      <NumberField form={form} name="durationMin" label="Length in minutes" />
      <SwitchField
        form={form}
        name="isRecordingEnabled"
        label="Record this class"
        hint="Students can watch it later."
      />
      {!session && <RepeatFields form={form} />}
      {Boolean(session?.seriesId) && (
        <ChoiceField form={form} name="scope" label="Apply changes to" options={SCOPE_OPTIONS} />
      )}
    </FormScreen>
  );
}

export default function SessionFormScreen({ navigation, route }) {
  const { batchId, sessionId } = route.params ?? {};
  const title = sessionId ? 'Edit class' : 'New class';
  return (
    <RecordLoader title={title} query={useSession(sessionId)}>
      {(session) => (
        <SessionForm
          title={title}
          batchId={batchId}
          session={session}
          onSaved={() => navigation.goBack()}
        />
      )}
    </RecordLoader>
  );
}
