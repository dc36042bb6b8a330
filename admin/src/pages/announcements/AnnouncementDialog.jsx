import { ANNOUNCEMENT_KIND_LABELS, announcementSchema } from '@frontbench/rules/announcements';
import { editAnnouncement, postAnnouncement } from '../../api/announcements';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { SelectField } from '../../components/forms/SelectField';
import { TextField } from '../../components/forms/TextField';

const CREATE_PROPS = {
  title: 'Announce to everyone',
  description:
    'Every student, parent and teacher is notified in the app, and by e-mail if they have it on.',
  defaultValues: { title: '', body: '', kind: 'general' },
  save: postAnnouncement,
  submitLabel: 'Send to everyone',
  successMessage: 'Announcement sent',
};

function buildEditProps(announcement) {
  return {
    title: 'Edit announcement',
    description: 'Nobody is notified again.',
    defaultValues: announcement,
    save: (values) => editAnnouncement(announcement.id, values),
    successMessage: 'Announcement saved',
  };
}

export function AnnouncementDialog({ announcement, onClose }) {
  const dialogProps = announcement ? buildEditProps(announcement) : CREATE_PROPS;
  return (
    <FormDialog {...dialogProps} schema={announcementSchema} onClose={onClose}>
      <TextField name="title" label="Title" />
      <SelectField name="kind" label="Kind" options={ANNOUNCEMENT_KIND_LABELS} />
      <TextField name="body" label="Message" rows={6} />
    </FormDialog>
  );
}
