import { z } from 'zod';
import { isStaff } from './roles.js';

export const MEGABYTE = 1024 * 1024;
export const MAX_FILE_BYTES = 10 * MEGABYTE;
export const MAX_STAFF_FILE_BYTES = 50 * MEGABYTE;
export const MAX_PHOTO_EDGE = 1600;
export const MAX_STAFF_IMAGE_EDGE = 4096;

export const PDF_TYPE = 'application/pdf';
export const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
export const UPLOAD_TYPES = [...IMAGE_TYPES, PDF_TYPE];

const FILE_URL_PREFIX = '/files/';

export const fileUrlField = z
  .string('Attach a file.')
  .regex(/^\/files\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'Upload the file first.');

export function buildFileUrl(fileId) {
  return FILE_URL_PREFIX + fileId;
}

export function parseFileId(fileUrl) {
  return fileUrl.slice(FILE_URL_PREFIX.length);
}

export function getUploadLimits(user) {
  return isStaff(user)
    ? { maxBytes: MAX_STAFF_FILE_BYTES, maxImageEdge: MAX_STAFF_IMAGE_EDGE }
    : { maxBytes: MAX_FILE_BYTES, maxImageEdge: MAX_PHOTO_EDGE };
}

function describeTypes(types) {
  if (!types.includes(PDF_TYPE)) return 'a JPEG, PNG or WebP image';
  return types.length === 1 ? 'a PDF' : 'a PDF or a JPEG, PNG or WebP image';
}

export function describeOversizedFile(name, maxBytes) {
  return `“${name}” is too large. Each file can be up to ${maxBytes / MEGABYTE} MB.`;
}

/** Returns the user-facing reason why `file` is refused, or null if it is accepted. */
export function findFileProblem(file, { maxBytes = MAX_FILE_BYTES, types = UPLOAD_TYPES } = {}) {
  if (file.size === 0) return `“${file.name}” is empty.`;
  if (file.size > maxBytes) return describeOversizedFile(file.name, maxBytes);
  if (!types.includes(file.contentType)) return `“${file.name}” is not ${describeTypes(types)}.`;
  return null;
}
