import { MIN_PEER_ATTEMPTS } from '@frontbench/rules/groups';
import { sql } from '../../db/index.js';

/** A subquery of the submitted attempts at `testId` by the members of `groupId`. */
export function selectGroupAttempts(groupId, testId) {
  // LIMIT keeps this a look-up per member. Statistics know nothing of a test that has just begun,
  // so the planner would otherwise read all of its attempts for each group.
  return sql`
    select attempt.* from peer_group_members as member, lateral (
      select id, student_id, score, submitted_at from attempts
      where student_id = member.student_id and test_id = ${testId} and submitted_at is not null
      limit 1) as attempt
    where member.group_id = ${groupId}`;
}

/** A subquery over a row of `tests`: `(average, top)`, or no row below MIN_PEER_ATTEMPTS. */
export function selectGroupFigures(groupId) {
  return sql`
    select avg(score)::float8 as average, max(score)::float8 as top
    from (${selectGroupAttempts(groupId, sql`tests.id`)}) as peers
    having count(*) >= ${MIN_PEER_ATTEMPTS}`;
}

/** An expression over a row of `tests`: the student's groups as `[{ id, name, average, top }]`. */
export function selectGroupComparisons(studentId) {
  return sql`(
    select coalesce(json_agg(comparison order by name), '[]') from (
      select peer_groups.id, peer_groups.name, figures.average, figures.top
      from peer_group_members as own join peer_groups on peer_groups.id = own.group_id
      left join lateral (${selectGroupFigures(sql`peer_groups.id`)}) as figures on true
      where own.student_id = ${studentId} and peer_groups.batch_id = tests.batch_id
    ) as comparison)`;
}
