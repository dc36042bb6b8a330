import { isStaff } from '@frontbench/rules/roles';
import { KEY_RELEASE_DELAY_MIN } from '@frontbench/rules/tests';
import { findPage, sql } from '../../db/index.js';
import { assertCanViewStudent, assertRole } from '../access/index.js';
import { selectGroupComparisons } from './comparison.js';
import { getPaper } from './papers.js';
import { isTestVisibleTo } from './tests.js';

const SUMMARY_RESULT_COUNT = 8;
const MAX_TOPICS = 100;

/** A condition on `attempts`: the student's submitted attempts, also in batches they have left. */
function isResultOf(studentId) {
  return sql`attempts.student_id = ${studentId} and submitted_at is not null`;
}

const isTestVisibleToStudent = (studentId) => isTestVisibleTo({ id: studentId, role: 'student' });

/** A condition for listResults: the test closed without an attempt while the student was enrolled. */
function isMissedBefore(now) {
  return sql`attempts.id is null and published_at is not null
    and closes_at between joined_at and least(removed_at, ${now})`;
}

function listResults({ db }, studentId, condition, page) {
  const query = sql`
    select tests.id as test_id, tests.title, courses.title as course_title, submitted_at, score,
      max_score, rank, ranked_count, percentile, ${selectGroupComparisons(studentId)} as groups,
      not (${isTestVisibleToStudent(studentId)}) as is_from_former_batch,
      attempts.id is null as is_missed, coalesce(submitted_at, closes_at) as ended_at
    from enrollments join tests using (batch_id)
    join batches on batches.id = tests.batch_id join courses on courses.id = course_id
    left join attempts on test_id = tests.id and attempts.student_id = ${studentId}
    where enrollments.student_id = ${studentId} and ${condition}`;
  return findPage(db, query, { ...page, orderBy: ['ended_at', 'test_id'], descending: true });
}

/** Covers only tests whose key is released, since right and wrong answers disclose the key. */
function selectMarkedAnswers({ clock }, condition) {
  return sql`
    select tests.id, version, title, submitted_at, position, topic, correct_index,
      answers[position + 1] as answer
    from attempts join tests on tests.id = attempts.test_id
    join questions on questions.test_id = tests.id
    where ${condition} and not is_dropped and answers[position + 1] is not null
      and coalesce(key_released_at, closes_at + ${KEY_RELEASE_DELAY_MIN} * interval '1 minute')
        <= ${clock.now()}`;
}

function listTopicAccuracies(context, condition) {
  return context.db.findAll(sql`
    select topic, count(*) as answered_count,
      count(*) filter (where answer = correct_index) as correct_count
    from (${selectMarkedAnswers(context, condition)}) as marked
    where topic <> '' group by topic
    order by avg((answer = correct_index)::integer), topic limit ${MAX_TOPICS}`);
}

/** Call before a reply shows a student the score of an attempt that the server may have closed. */
export async function markResultsSeen({ db }, studentId, testIds) {
  await db.execute(sql`
    update attempts set is_result_seen = true
    where student_id = ${studentId} and test_id = any(${testIds})
      and is_closed_by_server and not is_result_seen`);
}

/** The latest results, newest first, in the form of the items of getPerformance. */
export async function getPerformanceSummary(context, studentId) {
  const page = { limit: SUMMARY_RESULT_COUNT };
  const { items } = await listResults(context, studentId, isResultOf(studentId), page);
  return { results: items };
}

/** A page of results and missed tests, newest first. A teacher sees only their own batches. */
export async function getPerformance(context, user, studentId, page) {
  await assertCanViewStudent(context, user, studentId);
  const isVisible = isStaff(user) ? isTestVisibleTo(user) : sql`true`;
  const isListed = sql`(${isResultOf(studentId)} or ${isMissedBefore(context.clock.now())})`;
  const results = await listResults(context, studentId, sql`${isListed} and ${isVisible}`, page);
  const testIds = results.items.map(({ testId }) => testId);
  if (user.id === studentId) await markResultsSeen(context, studentId, testIds);
  if (page.cursor) return results;

  const student = await context.db.findOne(sql`select id, name from users where id = ${studentId}`);
  // A topic leads to its questions, which a student cannot open after leaving the batch.
  const topicCondition = sql`
    ${isResultOf(studentId)} and ${isVisible} and ${isTestVisibleToStudent(studentId)}`;
  return { ...results, student, topics: await listTopicAccuracies(context, topicCondition) };
}

/** The student's tests, latest first, each with the questions on `topic` that they got wrong. */
export async function listMistakes(context, user, { topic, ...page }) {
  assertRole(user, 'student');
  const condition = sql`${isResultOf(user.id)} and ${isTestVisibleTo(user)}`;
  const query = sql`
    select id, version, title, submitted_at,
      json_agg(json_build_object('position', position, 'answer', answer) order by position)
        as mistakes
    from (${selectMarkedAnswers(context, condition)}) as marked
    where topic = ${topic} and answer <> correct_index
    group by id, version, title, submitted_at`;
  const pageOptions = { ...page, orderBy: ['submitted_at', 'id'], descending: true };
  const { items: tests, nextCursor } = await findPage(context.db, query, pageOptions);

  const items = [];
  for (const test of tests) {
    const paper = await getPaper(context, test);
    const questions = test.mistakes.map(({ position, answer }) => ({
      ...paper.questions[position],
      answer,
    }));
    items.push({ id: test.id, title: test.title, ...paper, questions });
  }
  return { items, nextCursor };
}
