import { hasSessionEnded } from '@frontbench/rules/attendance';
import { REMOVAL_MESSAGE } from '@frontbench/rules/classroom';
import { sql } from '../../db/index.js';
import { ConflictError, ForbiddenError, NotFoundError } from '../../errors.js';
import { assertMemberTeaches, selectVisibleBatchIds } from '../access/index.js';
import { getSession } from '../batches/sessions.js';

export function assertNotCancelled(session) {
  if (session.cancelledAt) throw new ConflictError('This class was cancelled.', 'class_cancelled');
}

export function createClassEndedError() {
  return new ConflictError('This class has ended.', 'class_ended');
}

export function createNotStartedError() {
  return new ConflictError('This class has not started yet.', 'class_not_started');
}

/** Throws unless `user` teaches the session's batch or is an admin. */
export async function getTaughtSession(context, user, sessionId) {
  const session = await getSession(context, user, sessionId);
  assertMemberTeaches(user);
  return session;
}

/** Throws unless `user` may enter the class now. */
export async function getJoinableSession({ db }, user, sessionId) {
  const session = await db.findOne(
    sql`
      select id, batch_id, status, cancelled_at, is_recording_enabled,
        exists (select from class_removals
          where session_id = sessions.id and student_id = ${user.id}) as is_removed
      from sessions
      where id = ${sessionId} and batch_id in (${selectVisibleBatchIds(user)})`,
    `getJoinableSession:${user.role}`,
  );
  if (!session) throw new NotFoundError('This class is no longer available.');
  assertNotCancelled(session);
  if (hasSessionEnded(session)) throw createClassEndedError();
  if (session.status === 'scheduled') throw createNotStartedError();
  if (session.isRemoved) {
    throw new ForbiddenError(REMOVAL_MESSAGE, 'removed_from_class');
  }
  return session;
}
