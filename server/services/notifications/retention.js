import { addMilliseconds, DAY_MS } from '@frontbench/rules/dates';
import { sql } from '../../db/index.js';

// A row is also what stops its event from alerting twice, so it must outlive every job's retries.
const NOTIFICATION_RETENTION_MS = 180 * DAY_MS;

export async function deleteOldNotifications({ db, clock }) {
  const cutoffTime = addMilliseconds(clock.now(), -NOTIFICATION_RETENTION_MS);
  await db.execute(sql`delete from notifications where created_at < ${cutoffTime}`);
}

/** Deletes the notifications of one event, which also cancels their pending e-mails. */
export async function deleteEventNotifications({ db }, { eventKey }) {
  await db.execute(sql`delete from notifications where event_key = ${eventKey}`);
}
