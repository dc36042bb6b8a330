import { findPage, sql } from '../../db/index.js';
import { NotFoundError } from '../../errors.js';

// The bell shows "99+" beyond this, so counting further would be wasted work.
const MAX_UNREAD_COUNT = 100;

export function listNotifications({ db }, user, page) {
  return findPage(db, sql`select id, created_at from notifications where user_id = ${user.id}`, {
    ...page,
    orderBy: ['created_at', 'id'],
    descending: true,
    detailQuery: sql`
      select id, user_id, kind, title, body, target, shows_alert, created_at, read_at
      from notifications where id = page.id`,
  });
}

export function countUnreadNotifications({ db }, user) {
  return db.findOne(
    sql`
      select count(*) as unread_count from (
        select from notifications where user_id = ${user.id} and read_at is null
        limit ${MAX_UNREAD_COUNT}) as unread`,
    'countUnreadNotifications',
  );
}

export async function markNotificationRead({ db, clock }, user, notificationId) {
  const rowCount = await db.execute(sql`
    update notifications set read_at = coalesce(read_at, ${clock.now()})
    where id = ${notificationId} and user_id = ${user.id}`);
  if (rowCount === 0) throw new NotFoundError();
}

export async function markNotificationsRead({ db, clock }, user, { targetId }) {
  await db.execute(sql`
    update notifications set read_at = ${clock.now()}
    where user_id = ${user.id} and read_at is null
      and (${targetId}::text is null or target->>'id' = ${targetId})`);
}
