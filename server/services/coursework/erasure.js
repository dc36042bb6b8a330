import { sql } from '../../db/index.js';
import { deleteFilesWhere } from '../files/cleanup.js';
import { deleteMaterialsWhere } from '../materials/writing.js';

/**
 * Deletes the files of a user's submissions, doubts and replies, including the marked copies that
 * teachers own and the notes that their doubts were published as. Call it before deleting the
 * user, which cascades to the remaining records.
 */
export async function deleteCourseworkFiles(context, userId) {
  const doubtIds = sql`select id from doubts where student_id = ${userId}`;
  await deleteMaterialsWhere(context, sql`source_doubt_id in (${doubtIds})`);
  await deleteFilesWhere(
    context,
    sql`id in (
      select file_id from file_attachments where record_id in (
        select id from submissions where student_id = ${userId}
        union all
        ${doubtIds})
      union all
      select file_id from doubt_replies
      join file_attachments on record_id = doubt_id and image_url = '/files/' || file_id
      where author_id = ${userId} and not exists (
        select from file_attachments as published
        where published.file_id = file_attachments.file_id and published.record_type = 'material'))`,
  );
}
