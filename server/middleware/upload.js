import { rm } from 'node:fs/promises';
import { finished } from 'node:stream';
import { describeOversizedFile } from '@frontbench/rules/files';
import multer from 'multer';
import { RequestError, ValidationError } from '../errors.js';

const MAX_FILE_NAME_LENGTH = 200;
const temporaryStorage = multer.diskStorage({});

function normalizeFileName(name) {
  const characters = [...name.replace(/\p{Cc}/gu, '').trim()];
  return characters.slice(-MAX_FILE_NAME_LENGTH).join('') || 'file';
}

/**
 * Streams the multipart field `file` to a temporary file and returns `{ path, name, size }`.
 * The temporary file is removed when the response closes. Text fields land in `request.body`.
 */
export async function receiveUpload(request, response, maxBytes) {
  let name;
  const parseMultipart = multer({
    storage: temporaryStorage,
    defParamCharset: 'utf8',
    limits: { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 10_000 },
    fileFilter(_request, file, callback) {
      // React Native percent-encodes the multipart file name, so the app sends a `name` field.
      const sentName = request.body.name;
      name = normalizeFileName(typeof sentName === 'string' ? sentName : file.originalname);
      callback(null, true);
    },
  }).single('file');

  const error = await new Promise((resolve) => parseMultipart(request, response, resolve));
  if (error?.code === 'LIMIT_FILE_SIZE') {
    throw new RequestError(413, 'file_too_large', describeOversizedFile(name, maxBytes));
  }
  // An error from a system call, such as a full disk, is not the client's fault.
  if (error?.syscall) throw error;
  if (error || !request.file) {
    throw new ValidationError('Send one file, as multipart form data in the field “file”.', 'file');
  }

  const { path, size } = request.file;
  // Unlike a 'close' listener, this also runs if the client has already left.
  finished(response, () => rm(path, { force: true }));
  return { path, name, size };
}
