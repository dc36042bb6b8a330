import { addMilliseconds, SECOND_MS } from '@frontbench/rules/dates';
import { isStaff } from '@frontbench/rules/roles';
import { sql } from '../../db/index.js';

export const HEARTBEAT_INTERVAL_MS = 5 * SECOND_MS;
const HEARTBEAT_TIMEOUT_MS = 4 * HEARTBEAT_INTERVAL_MS;

/** The Socket.IO room of a class. It is the Session's `channelName`. */
export const getClassRoom = (sessionId) => `session:${sessionId}`;

/** A condition on class_connections: open, and held by a node that is still running. */
export function isConnectedAt(now) {
  return sql`(is_open and last_seen_at > ${addMilliseconds(now, -HEARTBEAT_TIMEOUT_MS)})`;
}

/** A subquery of the number of students in a class. `sessionId` is a value or a SQL column. */
export function selectParticipantCount(sessionId, now) {
  return sql`
    select count(distinct user_id) from class_connections
    where session_id = ${sessionId} and not is_teacher and ${isConnectedAt(now)}`;
}

export async function openConnection({ db, clock }, { connectionId, sessionId, user }) {
  await db.execute(
    sql`
      insert into class_connections
        (id, session_id, user_id, token_id, is_teacher, joined_at, last_seen_at)
      values (${connectionId}, ${sessionId}, ${user.id}, ${user.tokenId}, ${isStaff(user)},
        ${clock.now()}, ${clock.now()})`,
    'openConnection',
  );
}

export async function closeConnection({ db, clock }, connectionId) {
  await db.execute(
    sql`
      update class_connections set is_open = false, last_seen_at = ${clock.now()}
      where id = ${connectionId} and is_open`,
    'closeConnection',
  );
}

export function isDeviceConnected({ db, clock }, sessionId, user) {
  return db.hasRows(
    sql`
      select from class_connections
      where session_id = ${sessionId} and user_id = ${user.id} and token_id = ${user.tokenId}
        and ${isConnectedAt(clock.now())}`,
    'isDeviceConnected',
  );
}

/** Returns those of `connectionIds` whose class is live and whose user may still be in it. */
export function filterAdmittedConnections({ db }, connectionIds) {
  return db.findValues(sql`
    select class_connections.id
    from class_connections join sessions on sessions.id = session_id
    where class_connections.id = any(${connectionIds}) and is_open and status = 'live'
      and (is_teacher or exists (
        select from batch_students where batch_id = sessions.batch_id and student_id = user_id))
      and not exists (
        select from class_removals where session_id = sessions.id and student_id = user_id)`);
}

export async function renewConnections({ db, clock }, connectionIds) {
  // SKIP LOCKED avoids a deadlock with a transaction that is ending the class.
  await db.execute(sql`
    update class_connections set last_seen_at = ${clock.now()}
    where id in (
      select id from class_connections where id = any(${connectionIds}) and is_open
      for update skip locked)`);
}
