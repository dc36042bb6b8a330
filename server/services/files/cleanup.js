import { addMilliseconds, DAY_MS } from '@frontbench/rules/dates';
import { sql, withTransaction } from '../../db/index.js';
import { enqueueJob } from '../jobQueue.js';
import { getFileKey, getThumbnailKey } from './records.js';

// Long enough for an assignment draft that is started days before it is submitted.
const UNATTACHED_FILE_LIFETIME_MS = 7 * DAY_MS;

/** Queues the removal of storage `keys`, so that it happens only if the transaction commits. */
export async function scheduleObjectRemoval(context, keys) {
  if (keys.length > 0) await enqueueJob(context, 'removeStoredObjects', { keys });
}

export async function removeStoredObjects({ storage }, { keys }) {
  for (const key of keys) await storage.remove(key);
}

/** Deletes the rows of `files` that match the SQL `condition`, and their stored objects. */
export function deleteFilesWhere(context, condition) {
  return withTransaction(context, async (transaction) => {
    const fileIds = await transaction.db.findValues(
      sql`delete from files where ${condition} returning id`,
    );
    const keys = fileIds.flatMap((fileId) => [getFileKey(fileId), getThumbnailKey(fileId)]);
    await scheduleObjectRemoval(transaction, keys);
  });
}

export function deleteUnattachedFiles(context) {
  const cutoff = addMilliseconds(context.clock.now(), -UNATTACHED_FILE_LIFETIME_MS);
  // SKIP LOCKED spares a file that a concurrent attachFiles call has locked.
  return deleteFilesWhere(
    context,
    sql`id in (
      select id from files
      where created_at < ${cutoff}
        and not exists (select from file_attachments where file_id = files.id)
      for update skip locked)`,
  );
}
