import { z } from 'zod';
import { createTextField, idField, searchQuerySchema } from './fields.js';
import { fileUrlField } from './files.js';
import { STAFF_ROLES } from './roles.js';

export const CHAT_ROLES = ['parent', ...STAFF_ROLES];
export const MAX_CHAT_MESSAGE_LENGTH = 2000;

/** A parent names the teacher, and a teacher names the parent. */
export const newChatSchema = z.object({
  studentId: idField,
  teacherId: idField.optional(),
  parentId: idField.optional(),
});

/** `clientId` is an idempotency key: a retry that repeats it stores no second message. */
export const newChatMessageSchema = z
  .object({
    clientId: idField.optional(),
    text: createTextField(MAX_CHAT_MESSAGE_LENGTH).nullish(),
    imageUrl: fileUrlField.nullish(),
  })
  .refine(({ text, imageUrl }) => text || imageUrl, {
    path: ['text'],
    message: 'Write a message or attach a photo.',
  });

export const chatContactQuerySchema = searchQuerySchema.extend({ studentId: idField.optional() });

export const readMarkSchema = z.object({ messageId: idField });
