import { findPage, sql } from '../../db/index.js';
import { NotFoundError } from '../../errors.js';
import { assertBatchMember, selectVisibleBatchIds } from '../access/index.js';

/** Selects Session records, with the playback progress of `viewerId`. Append a WHERE clause. */
export function selectSessions(viewerId) {
  return sql`
    select sessions.id, sessions.batch_id, series_id, sessions.title, start_at, duration_min,
      status, is_recording_enabled, recording_url, recording_seconds, started_at, ended_at,
      cancelled_at, revision, 'session:' || sessions.id as channel_name,
      batches.name as batch_name, courses.title as course_title,
      (select watched_seconds from playback_positions
        where user_id = ${viewerId} and session_id = sessions.id) as watched_seconds
    from sessions
    join batches on batches.id = sessions.batch_id
    join courses on courses.id = batches.course_id`;
}

/** True for a session that is live, or scheduled to end after `now`. */
export function isUpcomingAt(now) {
  return sql`(status = 'live'
    or (status = 'scheduled' and start_at + duration_min * interval '1 minute' > ${now}))`;
}

/** Throws NotFoundError unless `user` is a member of the session's batch. */
export async function getSession({ db }, user, sessionId) {
  const session = await db.findOne(sql`
    ${selectSessions(user.id)}
    where sessions.id = ${sessionId} and sessions.batch_id in (${selectVisibleBatchIds(user)})`);
  if (!session) throw new NotFoundError('This class is no longer available.');
  return session;
}

export async function listSessions(context, user, batchId, { period, ...page }) {
  await assertBatchMember(context, user, batchId);
  const isUpcoming = isUpcomingAt(context.clock.now());
  const periodFilters = { all: sql`true`, upcoming: isUpcoming, past: sql`not ${isUpcoming}` };
  return findPage(
    context.db,
    sql`${selectSessions(user.id)} where batch_id = ${batchId} and ${periodFilters[period]}`,
    { ...page, orderBy: ['start_at', 'id'], descending: period === 'past' },
  );
}
