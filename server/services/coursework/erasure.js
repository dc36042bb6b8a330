import { sql } from '../../db/index.js';
import { deleteFilesWhere } from '../files/cleanup.js';

/**
 * Deletes the files of a user's submissions, doubts and replies, including the marked copies that
 * teachers own. Call it before deleting the user, which cascades to those records.
 */
export function deleteCourseworkFiles(context, userId) {
  return deleteFilesWhere(
    context,
    sql`id in (
      select file_id from file_attachments where record_id in (
        select id from submissions where student_id = ${userId}
        union all
        select id from doubts where student_id = ${userId})
      union all
      select file_id from doubt_replies
      join file_attachments on record_id = doubt_id and image_url = '/files/' || file_id
      where author_id = ${userId})`,
  );
}
