import { getErasureTime } from '@frontbench/rules/accounts';
import { formatDate } from '@frontbench/rules/dates';
import { sql, withTransaction } from '../../db/index.js';
import { getInstitute } from '../institute.js';
import { notifyUsers } from '../notifications/notify.js';
import { assertNotLastAdmin, getUser } from './users.js';

/** A repeated request keeps the time of the first. */
export function requestDeletion(context, user) {
  return withTransaction(context, async (transaction) => {
    await assertNotLastAdmin(transaction, user.id);
    await transaction.db.execute(sql`
      update users set deletion_requested_at = ${context.clock.now()}
      where id = ${user.id} and deletion_requested_at is null`);
    const updatedUser = await getUser(transaction, user.id);

    // Leaves a trace for the owner, in case someone else used their unlocked phone.
    const erasureTime = getErasureTime(updatedUser.deletionRequestedAt);
    const { timeZone } = await getInstitute(transaction);
    await notifyUsers(transaction, [user.id], {
      eventKey: `deletion-requested:${erasureTime.getTime()}`,
      kind: 'account',
      title: 'We received your deletion request',
      body: `Your data will be deleted by ${formatDate(erasureTime, timeZone)}, unless you withdraw the request.`,
      target: { type: 'profile', id: user.id },
    });
    return updatedUser;
  });
}

export async function withdrawDeletion(context, user) {
  await context.db.execute(
    sql`update users set deletion_requested_at = null where id = ${user.id}`,
  );
  return getUser(context, user.id);
}
