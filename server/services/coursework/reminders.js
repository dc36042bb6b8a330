import { addMilliseconds, DAY_MS, formatDateTime } from '@frontbench/rules/dates';
import { sql, withTransaction } from '../../db/index.js';
import { getInstitute } from '../institute.js';
import { notifyBatchStudents, notifyUsers } from '../notifications/notify.js';

/** False for a due date within a day, where the announcement itself serves as the reminder. */
export function isReminderAhead(dueAt, now) {
  return new Date(dueAt) - now > DAY_MS;
}

async function buildAlert(context, assignment, heading, eventName) {
  const { timeZone } = await getInstitute(context);
  return {
    eventKey: `assignment-${eventName}:${assignment.id}`,
    kind: 'assignments',
    title: `${heading}: ${assignment.title}`,
    body: `Due ${formatDateTime(assignment.dueAt, timeZone)}`,
    target: { type: 'assignment', id: assignment.id },
  };
}

export async function announceAssignment(context, assignment, heading, eventName) {
  const alert = await buildAlert(context, assignment, heading, eventName);
  await notifyBatchStudents(context, assignment.batchId, alert);
}

/** Notifies the students with no submission or a returned one, and returns their number. */
export async function remindStudents(context, assignment, heading, eventName) {
  const studentIds = await context.db.findValues(sql`
    select student_id from batch_students where batch_id = ${assignment.batchId}
    except
    select student_id from submissions where assignment_id = ${assignment.id} and status <> 'returned'`);
  await notifyUsers(context, studentIds, await buildAlert(context, assignment, heading, eventName));
  return studentIds.length;
}

/** Skips assignments that are already due, so that downtime causes no stale reminders. */
export function sendAssignmentReminders(context) {
  const now = context.clock.now();
  return withTransaction(context, async (transaction) => {
    const assignments = await transaction.db.findAll(sql`
      update assignments set is_reminder_pending = false
      from batches
      where batches.id = batch_id and is_reminder_pending
        and due_at <= ${addMilliseconds(now, DAY_MS)}
      returning assignments.id, batch_id, title, due_at, archived_at`);
    for (const assignment of assignments) {
      if (assignment.dueAt < now || assignment.archivedAt) continue;
      await remindStudents(
        transaction,
        assignment,
        'Due soon',
        `due-${assignment.dueAt.getTime()}`,
      );
    }
  });
}
