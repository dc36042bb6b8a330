import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';
import { findFileProblem, getUploadLimits, PDF_TYPE } from '@frontbench/rules/files';
import { fileTypeFromFile } from 'file-type';
import { sql } from '../../db/index.js';
import { ValidationError } from '../../errors.js';
import { normalizeImage } from './images.js';
import { FILE_COLUMNS, getFileKey, getThumbnailKey } from './records.js';

/** Validates and stores `upload`, a local file described by `{ path, name, size }`. */
export async function storeUpload({ db, clock, storage }, user, upload) {
  const { maxBytes, maxImageEdge } = getUploadLimits(user);
  const contentType = (await fileTypeFromFile(upload.path))?.mime;
  const problem = findFileProblem({ ...upload, contentType }, { maxBytes });
  if (problem) throw new ValidationError(problem, 'file');
  const image = contentType === PDF_TYPE ? null : await normalizeImage(upload, maxImageEdge);

  // The row is inserted first, so that the cleanup job finds the objects of an interrupted write.
  const fileId = randomUUID();
  const file = await db.findOne(sql`
    insert into files
      (id, owner_id, name, content_type, size, width, height, thumbnail_size, created_at)
    values (
      ${fileId}, ${user.id}, ${upload.name}, ${contentType}, ${image?.data.length ?? upload.size},
      ${image?.width}, ${image?.height}, ${image?.thumbnail.length}, ${clock.now()})
    returning ${FILE_COLUMNS}`);

  if (image) {
    await storage.write(getFileKey(fileId), Readable.from(image.data));
    await storage.write(getThumbnailKey(fileId), Readable.from(image.thumbnail));
  } else {
    await storage.write(getFileKey(fileId), createReadStream(upload.path));
  }
  return file;
}
