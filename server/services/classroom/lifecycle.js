import { hasSessionEnded } from '@frontbench/rules/attendance';
import { TEACHER_ABSENCE_TIMEOUT_MS } from '@frontbench/rules/classroom';
import { addMilliseconds } from '@frontbench/rules/dates';
import { canStartSession, EARLY_START_MIN } from '@frontbench/rules/sessions';
import { runAfterCommit, sql, withTransaction } from '../../db/index.js';
import { ConflictError } from '../../errors.js';
import { takeLiveAttendance } from '../attendance/liveAttendance.js';
import { getSession } from '../batches/sessions.js';
import { emitToRooms } from '../broadcast.js';
import { scheduleRecordingJoin } from '../recordings/chunks.js';
import {
  assertNotCancelled,
  createClassEndedError,
  createNotStartedError,
  getTaughtSession,
} from './admission.js';
import { announceSessionStatus } from './alerts.js';
import { getClassRoom, isConnectedAt } from './connections.js';
import { lockSession } from './heldSessions.js';

export async function startSession(context, user, sessionId) {
  await getTaughtSession(context, user, sessionId);
  await withTransaction(context, async (transaction) => {
    const session = await lockSession(transaction, sessionId);
    if (session.status === 'live') return;
    assertNotCancelled(session);
    if (hasSessionEnded(session)) throw createClassEndedError();
    const now = context.clock.now();
    if (!canStartSession(session, now)) {
      const message = `You can start this class ${EARLY_START_MIN} minutes before its time.`;
      throw new ConflictError(message, 'too_early');
    }
    await transaction.db.execute(
      sql`update sessions set status = 'live', started_at = ${now} where id = ${sessionId}`,
    );
    await announceSessionStatus(transaction, sessionId);
  });
  return getSession(context, user, sessionId);
}

/** Chat, hands, polls and connections are not kept after a class. */
async function deleteClassState({ db }, sessionId) {
  await db.execute(sql`
    with connections as (delete from class_connections where session_id = ${sessionId}),
      removals as (delete from class_removals where session_id = ${sessionId}),
      hands as (delete from hand_raises where session_id = ${sessionId}),
      messages as (delete from class_messages where session_id = ${sessionId})
    delete from polls where session_id = ${sessionId}`);
}

/** Does nothing unless the session is live, so a repeated or concurrent call is harmless. */
function closeLiveSession(context, sessionId, endedAt) {
  return withTransaction(context, async (transaction) => {
    const session = await transaction.db.findOne(sql`
      update sessions set status = 'ended', ended_at = ${endedAt}
      where id = ${sessionId} and status = 'live'
      returning id, batch_id, coalesce(started_at, start_at) as started_at, ended_at`);
    if (!session) return;

    const now = context.clock.now();
    await transaction.db.execute(sql`
      update class_connections set last_seen_at = ${now}
      where session_id = ${sessionId} and ${isConnectedAt(now)}`);
    await takeLiveAttendance(transaction, session);
    await deleteClassState(transaction, sessionId);
    await scheduleRecordingJoin(transaction, sessionId);
    const closure = { sessionId, reason: 'ended' };
    emitToRooms(transaction, [getClassRoom(sessionId)], 'class:closed', closure);
    runAfterCommit(transaction, () => context.media.enforceAccess(sessionId));
  });
}

export async function endSession(context, user, sessionId) {
  const session = await getTaughtSession(context, user, sessionId);
  if (session.status === 'scheduled') throw createNotStartedError();
  await closeLiveSession(context, sessionId, context.clock.now());
  return getSession(context, user, sessionId);
}

/** The session's end is when its teacher was last seen, so the wait does not affect attendance. */
export async function endAbandonedSessions(context) {
  const cutoff = addMilliseconds(context.clock.now(), -TEACHER_ABSENCE_TIMEOUT_MS);
  const sessions = await context.db.findAll(sql`
    select sessions.id, teacher.last_seen_at
    from sessions, lateral (
      select greatest(started_at, max(last_seen_at)) as last_seen_at
      from class_connections where session_id = sessions.id and is_teacher
    ) as teacher
    where status = 'live' and teacher.last_seen_at <= ${cutoff}`);
  for (const { id, lastSeenAt } of sessions) await closeLiveSession(context, id, lastSeenAt);
}
