import { MIN_PEER_ATTEMPTS } from '@frontbench/rules/groups';
import { isStaff } from '@frontbench/rules/roles';
import { findPage, sql } from '../../db/index.js';
import { NotFoundError } from '../../errors.js';
import { selectGroupAttempts, selectGroupFigures } from './comparison.js';
import { getGroup } from './groups.js';
import { markResultsSeen } from './performance.js';
import { RANK_ORDER, RANKED_ROW_COLUMNS } from './reports.js';

/** The group's tests that have a leaderboard. A student sees an open one only after submitting. */
function selectGroupTests({ clock }, user, group) {
  const now = clock.now();
  const hasSubmitted = sql`exists (
    select from attempts
    where student_id = ${user.id} and test_id = tests.id and submitted_at is not null)`;
  return sql`
    select id, title, closes_at, max_score, closes_at > ${now} as is_provisional, average, top
    from tests left join lateral (${selectGroupFigures(group.id)}) as figures on true
    where batch_id = ${group.batchId} and published_at is not null and opens_at <= ${now}
      and (closes_at <= ${now} or ${isStaff(user)} or ${hasSubmitted})`;
}

export async function listGroupTests(context, user, groupId, page) {
  const query = selectGroupTests(context, user, await getGroup(context, user, groupId));
  return findPage(context.db, query, { ...page, orderBy: ['closes_at', 'id'], descending: true });
}

/** `items` is empty until the group has MIN_PEER_ATTEMPTS attempts at the test. */
export async function getLeaderboard(context, user, groupId, testId, page) {
  const group = await getGroup(context, user, groupId);
  const test = await context.db.findOne(
    sql`${selectGroupTests(context, user, group)} and id = ${testId}`,
  );
  if (!test) throw new NotFoundError('There is no leaderboard for this test yet.');

  const query = sql`
    select * from (
      select ${RANKED_ROW_COLUMNS}, student_id = ${user.id} as is_own,
        rank() over (order by score desc) as rank, count(*) over () as attempt_count
      from (${selectGroupAttempts(groupId, testId)}) as attempts
    ) as ranking where attempt_count >= ${MIN_PEER_ATTEMPTS}`;
  const { items, nextCursor } = await findPage(context.db, query, { ...page, orderBy: RANK_ORDER });
  if (items.some(({ isOwn }) => isOwn)) await markResultsSeen(context, user.id, [testId]);
  const rows = items.map(({ id, name, score, rank, isOwn }) => ({ id, name, score, rank, isOwn }));
  return { groupName: group.name, test, items: rows, nextCursor };
}
