import { parseFileId } from '@frontbench/rules/files';
import { sql } from '../../db/index.js';
import { linkFiles } from '../files/attachments.js';
import { deleteFilesWhere } from '../files/cleanup.js';

/** Deletes a submission's marked pages that match the SQL `condition`, and their images. */
export async function deleteMarkedPages(context, submissionId, condition) {
  const markedUrls = await context.db.findValues(sql`
    delete from marked_pages where submission_id = ${submissionId} and ${condition}
    returning marked_url`);
  await deleteFilesWhere(context, sql`id = any(${markedUrls.map(parseFileId)})`);
}

/** Reattaches the marked copies of `fileUrls` after a replacement, and deletes the others. */
export async function carryOverMarkedPages(context, submissionId, fileUrls) {
  await deleteMarkedPages(context, submissionId, sql`file_url <> all(${fileUrls})`);
  const markedUrls = await context.db.findValues(
    sql`select marked_url from marked_pages where submission_id = ${submissionId}`,
  );
  await linkFiles(context, { type: 'submission', id: submissionId }, markedUrls);
}
