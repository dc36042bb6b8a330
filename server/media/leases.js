import { sql } from '../db/index.js';

// Leases use the database's clock, because it is the only one that all nodes share.
const LEASE_EXPIRY = sql`now() + interval '10 seconds'`;

/** Returns the id of the node that forwards the class, which is `nodeId` if no other does. */
export async function acquireLease({ db }, sessionId, nodeId) {
  const currentLease = await db.findOne(
    sql`select node_id from media_leases where session_id = ${sessionId} and expires_at > now()`,
    'findMediaLease',
  );
  if (currentLease) return currentLease.nodeId;

  const isAcquired = await db.hasRows(sql`
    insert into media_leases values (${sessionId}, ${nodeId}, ${LEASE_EXPIRY})
    on conflict (session_id) do update set node_id = ${nodeId}, expires_at = ${LEASE_EXPIRY}
    where media_leases.expires_at <= now()`);
  return isAcquired ? nodeId : acquireLease({ db }, sessionId, nodeId);
}

/** Returns false if the lease has passed to another node. */
export function renewLease({ db }, sessionId, nodeId) {
  return db.hasRows(sql`
    update media_leases set expires_at = ${LEASE_EXPIRY}
    where session_id = ${sessionId} and node_id = ${nodeId}`);
}

export function releaseLeases({ db }, nodeId) {
  return db.execute(sql`delete from media_leases where node_id = ${nodeId}`);
}
