import { z } from 'zod';
import { createTextField, idField, nameField, searchQuerySchema, titleField } from './fields.js';

export const JOIN_CODE_LENGTH = 6;
export const MAX_DESCRIPTION_LENGTH = 2000;

export const courseSchema = z.object({
  title: titleField,
  description: createTextField(MAX_DESCRIPTION_LENGTH).default(''),
});

export const newCourseSchema = courseSchema.extend({ id: idField.optional() });

export const batchChangesSchema = z.object({ name: nameField });
export const newBatchSchema = batchChangesSchema.extend({
  id: idField.optional(),
  courseId: z.guid('Choose a course.'),
});

export const batchQuerySchema = searchQuerySchema.extend({
  courseId: idField.optional(),
  status: z.enum(['active', 'archived']).optional(),
});

export const joinBatchSchema = z.object({
  joinCode: createTextField(50, 'Enter the code from your teacher.')
    .min(1, 'Enter the code from your teacher.')
    .toUpperCase(),
});

/** Includes the course, since batches of different courses often share a name. */
export function formatBatchName({ courseTitle, name }) {
  return `${courseTitle}, ${name}`;
}
