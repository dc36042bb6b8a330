import { canMarkAsHeld } from '@frontbench/rules/attendance';
import { sql } from '../../db/index.js';
import { ConflictError } from '../../errors.js';
import { assertNotCancelled, createNotStartedError } from './admission.js';

export function assertCanMarkAsHeld(session, now) {
  assertNotCancelled(session);
  if (session.status === 'live') throw new ConflictError('End the class first.', 'class_live');
  if (!canMarkAsHeld(session, now)) throw createNotStartedError();
}

/** Locks the session's row for the current transaction, and returns it. */
export function lockSession({ db }, sessionId) {
  return db.findOne(sql`select * from sessions where id = ${sessionId} for no key update`);
}

/** Ends a scheduled session that was taught in a room or elsewhere. Call it in a transaction. */
export async function markSessionHeld(transaction, sessionId) {
  assertCanMarkAsHeld(await lockSession(transaction, sessionId), transaction.clock.now());
  await transaction.db.execute(sql`
    update sessions set status = 'ended', started_at = start_at,
      ended_at = start_at + duration_min * interval '1 minute'
    where id = ${sessionId} and status = 'scheduled'`);
}
