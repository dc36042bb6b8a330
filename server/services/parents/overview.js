import { addMilliseconds, DAY_MS } from '@frontbench/rules/dates';
import { assertCanViewStudent, assertRole } from '../access/index.js';
import { getAttendanceSummary } from '../attendance/summaries.js';
import { listUpcomingSessions } from '../batches/timetable.js';
import { listRecentAssignments } from '../coursework/summaries.js';
import { getPerformanceSummary } from '../exams/performance.js';
import { listOpenAndUpcomingTests } from '../exams/summaries.js';
import { listUnpaidInvoices } from '../fees/summaries.js';

export const WEEK_MS = 7 * DAY_MS;
const MAX_ASSIGNMENTS = 5;
const MAX_WEEK_EVENTS = 50;

/** The classes and tests of the next seven days, without the fields that are for members only. */
async function listWeekEvents(context, studentId) {
  const until = addMilliseconds(context.clock.now(), WEEK_MS);
  const student = { id: studentId, role: 'student' };
  const sessions = await listUpcomingSessions(context, student, { limit: MAX_WEEK_EVENTS, until });
  const tests = await listOpenAndUpcomingTests(context, studentId, MAX_WEEK_EVENTS);
  return [
    ...sessions.map(({ id, title, startAt }) => ({ type: 'session', id, title, startAt })),
    ...tests.map(({ id, title, opensAt, closesAt }) => ({
      type: 'test',
      id,
      title,
      startAt: opensAt,
      closesAt,
    })),
  ]
    .filter(({ startAt }) => startAt <= until)
    .sort((first, second) => first.startAt - second.startAt);
}

/** Checks no permission. `attendancePeriod` is `{ from, to }`, and all time by default. */
export async function buildOverview(context, studentId, attendancePeriod) {
  const [{ results }, attendance, assignments, weekEvents, unpaidInvoices] = await Promise.all([
    getPerformanceSummary(context, studentId),
    getAttendanceSummary(context, studentId, attendancePeriod),
    listRecentAssignments(context, studentId, MAX_ASSIGNMENTS),
    listWeekEvents(context, studentId),
    listUnpaidInvoices(context, studentId),
  ]);
  return { results, attendance, assignments, weekEvents, unpaidInvoices };
}

export async function getChildOverview(context, user, studentId) {
  await assertCanViewStudent(context, user, studentId);
  assertRole(user, 'parent');
  return buildOverview(context, studentId);
}
