import { ANNOUNCEMENT_KIND_LABELS, announcementSchema } from '@frontbench/rules/announcements';
import { useAnnouncement, useSaveAnnouncement } from '../../api/announcements';
import AppText from '../../components/AppText';
import ChoiceField from '../../components/forms/ChoiceField';
import FormScreen from '../../components/forms/FormScreen';
import RecordLoader from '../../components/forms/RecordLoader';
import TextField from '../../components/forms/TextField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';

const KIND_OPTIONS = Object.entries(ANNOUNCEMENT_KIND_LABELS).map(([value, label]) => ({
  value,
  label,
}));

function describeAudience(announcement, batchId) {
  if (announcement) return 'Saving an edit does not alert anyone again.';
  return batchId
    ? 'The students of this batch and their parents will be told.'
    : 'Everyone at the institute will be told.';
}

function AnnouncementForm({ title, batchId, announcement, onSaved }) {
  const form = useSchemaForm({
    schema: announcementSchema,
    defaultValues: announcement ?? { title: '', body: '', kind: 'general' },
    mutation: useSaveAnnouncement({ batchId, announcementId: announcement?.id }),
    onSaved,
  });
  return (
    <FormScreen title={title} form={form} submitLabel={announcement ? 'Save' : 'Send'}>
      <ChoiceField form={form} name="kind" label="Kind" options={KIND_OPTIONS} />
      <TextField form={form} name="title" label="Title" />
      <TextField form={form} name="body" label="Message" multiline />
      <AppText variant="caption">{describeAudience(announcement, batchId)}</AppText>
    </FormScreen>
  );
}

export default function AnnouncementFormScreen({ navigation, route }) {
  const { batchId, announcementId } = route.params ?? {};
  const title = announcementId ? 'Edit announcement' : 'New announcement';
  return (
    <RecordLoader title={title} query={useAnnouncement(announcementId)}>
      {(announcement) => (
        <AnnouncementForm
          title={title}
          batchId={batchId}
          announcement={announcement}
          onSaved={() => navigation.goBack()}
        />
      )}
    </RecordLoader>
  );
}
