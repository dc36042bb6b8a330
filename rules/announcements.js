import { z } from 'zod';
import { createRequiredTextField, idField, pageQuerySchema, titleField } from './fields.js';

export const MAX_ANNOUNCEMENT_LENGTH = 5000;

export const ANNOUNCEMENT_KIND_LABELS = {
  general: 'General',
  exam: 'Exam',
  special_class: 'Special class',
  event: 'Event',
};

export const announcementSchema = z.object({
  title: titleField,
  body: createRequiredTextField(MAX_ANNOUNCEMENT_LENGTH, 'Write the announcement.'),
  kind: z.enum(Object.keys(ANNOUNCEMENT_KIND_LABELS), 'Choose a kind.').default('general'),
});

/** Without `batchId`, the announcement is for everyone. */
export const newAnnouncementSchema = announcementSchema.extend({
  id: idField.optional(),
  batchId: idField.nullish(),
});

export const announcementQuerySchema = pageQuerySchema.extend({ batchId: idField.optional() });
