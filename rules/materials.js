import { z } from 'zod';
import {
  createRequiredTextField,
  createTextField,
  idField,
  MAX_NAME_LENGTH,
  searchQuerySchema,
  titleField,
} from './fields.js';
import { fileUrlField, IMAGE_TYPES, MAX_STAFF_FILE_BYTES, PDF_TYPE } from './files.js';

export const MAX_NOTE_LENGTH = 20_000;
export const MAX_NOTE_PICTURES = 20;
export const MAX_SAVED_MATERIALS = 1000;

export const chapterField = createTextField(MAX_NAME_LENGTH);
const bodyField = createRequiredTextField(MAX_NOTE_LENGTH, 'Write the note.');
const pictureUrlsField = z
  .array(fileUrlField)
  .max(MAX_NOTE_PICTURES, `A note can have up to ${MAX_NOTE_PICTURES} pictures.`);

const commonFields = {
  // A client-generated id makes a repeated request return the first one's material.
  id: idField.optional(),
  title: titleField,
  chapter: chapterField.default(''),
};

export const newMaterialSchema = z.discriminatedUnion(
  'type',
  [
    z.object({ ...commonFields, type: z.enum(['pdf', 'image']), fileUrl: fileUrlField }),
    z.object({
      ...commonFields,
      type: z.literal('note'),
      body: bodyField,
      pictureUrls: pictureUrlsField.default([]),
    }),
  ],
  'Choose a PDF, an image or a note.',
);

export const materialChangesSchema = z
  .object({
    title: titleField,
    chapter: chapterField,
    fileUrl: fileUrlField,
    body: bodyField,
    pictureUrls: pictureUrlsField,
  })
  .partial();

export const materialQuerySchema = searchQuerySchema.extend({
  type: z.enum(['pdf', 'image', 'note']).optional(),
  filter: z.enum(['all', 'unread']).default('all'),
});

export const materialViewSchema = z.object({ revision: z.int32().min(1) });
export const materialIdsSchema = z.object({ ids: z.array(idField).max(MAX_SAVED_MATERIALS) });

/** The limits on each file of a material of `type`. */
export function getMaterialFileLimits(type) {
  return { maxBytes: MAX_STAFF_FILE_BYTES, types: type === 'pdf' ? [PDF_TYPE] : IMAGE_TYPES };
}

export function listMaterialFileUrls({ fileUrl, pictureUrls = [] }) {
  return [...new Set([fileUrl, ...pictureUrls].filter(Boolean))];
}
