import { countMinutesLate } from '@frontbench/rules/attempts';
import { formatSpreadsheetTime } from '@frontbench/rules/dates';
import { computeScore } from '@frontbench/rules/scoring';
import { range, round } from 'es-toolkit/math';
import { findPage, sql } from '../../db/index.js';
import { getInstitute } from '../institute.js';
import { getPaper } from './papers.js';
import { settleTest } from './settlement.js';
import { getManagedTest } from './tests.js';

const DISTRIBUTION_BUCKET_COUNT = 10;
const RANK_LIST_COLUMNS = {
  rank: 'Rank',
  name: 'Student',
  score: 'Score',
  maxScore: 'Out of',
  percentile: 'Percentile',
  submittedAt: 'Submitted',
  minutesLate: 'Arrived late (min)',
};

/** Highest score first. Among equal scores, the earlier submission is listed first. */
export const RANK_ORDER = ['negated_score', 'submitted_at', 'id'];
// A subquery instead of a join, for which the planner would read every user of the institute.
const STUDENT_NAME = sql`
  coalesce((select name from users where users.id = student_id), 'Former student') as name`;
export const RANKED_ROW_COLUMNS = sql`
  attempts.id, ${STUDENT_NAME}, score, -score as negated_score, submitted_at`;

/** Ranks a closed test first if its job has not run yet. */
async function getReportedTest(context, user, testId) {
  const test = await getManagedTest(context, user, testId);
  if (!test.rankedAt && test.closesAt <= context.clock.now()) await settleTest(context, { testId });
  return test;
}

/** The number of attempts in each tenth of the maximum score. Full marks fall in the last. */
async function getScoreDistribution({ db }, test) {
  const buckets = await db.findAll(sql`
    select count(*), least(${DISTRIBUTION_BUCKET_COUNT - 1},
      floor(score * ${DISTRIBUTION_BUCKET_COUNT} / ${Math.max(test.maxScore, 1)})) as index
    from attempts where test_id = ${test.id} and submitted_at is not null group by index`);
  return range(DISTRIBUTION_BUCKET_COUNT).map(
    (index) => buckets.find((bucket) => bucket.index === index)?.count ?? 0,
  );
}

export async function getTestReport(context, user, testId) {
  const test = await getReportedTest(context, user, testId);
  const totals = await context.db.findOne(sql`
    select count(submitted_at) as submitted_count,
      count(*) filter (where submitted_at is null) as running_count,
      (select count(*) from batch_students
        where batch_id = ${test.batchId} and not exists (
          select from attempts where test_id = ${testId} and student_id = batch_students.student_id)
      ) as not_started_count,
      count(late_status) as late_count,
      count(*) filter (where late_status = 'pending') as pending_late_count,
      avg(score) as average, max(score) as top
    from attempts where test_id = ${testId}`);
  return { ...totals, distribution: await getScoreDistribution(context, test) };
}

/** The paper with its key, and how many submitted attempts chose each option. */
export async function getQuestionReport(context, user, testId) {
  const test = await getReportedTest(context, user, testId);
  const { questions, ...formulae } = await getPaper(context, test);
  const answerSheets = await context.db.findValues(sql`
    select to_json(answers) from attempts where test_id = ${testId} and submitted_at is not null`);
  const items = questions.map((question, position) => {
    const optionCounts = question.options.map(() => 0);
    for (const answers of answerSheets) {
      if (answers[position] !== null) optionCounts[answers[position]]++;
    }
    return { ...question, optionCounts };
  });
  const attemptCount = answerSheets.length;
  return { title: test.title, attemptCount, items, nextCursor: null, ...formulae };
}

function selectRankList(testId) {
  return sql`
    select ${RANKED_ROW_COLUMNS}, student_id, rank, percentile, deadline, is_closed_by_server,
      late_status, late_arrived_at, to_json(late_answers) as late_answers
    from attempts where test_id = ${testId} and submitted_at is not null`;
}

/** `lateScore` is what a submission that is waiting for the teacher would score. */
export async function listRankedAttempts(context, user, testId, { isLate, ...page }) {
  const test = await getReportedTest(context, user, testId);
  const { questions } = await getPaper(context, test);
  const query = sql`${selectRankList(testId)} and (not ${isLate} or late_status is not null)`;
  const { items, nextCursor } = await findPage(context.db, query, { ...page, orderBy: RANK_ORDER });
  const attempts = items.map(({ negatedScore, lateAnswers, ...attempt }) => ({
    ...attempt,
    lateScore: attempt.lateStatus === 'pending' ? computeScore(questions, lateAnswers) : null,
  }));
  return { items: attempts, nextCursor };
}

/** The batch's students with no submitted attempt. `deadline` is set while one is running. */
export async function listUnsubmittedStudents(context, user, testId, page) {
  const test = await getReportedTest(context, user, testId);
  const query = sql`
    select student_id as id, ${STUDENT_NAME}, deadline
    from batch_students
    left join (select * from attempts where test_id = ${testId}) as attempts using (student_id)
    where batch_id = ${test.batchId} and submitted_at is null`;
  return findPage(context.db, query, { ...page, orderBy: ['name', 'id'] });
}

export async function exportRankList(context, user, testId) {
  const test = await getReportedTest(context, user, testId);
  const { timeZone } = await getInstitute(context);
  const attempts = await context.db.findAll(
    sql`${selectRankList(testId)} order by score desc, submitted_at, attempts.id`,
  );
  const rows = attempts.map((attempt) => ({
    ...attempt,
    maxScore: test.maxScore,
    percentile: attempt.percentile && round(attempt.percentile, 2),
    submittedAt: formatSpreadsheetTime(attempt.submittedAt, timeZone),
    minutesLate: attempt.lateArrivedAt && countMinutesLate(attempt),
  }));
  return { fileName: `${test.title} ranks.csv`, columns: RANK_LIST_COLUMNS, rows };
}
