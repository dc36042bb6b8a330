import { ANNOUNCEMENT_KIND_LABELS, announcementSchema } from '@frontbench/rules/announcements';
import { useState } from 'react';
import { v4 as generateId } from 'uuid';
import { editAnnouncement, postAnnouncement } from '../../api/announcements';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { SelectField } from '../../components/forms/SelectField';
import { TextField } from '../../components/forms/TextField';

function buildCreateProps(id) {
  return {
    title: 'Announce to everyone',
    description:
      'Every student, parent and teacher is notified in the app, and by e-mail if they have it on.',
    defaultValues: { title: '', body: '', kind: 'general' },
    save: (values) => postAnnouncement({ ...values, id }),
    submitLabel: 'Send to everyone',
    successMessage: 'Announcement sent',
  };
}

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
  const [newId] = useState(generateId);
  const dialogProps = announcement ? buildEditProps(announcement) : buildCreateProps(newId);
  return (
    <FormDialog {...dialogProps} schema={announcementSchema} onClose={onClose}>
      <TextField name="title" label="Title" />
      <SelectField name="kind" label="Kind" options={ANNOUNCEMENT_KIND_LABELS} />
      <TextField name="body" label="Message" rows={6} />
    </FormDialog>
  );
}
