import { sql } from '../../db/index.js';
import { ConflictError } from '../../errors.js';
import { getBatch } from '../batches/batches.js';

/** An archived batch stays readable, and gets no new students, reminders or invoices. */
export async function archiveBatch(context, admin, batchId) {
  await context.db.execute(sql`
    update batches set archived_at = ${context.clock.now()}
    where id = ${batchId} and archived_at is null
      and not exists (select from sessions where batch_id = ${batchId} and status = 'live')`);
  const batch = await getBatch(context, admin, batchId);
  if (!batch.isArchived)
    throw new ConflictError('A class is live. Archive the batch when it ends.');
  return batch;
}

export async function restoreBatch(context, admin, batchId) {
  await context.db.execute(sql`update batches set archived_at = null where id = ${batchId}`);
  return getBatch(context, admin, batchId);
}
