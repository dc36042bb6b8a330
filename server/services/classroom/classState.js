import { sql } from '../../db/index.js';
import { isConnectedAt, selectParticipantCount } from './connections.js';
import { findVisiblePoll } from './polls.js';

/** What everyone in a live class sees, or null once the session is no longer live. */
export async function findClassState(context, sessionId) {
  const now = context.clock.now();
  const [state, poll] = await Promise.all([
    context.db.findOne(sql`
      select id as session_id, chat_mode,
        (${selectParticipantCount(sessionId, now)}) as participant_count,
        exists (
          select from class_connections
          where session_id = ${sessionId} and is_teacher and ${isConnectedAt(now)}
        ) as is_teacher_present
      from sessions where id = ${sessionId} and status = 'live'`),
    findVisiblePoll(context, sessionId),
  ]);
  return state ? { ...state, poll } : null;
}
