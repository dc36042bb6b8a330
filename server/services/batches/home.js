import { getWeekStart, toLocalDate } from '@frontbench/rules/dates';
import { MEMBER_ROLES } from '@frontbench/rules/roles';
import { assertRole } from '../access/index.js';
import {
  countOpenDoubts,
  listAssignmentsToGrade,
  listPendingAssignments,
} from '../coursework/summaries.js';
import { listOpenAndUpcomingTests } from '../exams/summaries.js';
import { listUnpaidInvoices } from '../fees/summaries.js';
import { getInstitute } from '../institute.js';
import { listAnnouncements } from '../notifications/announcements.js';
import { listBatches } from './batches.js';
import { listLiveSessions, listUpcomingSessions } from './timetable.js';
import { listBusyDates } from './timetableEntries.js';

const SHORT_LIST_LENGTH = 3;
const LONG_LIST_LENGTH = 8;

async function getStudentSections(context, user) {
  return {
    sessions: await listUpcomingSessions(context, user, { limit: SHORT_LIST_LENGTH }),
    assignments: await listPendingAssignments(context, user.id, LONG_LIST_LENGTH),
    tests: await listOpenAndUpcomingTests(context, user.id, LONG_LIST_LENGTH),
    invoices: await listUnpaidInvoices(context, user.id),
  };
}

async function getTeacherSections(context, user) {
  return {
    sessions: await listUpcomingSessions(context, user, { limit: LONG_LIST_LENGTH }),
    assignmentsToGrade: await listAssignmentsToGrade(context, user, LONG_LIST_LENGTH),
    openDoubtCount: await countOpenDoubts(context, user),
  };
}

/** Queries run in sequence, so that one request holds at most one pooled connection. */
export async function getHome(context, user) {
  assertRole(user, ...MEMBER_ROLES);
  const { timeZone } = await getInstitute(context);
  const weekStart = getWeekStart(toLocalDate(context.clock.now(), timeZone));
  const batches = await listBatches(context, user, { status: 'active', limit: LONG_LIST_LENGTH });
  const announcements = await listAnnouncements(context, user, { limit: SHORT_LIST_LENGTH });
  const getRoleSections = user.role === 'student' ? getStudentSections : getTeacherSections;
  return {
    batches: batches.items,
    announcements: announcements.items,
    liveSessions: await listLiveSessions(context, user, LONG_LIST_LENGTH),
    busyDates: await listBusyDates(context, user, weekStart, 7),
    ...(await getRoleSections(context, user)),
  };
}
