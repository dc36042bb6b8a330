import { sql } from '../../db/index.js';
import { enqueueJob } from '../jobQueue.js';

export const ACTIVE_SESSION_STATUSES = ['open', 'processing'];

export function findSession({ db }, sessionId) {
  return db.findOne(sql`select * from payment_sessions where id = ${sessionId}`);
}

/** An invoice has at most one active session. */
export function findActiveSession({ db }, invoiceId) {
  return db.findOne(sql`
    select * from payment_sessions
    where invoice_id = ${invoiceId} and status = any(${ACTIVE_SESSION_STATUSES})`);
}

/**
 * Closes the locked invoice's active session. A job cancels it at the gateway, so that the office
 * can keep working while the gateway is unreachable.
 */
export async function closeActiveSession(context, invoiceId) {
  const closedCount = await context.db.execute(sql`
    update payment_sessions set status = 'cancelled', next_check_at = ${context.clock.now()}
    where invoice_id = ${invoiceId} and status = any(${ACTIVE_SESSION_STATUSES})`);
  if (closedCount > 0) await enqueueJob(context, 'reconcilePayments', {});
}
