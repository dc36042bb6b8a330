import { addMilliseconds, MINUTE_MS } from '@frontbench/rules/dates';
import { MAX_SESSION_MIN } from '@frontbench/rules/sessions';
import { sql } from '../../db/index.js';
import { selectFollowedBatchIds } from '../access/index.js';
import { selectParticipantCount } from '../classroom/connections.js';
import { isUpcomingAt, selectSessions } from './sessions.js';

/** A condition on `batch_id`: `user` follows the batch, and it is not archived. */
export function isActiveBatchOf(user) {
  // An admin follows every batch, so the planner should search by time instead of by batch.
  if (user.role === 'admin') {
    return sql`batch_id not in (select id from batches where archived_at is not null)`;
  }
  return sql`batch_id = any(array(
    select id from batches where archived_at is null and id in (${selectFollowedBatchIds(user)})))`;
}

export function listLiveSessions({ db, clock }, user, limit) {
  return db.findAll(sql`
    select *, (${selectParticipantCount(sql`session.id`, clock.now())}) as participant_count
    from (${selectSessions(user.id)}) as session
    where status = 'live' and ${isActiveBatchOf(user)}
    order by start_at limit ${limit}`);
}

/** The next scheduled sessions of `user` (`{ id, role }`), starting before `until` if it is given. */
export function listUpcomingSessions({ db, clock }, user, { limit, until = 'infinity' }) {
  const now = clock.now();
  // The lower bound lets the index skip every session that must have ended.
  const earliestStart = addMilliseconds(now, -MAX_SESSION_MIN * MINUTE_MS);
  return db.findAll(sql`
    ${selectSessions(user.id)}
    where status = 'scheduled' and cancelled_at is null and ${isUpcomingAt(now)}
      and start_at between ${earliestStart} and ${until}
      and ${isActiveBatchOf(user)}
    order by start_at limit ${limit}`);
}
