import { getErasureTime } from '@frontbench/rules/accounts';
import { ANNOUNCEMENT_KIND_LABELS, announcementQuerySchema } from '@frontbench/rules/announcements';
import { batchQuerySchema } from '@frontbench/rules/batches';
import { formatSpreadsheetTime, toLocalDate } from '@frontbench/rules/dates';
import { pageQuerySchema, searchQuerySchema } from '@frontbench/rules/fields';
import { formatPhoneNumber } from '@frontbench/rules/institute';
import {
  AUDIT_CATEGORY_LABELS,
  auditQuerySchema,
  enrollmentQuerySchema,
  marksQuerySchema,
  peopleQuerySchema,
} from '@frontbench/rules/office';
import { ROLE_LABELS } from '@frontbench/rules/roles';
import { iterateAllPages } from '../../db/index.js';
import { listBatches } from '../batches/batches.js';
import { listCourses } from '../batches/courses.js';
import { getInstitute } from '../institute.js';
import { listAnnouncements } from '../notifications/announcements.js';
import { listAuditEntries } from './auditLog.js';
import { listEnrollments } from './batchMembers.js';
import { listConcerns } from './concerns.js';
import { listDeletionRequests, listPeople } from './directory.js';
import { listMarks } from './marks.js';

const formatDateCell = (time, { timeZone }) => time && toLocalDate(time, timeZone);
const formatTimeCell = (time, { timeZone }) => formatSpreadsheetTime(time, timeZone);

const CONTACT_COLUMNS = {
  Name: (person) => person.name,
  Phone: (person, institute) => formatPhoneNumber(person.phone, institute),
  'E-mail': (person) => person.email,
};

/** `columns` maps each header to a function of `(item, institute)`. */
export const LIST_EXPORTS = {
  users: {
    querySchema: peopleQuerySchema,
    listPage: listPeople,
    columns: {
      ...CONTACT_COLUMNS,
      Role: (person) => ROLE_LABELS[person.role],
      Added: (person, institute) => formatDateCell(person.createdAt, institute),
      Suspended: (person, institute) => formatDateCell(person.suspendedAt, institute),
    },
  },
  enrollments: {
    querySchema: enrollmentQuerySchema,
    listPage: listEnrollments,
    columns: {
      ...CONTACT_COLUMNS,
      Joined: (student, institute) => formatDateCell(student.joinedAt, institute),
      Left: (student, institute) => formatDateCell(student.removedAt, institute),
    },
  },
  'deletion-requests': {
    querySchema: pageQuerySchema,
    listPage: listDeletionRequests,
    columns: {
      ...CONTACT_COLUMNS,
      Requested: (person, institute) => formatDateCell(person.deletionRequestedAt, institute),
      'Erased on': (person, institute) =>
        formatDateCell(getErasureTime(person.deletionRequestedAt), institute),
    },
  },
  'office/concerns': {
    querySchema: pageQuerySchema,
    listPage: listConcerns,
    columns: {
      Name: CONTACT_COLUMNS.Name,
      Phone: CONTACT_COLUMNS.Phone,
      Course: (concern) => concern.courseTitle,
      Batch: (concern) => concern.batchName,
      Reasons: (concern) => concern.reasons.join('. '),
    },
  },
  'office/marks': {
    querySchema: marksQuerySchema,
    listPage: listMarks,
    columns: {
      Due: (mark, institute) => formatDateCell(mark.dueAt, institute),
      Course: (mark) => mark.courseTitle,
      Work: (mark) => mark.title,
      Marks: (mark) => (mark.isMissing ? 'Missing' : mark.score),
      'Out of': (mark) => mark.maxScore,
      Rank: (mark) => mark.rank,
    },
  },
  courses: {
    querySchema: searchQuerySchema,
    listPage: (context, query, admin) => listCourses(context, admin, query),
    columns: { Course: (course) => course.title, Description: (course) => course.description },
  },
  batches: {
    querySchema: batchQuerySchema,
    listPage: (context, query, admin) => listBatches(context, admin, query),
    columns: {
      Course: (batch) => batch.courseTitle,
      Batch: (batch) => batch.name,
      Teachers: (batch) => batch.teacherNames.join(', '),
      Students: (batch) => batch.studentCount,
      Archived: (batch, institute) => formatDateCell(batch.archivedAt, institute),
    },
  },
  announcements: {
    querySchema: announcementQuerySchema,
    listPage: (context, query, admin) => listAnnouncements(context, admin, query),
    columns: {
      Sent: (announcement, institute) => formatTimeCell(announcement.createdAt, institute),
      From: (announcement) => announcement.authorName,
      Course: (announcement) => announcement.courseTitle,
      Batch: (announcement) => announcement.batchName ?? 'Everyone',
      Kind: (announcement) => ANNOUNCEMENT_KIND_LABELS[announcement.kind],
      Title: (announcement) => announcement.title,
      Message: (announcement) => announcement.body,
    },
  },
  'audit-entries': {
    querySchema: auditQuerySchema,
    listPage: listAuditEntries,
    columns: {
      When: (entry, institute) => formatTimeCell(entry.createdAt, institute),
      By: (entry) => entry.actorName,
      Kind: (entry) => AUDIT_CATEGORY_LABELS[entry.category],
      Change: (entry) => entry.summary,
      About: (entry) => entry.subjectName,
    },
  },
};

/** Yields every item of a list that matches `filters`, as an array of cell values. */
export async function* generateExportRows(context, admin, { listPage, columns }, filters) {
  const institute = await getInstitute(context);
  const cellFormatters = Object.values(columns);
  const items = iterateAllPages((page) => listPage(context, { ...filters, ...page }, admin));
  for await (const item of items) {
    yield cellFormatters.map((formatCell) => formatCell(item, institute));
  }
}
