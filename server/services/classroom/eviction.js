import { runAfterCommit, sql, withTransaction } from '../../db/index.js';
import { NotFoundError } from '../../errors.js';
import { emitToUsers, getUserRoom } from '../broadcast.js';
import { getClassRoom } from './connections.js';

async function evictFromClass(context, sessionId, userId) {
  await context.db.execute(sql`
    update class_connections set is_open = false
    where session_id = ${sessionId} and user_id = ${userId} and is_open`);
  emitToUsers(context, [userId], 'class:closed', { sessionId, reason: 'removed' });
  runAfterCommit(context, () => {
    context.io.in(getUserRoom(userId)).socketsLeave(getClassRoom(sessionId));
    context.media.enforceAccess(sessionId);
  });
}

/** Call when a student or a teacher is taken out of a batch. */
export async function evictFromBatchClasses(context, batchId, userId) {
  const sessionIds = await context.db.findValues(
    sql`select id from sessions where batch_id = ${batchId} and status = 'live'`,
  );
  for (const sessionId of sessionIds) await evictFromClass(context, sessionId, userId);
}

/** Bars a student from the rest of one session. They stay in the batch. */
export function removeFromClass(context, sessionId, studentId) {
  return withTransaction(context, async (transaction) => {
    const isEnrolled = await transaction.db.hasRows(sql`
      select from sessions join batch_students using (batch_id)
      where id = ${sessionId} and student_id = ${studentId}`);
    if (!isEnrolled) throw new NotFoundError('This student is not in the class.');
    await transaction.db.execute(sql`
      insert into class_removals (session_id, student_id) values (${sessionId}, ${studentId})
      on conflict do nothing`);
    await evictFromClass(transaction, sessionId, studentId);
  });
}
