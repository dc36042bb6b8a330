import { findFileProblem, parseFileId } from '@frontbench/rules/files';
import { sql } from '../../db/index.js';
import { RequestError, ValidationError } from '../../errors.js';
import { FILE_COLUMNS } from './records.js';

/** Attaches `fileUrls` to `record` with no ownership check, for copies made by the server. */
export async function linkFiles({ db }, record, fileUrls) {
  await db.execute(sql`
    insert into file_attachments (file_id, record_type, record_id)
    select unnest(${fileUrls.map(parseFileId)}::uuid[]), ${record.type}, ${record.id}
    on conflict do nothing`);
}

/**
 * Adds `fileUrls` to the attachments of `record` (`{ type, id }`). Each file must be an upload of
 * `user` or already attached to `record`, and within `limits` (`{ maxBytes, types }`).
 */
export async function attachFiles(context, user, record, fileUrls, limits) {
  const fileIds = [...new Set(fileUrls.map(parseFileId))];
  const files = await context.db.findAll(sql`
    select ${FILE_COLUMNS} from files
    where id = any(${fileIds}) and (owner_id = ${user.id} or id in (
      select file_id from file_attachments
      where record_id = ${record.id} and record_type = ${record.type}))
    for key share`);
  if (files.length < fileIds.length) {
    throw new RequestError(400, 'file_missing', 'An attached file was not found. Upload it again.');
  }
  for (const file of files) {
    const problem = findFileProblem(file, limits);
    if (problem) throw new ValidationError(problem);
  }
  await linkFiles(context, record, fileUrls);
}

/** Like attachFiles, and detaches every other file of `record`. */
export async function replaceAttachments(context, user, record, fileUrls, limits) {
  await attachFiles(context, user, record, fileUrls, limits);
  await context.db.execute(sql`
    delete from file_attachments
    where record_id = ${record.id} and record_type = ${record.type}
      and file_id <> all(${fileUrls.map(parseFileId)})`);
}

/** Call when deleting records. The cleanup job then removes files left with no attachment. */
export async function detachFiles({ db }, recordType, recordIds) {
  await db.execute(sql`
    delete from file_attachments where record_id = any(${recordIds}) and record_type = ${recordType}`);
}
