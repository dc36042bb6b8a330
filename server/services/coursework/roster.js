import { WORK_STATUS_LABELS } from '@frontbench/rules/assignments';
import { formatSpreadsheetTime, toLocalDate } from '@frontbench/rules/dates';
import { isStaff } from '@frontbench/rules/roles';
import { containsText, findPage, join, raw, sql } from '../../db/index.js';
import { describeFiles } from '../files/records.js';
import { getInstitute } from '../institute.js';
import { getAssignment, getTaughtAssignment } from './assignments.js';
import { remindStudents } from './reminders.js';
import { findOwnSubmission } from './submissions.js';

const FILTER_CONDITIONS = {
  all: sql`true`,
  ungraded: sql`status = 'submitted'`,
  late: sql`late`,
  missing: sql`status is null`,
  returned: sql`status = 'returned'`,
  graded: sql`status = 'graded'`,
};

/** One row per current student. The submission's columns are null if there is none. */
function selectRoster(assignment) {
  // Unlike a join, the subqueries never read every user, and are omitted when counting.
  return sql`
    select batch_students.student_id, submissions.id, status, late, submitted_at, marks,
      (select name from users where id = batch_students.student_id) as student_name,
      (select photo_url from users where id = batch_students.student_id) as photo_url
    from batch_students
    left join submissions
      on assignment_id = ${assignment.id} and submissions.student_id = batch_students.student_id
    where batch_id = ${assignment.batchId}`;
}

function countByFilter({ db }, assignment) {
  const counts = Object.entries(FILTER_CONDITIONS).map(
    ([filter, condition]) => sql`count(*) filter (where ${condition}) as ${raw(filter)}`,
  );
  return db.findOne(sql`select ${join(counts)} from (${selectRoster(assignment)}) as roster`);
}

/** Adds `files`, and the roster's `counts` for staff or their own `submission` for a student. */
export async function getAssignmentDetail(context, user, assignmentId) {
  const assignment = await getAssignment(context, user, assignmentId);
  const files = await describeFiles(context, assignment.fileUrls);
  return isStaff(user)
    ? { ...assignment, files, counts: await countByFilter(context, assignment) }
    : { ...assignment, files, submission: await findOwnSubmission(context, user, assignmentId) };
}

export async function listRoster(context, user, assignmentId, { filter, search, ...page }) {
  const assignment = await getTaughtAssignment(context, user, assignmentId);
  const query = sql`
    select * from (${selectRoster(assignment)}) as roster
    where ${FILTER_CONDITIONS[filter]} and ${containsText(sql`student_name`, search)}`;
  return findPage(context.db, query, { ...page, orderBy: ['student_name', 'student_id'] });
}

/** Each student receives at most one such reminder per assignment and calendar day. */
export async function remindMissingStudents(context, user, assignmentId) {
  const assignment = await getTaughtAssignment(context, user, assignmentId);
  const { timeZone } = await getInstitute(context);
  const eventName = `reminder-${toLocalDate(context.clock.now(), timeZone)}`;
  return { studentCount: await remindStudents(context, assignment, 'Please submit', eventName) };
}

export async function exportMarks(context, user, assignmentId) {
  const assignment = await getTaughtAssignment(context, user, assignmentId);
  const { timeZone } = await getInstitute(context);
  const roster = await context.db.findAll(sql`
    select roster.*, comment from (${selectRoster(assignment)}) as roster
    left join submissions using (id)
    order by student_name, roster.student_id`);
  const rows = roster.map((row) => ({
    ...row,
    status: WORK_STATUS_LABELS[row.status] ?? 'Missing',
    submittedAt: row.submittedAt && formatSpreadsheetTime(row.submittedAt, timeZone),
    late: row.late ? 'Yes' : '',
    maxMarks: assignment.maxMarks,
  }));
  return { title: assignment.title, rows };
}
