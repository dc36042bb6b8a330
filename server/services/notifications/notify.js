import { NOTIFICATION_KINDS } from '@frontbench/rules/notifications';
import { chunk } from 'es-toolkit/array';
import { sql, withTransaction } from '../../db/index.js';
import { emitToUsers } from '../broadcast.js';
import { enqueueJob } from '../jobQueue.js';

const MAX_BODY_LENGTH = 500;
// Keeps one broadcast's room list within the 8,000-byte payload of a PostgreSQL NOTIFY.
const ROOMS_PER_BROADCAST = 150;

/*
 * A notification is `{ eventKey, kind, title, body, target: { type, id }, subjectUserId? }`.
 * A user receives each `eventKey` at most once, which makes every function here idempotent.
 * Set `subjectUserId` when the text names or quotes a person, so that erasure removes it.
 */

/** `recipientQuery` selects one row of `(user_id, notification jsonb)` per recipient. */
function insertNotifications(context, recipientQuery) {
  const emailKinds = Object.keys(NOTIFICATION_KINDS).filter(
    (kind) => NOTIFICATION_KINDS[kind].emailByDefault,
  );
  return withTransaction(context, async (transaction) => {
    const rows = await transaction.db.findAll(sql`
      insert into notifications (
        user_id, subject_user_id, event_key, kind, title, body, target,
        shows_alert, is_email_pending, created_at)
      select users.id, (content->>'subjectUserId')::uuid, content->>'eventKey', content->>'kind',
        content->>'title', left(content->>'body', ${MAX_BODY_LENGTH}), content->'target',
        coalesce(settings.in_app, true),
        users.email is not null and coalesce(settings.email, content->>'kind' = any(${emailKinds})),
        ${context.clock.now()}
      from (${recipientQuery}) as recipients (user_id, content)
      join users on users.id = recipients.user_id and users.suspended_at is null
      left join notification_settings as settings
        on settings.user_id = users.id and settings.kind = content->>'kind'
      on conflict (user_id, event_key) do nothing
      returning user_id, is_email_pending`);

    if (rows.some((row) => row.isEmailPending)) {
      await enqueueJob(transaction, 'sendNotificationEmails', {});
    }
    const userIds = [...new Set(rows.map((row) => row.userId))];
    for (const userIdChunk of chunk(userIds, ROOMS_PER_BROADCAST)) {
      emitToUsers(transaction, userIdChunk, 'notification:new', {});
    }
  });
}

function notifySelected(context, userIdQuery, notification) {
  const content = JSON.stringify(notification);
  return insertNotifications(
    context,
    sql`select *, ${content}::jsonb from (${userIdQuery}) as ids`,
  );
}

export function notifyUsers(context, userIds, notification) {
  return notifySelected(context, sql`select unnest(${userIds}::uuid[])`, notification);
}

/** Sends different notifications in one statement. Each has its recipient in `userId`. */
export function notifyEach(context, notifications) {
  return insertNotifications(
    context,
    sql`
      select (value->>'userId')::uuid, value
      from jsonb_array_elements(${JSON.stringify(notifications)}::jsonb)`,
  );
}

export function notifyParents(context, studentId, notification) {
  return notifySelected(
    context,
    sql`select parent_id from parent_links where student_id = ${studentId} and status = 'active'`,
    { subjectUserId: studentId, ...notification },
  );
}

export function notifyBatchTeachers(context, batchId, notification) {
  const teacherQuery = sql`select teacher_id from batch_teachers where batch_id = ${batchId}`;
  return notifySelected(context, teacherQuery, notification);
}

/** Queues the fan-out, so that the request's duration does not depend on the batch's size. */
export function notifyBatchStudents(context, batchId, notification, { includeParents } = {}) {
  return enqueueJob(context, 'fanOutToBatch', { batchId, includeParents, notification });
}

export function notifyRoles(context, roles, notification) {
  return enqueueJob(context, 'fanOutToRoles', { roles, notification });
}

export async function fanOutToBatch(context, { batchId, includeParents = false, notification }) {
  const recipientQuery = sql`
    select student_id from batch_students where batch_id = ${batchId}
    union
    select parent_id from parent_links join batch_students using (student_id)
    where ${includeParents} and batch_id = ${batchId} and status = 'active'`;
  await notifySelected(context, recipientQuery, notification);
}

export async function fanOutToRoles(context, { roles, notification }) {
  await notifySelected(context, sql`select id from users where role = any(${roles})`, notification);
}
