import { DELETION_DELAY_DAYS } from '@frontbench/rules/accounts';
import { addMilliseconds, DAY_MS } from '@frontbench/rules/dates';
import { ROLE_LABELS } from '@frontbench/rules/roles';
import { sql, withTransaction } from '../../db/index.js';
import { ConflictError } from '../../errors.js';
import { assertRole } from '../access/index.js';
import { recordAuditEntry } from '../audit.js';
import { deleteCourseworkFiles } from '../coursework/erasure.js';
import { deleteFilesWhere } from '../files/cleanup.js';
import { notifyParentsOfErasure } from '../parents/linkAlerts.js';
import { revokeUserTokens } from '../tokens.js';
import { assertNotLastAdmin, getUser } from './users.js';

/** Also deletes the threads' notifications, which quote messages that may be about the user. */
async function deleteChatThreads({ db }, userId) {
  const threads = await db.findAll(sql`
    delete from chat_threads where ${userId}::uuid in (parent_id, teacher_id, student_id)
    returning id, parent_id, teacher_id`);
  const threadIds = threads.map(({ id }) => id);
  const participantIds = threads.flatMap(({ parentId, teacherId }) => [parentId, teacherId]);
  await db.execute(sql`
    delete from notifications
    where user_id = any(${participantIds}) and target->>'id' = any(${threadIds})`);
  return threadIds;
}

/**
 * Deletes the user's uploads, and everyone's uploads to the records in `recordIds`. A file that is
 * still attached to something else, such as a teacher's study material, stays.
 */
async function deletePersonalFiles(context, userId, recordIds) {
  const detachedFileIds = await context.db.findValues(
    sql`delete from file_attachments where record_id = any(${recordIds}) returning file_id`,
  );
  await deleteFilesWhere(
    context,
    sql`(owner_id = ${userId} or id = any(${detachedFileIds}))
      and not exists (select from file_attachments where file_id = files.id)`,
  );
}

/**
 * Erases `userId` if they have a request from `requestedBefore` or earlier, and returns whether it
 * did. Each foreign key to users decides whether its rows are deleted or lose their owner.
 */
function eraseIfRequested(context, actor, userId, requestedBefore) {
  return withTransaction(context, async (transaction) => {
    await assertNotLastAdmin(transaction, userId);
    // The lock blocks a concurrent withdrawal, and any new row that refers to the user.
    const user = await transaction.db.findOne(sql`
      select role from users
      where id = ${userId} and deletion_requested_at <= ${requestedBefore} for update`);
    if (!user) return false;

    await revokeUserTokens(transaction, userId);
    await notifyParentsOfErasure(transaction, userId);
    await deleteCourseworkFiles(transaction, userId);
    const threadIds = await deleteChatThreads(transaction, userId);
    // The profile photo is attached to the user's own id.
    await deletePersonalFiles(transaction, userId, [userId, ...threadIds]);
    // Precedes the delete, because an admin may be erasing their own account.
    await recordAuditEntry(transaction, actor, {
      category: 'erasures',
      summary: `${ROLE_LABELS[user.role]} account erased at its owner’s request`,
    });
    await transaction.db.execute(sql`delete from users where id = ${userId}`);
    return true;
  });
}

export async function eraseUser(context, admin, userId) {
  assertRole(admin, 'admin');
  await getUser(context, userId);
  if (!(await eraseIfRequested(context, admin, userId, 'infinity'))) {
    throw new ConflictError('This person has no open deletion request.', 'no_deletion_request');
  }
}

export async function eraseDueUsers(context) {
  const cutoff = addMilliseconds(context.clock.now(), -DELETION_DELAY_DAYS * DAY_MS);
  const userIds = await context.db.findValues(
    sql`select id from users where deletion_requested_at <= ${cutoff}`,
  );
  for (const userId of userIds) {
    try {
      await eraseIfRequested(context, null, userId, cutoff);
    } catch (error) {
      // One failure must not block the other requests. The next run retries it.
      context.logger.warn({ error, userId }, 'erasure postponed');
    }
  }
}
