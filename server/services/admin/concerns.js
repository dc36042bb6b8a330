import { assessStudent, listConcernReasons } from '@frontbench/rules/concerns';
import { addMilliseconds, DAY_MS } from '@frontbench/rules/dates';
import { findPage, sql, withTransaction } from '../../db/index.js';

const RECENT_CLASS_COUNT = 5;
const EARLIER_CLASS_COUNT = 10;
const MIN_CLASS_COUNT = 3;
const RECENT_TEST_COUNT = 2;
const EARLIER_TEST_COUNT = 4;
const MISSING_WORK_DAYS = 30;

/** Each student's attendance in the batch's latest classes, and in the classes before those. */
function selectAttendanceFigures(batchId) {
  const selectPercentage = (condition) => sql`
    case when count(*) filter (where ${condition}) >= ${MIN_CLASS_COUNT}
      then round(100 * avg(is_present::integer) filter (where ${condition})) end`;
  return sql`
    select student_id, ${selectPercentage(sql`is_recent`)} as recent_attendance,
      ${selectPercentage(sql`not is_recent`)} as earlier_attendance
    from (
      select id, row_number() over (order by start_at desc) <= ${RECENT_CLASS_COUNT} as is_recent
      from sessions
      where batch_id = ${batchId} and exists (select from attendance where session_id = sessions.id)
      order by start_at desc limit ${RECENT_CLASS_COUNT + EARLIER_CLASS_COUNT}
    ) as held_sessions
    join attendance on session_id = held_sessions.id
    group by student_id`;
}

/** Each student's mean score in their latest tests and in at least as many earlier ones. */
function selectScoreFigures(batchId, now) {
  return sql`
    select student_id, round(avg(percentage) filter (where is_recent)) as recent_score,
      round(avg(percentage) filter (where not is_recent)) as earlier_score
    from (
      select student_id, 100 * score / max_score as percentage,
        row_number() over (partition by student_id order by closes_at desc)
          <= least(${RECENT_TEST_COUNT}, count(*) over (partition by student_id) / 2) as is_recent
      from (
        select id, closes_at, max_score from tests
        where batch_id = ${batchId} and published_at is not null and closes_at <= ${now}
          and max_score > 0
        order by closes_at desc limit ${RECENT_TEST_COUNT + EARLIER_TEST_COUNT}
      ) as closed_tests
      join attempts on test_id = closed_tests.id and score is not null
    ) as results
    group by student_id`;
}

/** Work that was due before a student joined does not count as missing. */
function listStudentFigures({ db, clock }, batchId) {
  const now = clock.now();
  const periodStart = sql`greatest(joined_at, ${addMilliseconds(now, -MISSING_WORK_DAYS * DAY_MS)})`;
  return db.findAll(sql`
    with attendance_figures as materialized (${selectAttendanceFigures(batchId)}),
      score_figures as materialized (${selectScoreFigures(batchId, now)})
    select student_id, recent_attendance, earlier_attendance, recent_score, earlier_score,
      (select count(*) from assignments
        where batch_id = ${batchId} and due_at between ${periodStart} and ${now} and not exists (
          select from submissions
          where assignment_id = assignments.id and student_id = batch_students.student_id)
      ) as missing_assignment_count,
      (select count(*) from tests
        where batch_id = ${batchId} and published_at is not null
          and closes_at between ${periodStart} and ${now} and not exists (
            select from attempts where test_id = tests.id and student_id = batch_students.student_id)
      ) as missed_test_count
    from batch_students
    left join attendance_figures using (student_id) left join score_figures using (student_id)
    where batch_id = ${batchId}`);
}

async function refreshBatchConcerns(context, batchId) {
  const figures = await listStudentFigures(context, batchId);
  const concerns = figures.map(assessStudent).filter(({ severity }) => severity > 0);
  await withTransaction(context, async ({ db }) => {
    // Serializes the periodic job with an admin's refresh.
    await db.execute(sql`select pg_advisory_xact_lock(hashtext(${`concerns:${batchId}`}))`);
    await db.execute(sql`delete from student_concerns where batch_id = ${batchId}`);
    // The locking join leaves out a student who is being erased.
    await db.execute(sql`
      insert into student_concerns (
        batch_id, student_id, recent_attendance, earlier_attendance, recent_score, earlier_score,
        missing_assignment_count, missed_test_count, severity)
      select batch_id, concerns.*
      from json_to_recordset(${JSON.stringify(concerns)}) as concerns (
        "studentId" uuid, "recentAttendance" integer, "earlierAttendance" integer,
        "recentScore" integer, "earlierScore" integer, "missingAssignmentCount" integer,
        "missedTestCount" integer, severity integer)
      join enrollments on batch_id = ${batchId} and student_id = "studentId"
      for key share of enrollments skip locked`);
  });
}

/** Rebuilds the "needs attention" list, which is too costly to derive on every read. */
export async function refreshConcerns(context) {
  const startedAt = context.clock.now();
  const batchIds = await context.db.findValues(
    sql`select id from batches where archived_at is null`,
  );
  for (const batchId of batchIds) await refreshBatchConcerns(context, batchId);
  await context.db.execute(sql`update institute set concerns_refreshed_at = ${startedAt}`);
}

/** One item per student and batch, the most severe first. */
export async function listConcerns({ db }, page) {
  const query = sql`
    select student_concerns.*, users.name, phone, batches.name as batch_name,
      courses.title as course_title
    from student_concerns join batch_students using (batch_id, student_id)
    join users on users.id = student_id and suspended_at is null
    join batches on batches.id = batch_id and archived_at is null
    join courses on courses.id = course_id`;
  const orderBy = ['severity', 'student_id', 'batch_id'];
  const { items, nextCursor } = await findPage(db, query, { ...page, orderBy, descending: true });
  return {
    items: items.map((item) => ({ ...item, reasons: listConcernReasons(item) })),
    nextCursor,
  };
}
