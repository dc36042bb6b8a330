import { IMAGE_TYPES } from '@frontbench/rules/files';
import { empty, findPage, sql, withTransaction } from '../../db/index.js';
import { NotFoundError } from '../../errors.js';
import { isWorkVisibleTo } from '../access/coursework.js';
import { assertBatchStudent } from '../access/index.js';
import { attachFiles } from '../files/attachments.js';
import { notifyBatchTeachers } from '../notifications/notify.js';

const DOUBTS_QUERY = sql`
  select id, student_id, batch_id, image_url, note, status, created_at, status_changed_at,
    (select name from users where id = student_id) as student_name,
    (select name from batches where id = batch_id) as batch_name,
    (select (select title from courses where id = course_id) from batches where id = batch_id)
      as course_title
  from doubts`;

/** Open doubts come longest wait first; any other list comes most recent first. */
export function listDoubts({ db }, user, { status, batchId, ...page }) {
  // OFFSET 0 makes PostgreSQL sort a teacher's own doubts instead of filtering everyone's in order.
  const plannerFence = user.role === 'teacher' ? sql`offset 0` : empty;
  const keyQuery = sql`
    select id, status_changed_at from doubts
    where ${isWorkVisibleTo(user)} and (${status}::text is null or status = ${status})
      and (${batchId}::uuid is null or batch_id = ${batchId})
    ${plannerFence}`;
  return findPage(db, keyQuery, {
    ...page,
    orderBy: ['status_changed_at', 'id'],
    descending: status !== 'open',
    detailQuery: sql`${DOUBTS_QUERY} where id = page.id`,
  });
}

/** Includes every reply, which MAX_REPLY_COUNT bounds. */
export async function getDoubt({ db }, user, doubtId) {
  const doubt = await db.findOne(
    sql`${DOUBTS_QUERY} where id = ${doubtId} and ${isWorkVisibleTo(user)}`,
  );
  if (!doubt) throw new NotFoundError('This doubt is no longer available.');
  const replies = await db.findAll(sql`
    select doubt_replies.id, author_id, name as author_name, text, image_url,
      doubt_replies.created_at as at
    from doubt_replies join users on users.id = author_id
    where doubt_id = ${doubtId} order by doubt_replies.id`);
  return { ...doubt, replies };
}

/** A repeat with the same `clientId` returns the doubt that the first request created. */
export async function askDoubt(context, user, { batchId, imageUrl, note, clientId }) {
  await assertBatchStudent(context, user, batchId);
  const now = context.clock.now();
  return withTransaction(context, async (transaction) => {
    const doubt = await transaction.db.findOne(sql`
      insert into doubts
        (batch_id, student_id, client_id, image_url, note, created_at, status_changed_at)
      values (${batchId}, ${user.id}, ${clientId}, ${imageUrl}, ${note || null}, ${now}, ${now})
      on conflict (student_id, client_id) do update set client_id = excluded.client_id
      returning id, batch_id, image_url, note`);
    const record = { type: 'doubt', id: doubt.id };
    await attachFiles(transaction, user, record, [doubt.imageUrl], { types: IMAGE_TYPES });
    await notifyBatchTeachers(transaction, doubt.batchId, {
      eventKey: `doubt-asked:${doubt.id}`,
      kind: 'doubts',
      title: `New doubt from ${user.name}`,
      body: doubt.note ?? 'Sent a photo of a question.',
      target: record,
      subjectUserId: user.id,
    });
    return getDoubt(transaction, user, doubt.id);
  });
}

/** Keeps `status_changed_at` if the status is the same, so a follow-up keeps its queue position. */
export async function setDoubtStatus({ db, clock }, doubtId, status) {
  await db.execute(sql`
    update doubts set status = ${status}, status_changed_at = ${clock.now()}
    where id = ${doubtId} and status <> ${status}`);
}

export async function closeDoubt(context, user, doubtId) {
  await getDoubt(context, user, doubtId);
  await setDoubtStatus(context, doubtId, 'closed');
  return getDoubt(context, user, doubtId);
}
