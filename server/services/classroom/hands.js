import { MAX_SPEAKERS } from '@frontbench/rules/media';
import { sql, withTransaction } from '../../db/index.js';
import { ConflictError, NotFoundError } from '../../errors.js';
import { isConnectedAt } from './connections.js';
import { lockSession } from './heldSessions.js';

function isStudentConnected(now) {
  return sql`exists (
    select from class_connections
    where session_id = hand_raises.session_id and user_id = hand_raises.student_id
      and ${isConnectedAt(now)})`;
}

function isActiveHandOf(sessionId, studentId) {
  return sql`session_id = ${sessionId} and student_id = ${studentId} and state <> 'dismissed'`;
}

/** The queue, oldest first. It omits a student who is disconnected. */
export function listHands({ db, clock }, sessionId) {
  return db.findAll(sql`
    select hand_raises.id, session_id, student_id, users.name as student_name, raised_at, state
    from hand_raises join users on users.id = student_id
    where session_id = ${sessionId} and state <> 'dismissed' and ${isStudentConnected(clock.now())}
    order by raised_at, hand_raises.id`);
}

export async function raiseHand({ db, clock }, sessionId, studentId) {
  await db.execute(sql`
    insert into hand_raises (session_id, student_id, raised_at)
    values (${sessionId}, ${studentId}, ${clock.now()})
    on conflict do nothing`);
}

export async function lowerHand({ db, media }, sessionId, studentId) {
  const [state] = await db.findValues(
    sql`delete from hand_raises where ${isActiveHandOf(sessionId, studentId)} returning state`,
  );
  if (state === 'allowed') media.enforceAccess(sessionId);
}

/** Lowers the hand unless another device of the student is in the class. */
export async function lowerHandIfAbsent({ db, clock }, sessionId, studentId) {
  await db.execute(
    sql`
      delete from hand_raises
      where ${isActiveHandOf(sessionId, studentId)} and not ${isStudentConnected(clock.now())}`,
    'lowerHandIfAbsent',
  );
}

async function setHandState({ db }, sessionId, studentId, state) {
  await db.execute(
    sql`update hand_raises set state = ${state} where ${isActiveHandOf(sessionId, studentId)}`,
  );
}

/** A dropped student keeps their position, but their microphone does not reopen by itself. */
export async function muteAbsentSpeakers({ db, clock }, sessionId) {
  await db.execute(sql`
    update hand_raises set state = 'raised'
    where session_id = ${sessionId} and state = 'allowed' and not ${isStudentConnected(clock.now())}`);
}

export function allowHand(context, sessionId, studentId) {
  return withTransaction(context, async (transaction) => {
    // The lock serializes the speaker count between teachers.
    await lockSession(transaction, sessionId);
    const hands = await listHands(transaction, sessionId);
    const otherHands = hands.filter((hand) => hand.studentId !== studentId);
    if (otherHands.length === hands.length) throw new NotFoundError('This hand is no longer up.');
    if (otherHands.filter(({ state }) => state === 'allowed').length >= MAX_SPEAKERS) {
      throw new ConflictError(`${MAX_SPEAKERS} students can speak at once. Mute one first.`);
    }
    await setHandState(transaction, sessionId, studentId, 'allowed');
  });
}

/** The student keeps their position in the queue. */
export async function muteHand(context, sessionId, studentId) {
  await setHandState(context, sessionId, studentId, 'raised');
  context.media.enforceAccess(sessionId);
}

export async function dismissHand(context, sessionId, studentId) {
  await setHandState(context, sessionId, studentId, 'dismissed');
  context.media.enforceAccess(sessionId);
}
