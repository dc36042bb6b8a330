import { computeScore } from '@frontbench/rules/scoring';
import { getTestStatus } from '@frontbench/rules/tests';
import { sql, withTransaction } from '../../db/index.js';
import { emitToUsers } from '../broadcast.js';
import { enqueueJob } from '../jobQueue.js';
import { getPaper } from './papers.js';
import { lockTest, TEST_COLUMNS } from './tests.js';

/** Locks the attempts of `test` that match `condition`, and returns a `scored (id, score)` relation. */
async function scoreAttemptsWhere(context, test, condition) {
  const attempts = await context.db.findAll(sql`
    select id, to_json(answers) as answers from attempts
    where test_id = ${test.id} and ${condition} for update`);
  const { questions } = await getPaper(context, test);
  const ids = attempts.map(({ id }) => id);
  const scores = attempts.map(({ answers }) => computeScore(questions, answers));
  return sql`unnest(${ids}::uuid[], ${scores}::numeric[]) as scored (id, score)`;
}

async function closeExpiredAttempts(context, test, now) {
  const isExpired = sql`submitted_at is null and deadline <= ${now}`;
  const scored = await scoreAttemptsWhere(context, test, isExpired);
  await context.db.execute(sql`
    update attempts set submitted_at = deadline, score = scored.score, is_closed_by_server = true
    from ${scored} where attempts.id = scored.id`);
}

async function rescoreAttempts(context, test) {
  const scored = await scoreAttemptsWhere(context, test, sql`submitted_at is not null`);
  await context.db.execute(sql`
    update attempts set score = scored.score, rank = null
    from ${scored} where attempts.id = scored.id and attempts.score <> scored.score`);
}

async function rankAttempts({ db }, testId, now) {
  await db.execute(sql`
    with ranking as materialized (
      select id, rank() over (order by score desc) as rank,
        coalesce(
          100 * (rank() over (order by score) - 1)::float8 / nullif(count(*) over () - 1, 0),
          100) as percentile,
        rank as previous_rank, percentile as previous_percentile
      from attempts where test_id = ${testId} and submitted_at is not null
    ), ranked_test as (
      update tests
      set ranked_at = coalesce(ranked_at, ${now}), ranked_count = (select count(*) from ranking)
      where id = ${testId}
    )
    update attempts set rank = ranking.rank, percentile = ranking.percentile
    from ranking
    where attempts.id = ranking.id
      and (ranking.rank, ranking.percentile) is distinct from (previous_rank, previous_percentile)`);
}

async function clearRanks({ db }, testId) {
  await db.execute(
    sql`update tests set ranked_at = null, ranked_count = null where id = ${testId}`,
  );
  await db.execute(
    sql`update attempts set rank = null, percentile = null where test_id = ${testId}`,
  );
}

/**
 * Closes the attempts that are past their deadline and, once the test has closed, ranks it.
 * Whatever changes a score sets that attempt's rank to null, which makes this rank again.
 */
export function settleTest(context, { testId }) {
  return withTransaction(context, async (transaction) => {
    const test = await lockTest(transaction, testId);
    if (!test) return;
    const now = context.clock.now();
    await closeExpiredAttempts(transaction, test, now);
    if (getTestStatus(test, now) !== 'closed') return;

    const hasUnrankedAttempts = await transaction.db.hasRows(
      sql`select from attempts where test_id = ${testId} and rank is null`,
    );
    if (hasUnrankedAttempts || !test.rankedAt) await rankAttempts(transaction, testId, now);
    if (!test.rankedAt) await enqueueJob(transaction, 'announceRanks', { testId });
  });
}

export async function settleAbandonedAttempts(context) {
  const testIds = await context.db.findValues(sql`
    select distinct test_id from attempts
    where submitted_at is null and deadline <= ${context.clock.now()}`);
  for (const testId of testIds) await settleTest(context, { testId });
}

/** The deadline of an attempt, as an expression over a row of `tests`. */
export function selectDeadline(startedAt) {
  return sql`least(${startedAt}::timestamptz + duration_min * interval '1 minute', closes_at)`;
}

async function updateRunningDeadlines(context, testId) {
  const deadline = selectDeadline(sql`started_at`);
  const studentIds = await context.db.findValues(sql`
    update attempts set deadline = ${deadline} from tests
    where tests.id = test_id and test_id = ${testId} and submitted_at is null
      and deadline <> ${deadline}
    returning student_id`);
  emitToUsers(context, studentIds, 'attempt:deadline', { testId });
}

async function scheduleTestJobs(context, { id: testId, opensAt, closesAt }) {
  const runTimes = { announceTestOpening: opensAt, settleTest: closesAt };
  for (const [taskName, runAt] of Object.entries(runTimes)) {
    await enqueueJob(context, taskName, { testId }, { runAt, jobKey: `${taskName}:${testId}` });
  }
}

/**
 * Call in the transaction of any write to a test or its questions. Updates everything derived from
 * them: totals, the cached paper, running deadlines, scores, ranks and the scheduled jobs.
 */
export function syncTest(context, testId) {
  return withTransaction(context, async (transaction) => {
    const test = await transaction.db.findOne(sql`
      update tests set version = gen_random_uuid(), (question_count, max_score) = (
        select count(*), coalesce(sum(marks) filter (where not is_dropped), 0)
        from questions where test_id = tests.id)
      where id = ${testId}
      returning ${TEST_COLUMNS}`);
    const status = getTestStatus(test, context.clock.now());
    if (status === 'draft') return;

    await updateRunningDeadlines(transaction, testId);
    await rescoreAttempts(transaction, test);
    if (test.rankedAt && status !== 'closed') await clearRanks(transaction, testId);
    await settleTest(transaction, { testId });
    await scheduleTestJobs(transaction, test);
  });
}
