import { randomUUID } from 'node:crypto';
import { isStaff, ROLES } from '@frontbench/rules/roles';
import { empty, findPage, sql, withTransaction } from '../../db/index.js';
import { ForbiddenError, NotFoundError } from '../../errors.js';
import {
  assertBatchMember,
  assertBatchTeacher,
  assertRole,
  selectFollowedBatchIds,
} from '../access/index.js';
import { enqueueJob } from '../jobQueue.js';
import { notifyBatchStudents, notifyRoles } from './notify.js';

const getEventKey = (announcementId) => `announcement:${announcementId}`;

function selectAnnouncements(user) {
  // Without a filter, an admin's list is read in order from announcements_created_index.
  const audienceFilter =
    user.role === 'admin'
      ? sql`true`
      : sql`(batch_id is null or batch_id = any(array(${selectFollowedBatchIds(user)})))`;
  return sql`
    select announcements.id, batch_id, announcements.title, body, kind, edited_at,
      announcements.created_at, users.name as author_name, batches.name as batch_name,
      courses.title as course_title,
      ${user.role === 'admin'} or (${isStaff(user)} and batch_id is not null) as can_edit
    from announcements
    left join users on users.id = author_id
    left join batches on batches.id = batch_id
    left join courses on courses.id = course_id
    where ${audienceFilter}`;
}

export async function listAnnouncements(context, user, { batchId, ...page }) {
  if (batchId) await assertBatchMember(context, user, batchId);
  // OFFSET 0 makes PostgreSQL sort the user's own announcements instead of filtering all in order.
  const plannerFence = user.role === 'admin' ? empty : sql`offset 0`;
  const query = sql`
    ${selectAnnouncements(user)} and (${batchId}::uuid is null or batch_id = ${batchId})
    ${plannerFence}`;
  return findPage(context.db, query, { ...page, orderBy: ['created_at', 'id'], descending: true });
}

export async function getAnnouncement({ db }, user, announcementId) {
  const announcement = await db.findOne(
    sql`${selectAnnouncements(user)} and announcements.id = ${announcementId}`,
  );
  if (!announcement) throw new NotFoundError('This announcement is no longer available.');
  return announcement;
}

/** If `input.id` is already stored, returns that announcement and notifies nobody. */
export async function postAnnouncement(context, user, input) {
  const { id = randomUUID(), batchId, title, body, kind } = input;
  if (batchId) await assertBatchTeacher(context, user, batchId);
  else assertRole(user, 'admin');

  return withTransaction(context, async (transaction) => {
    const isInserted = await transaction.db.hasRows(sql`
      insert into announcements (id, batch_id, author_id, title, body, kind, created_at)
      values (${id}, ${batchId}, ${user.id}, ${title}, ${body}, ${kind}, ${context.clock.now()})
      on conflict (id) do nothing`);
    const announcement = await getAnnouncement(transaction, user, id);
    if (!isInserted) return announcement;

    const notification = {
      eventKey: getEventKey(id),
      kind: 'announcements',
      title,
      body,
      target: { type: 'announcement', id },
    };
    if (batchId)
      await notifyBatchStudents(transaction, batchId, notification, { includeParents: true });
    else await notifyRoles(transaction, ROLES, notification);
    return announcement;
  });
}

async function assertCanEdit(context, user, announcementId) {
  const { canEdit } = await getAnnouncement(context, user, announcementId);
  if (!canEdit) throw new ForbiddenError();
}

/** An edit sends no second notification. */
export async function editAnnouncement(context, user, announcementId, { title, body, kind }) {
  await assertCanEdit(context, user, announcementId);
  await context.db.execute(sql`
    update announcements
    set title = ${title}, body = ${body}, kind = ${kind}, edited_at = ${context.clock.now()}
    where id = ${announcementId}`);
  return getAnnouncement(context, user, announcementId);
}

/** Its notifications quote it, so they are deleted too. */
export async function deleteAnnouncement(context, user, announcementId) {
  await assertCanEdit(context, user, announcementId);
  await withTransaction(context, async (transaction) => {
    await transaction.db.execute(sql`delete from announcements where id = ${announcementId}`);
    const eventKey = getEventKey(announcementId);
    await enqueueJob(transaction, 'deleteEventNotifications', { eventKey });
  });
}
