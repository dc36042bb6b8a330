import { NOTIFICATION_KINDS } from '@frontbench/rules/notifications';
import { sql } from '../../db/index.js';
import { NotFoundError } from '../../errors.js';

function getKindsForRole(role) {
  return Object.keys(NOTIFICATION_KINDS).filter((kind) =>
    NOTIFICATION_KINDS[kind].roles.includes(role),
  );
}

export async function listNotificationSettings({ db }, user) {
  const savedSettings = await db.findAll(
    sql`select kind, in_app, email from notification_settings where user_id = ${user.id}`,
  );
  const items = getKindsForRole(user.role).map((kind) => ({
    kind,
    inApp: true,
    email: NOTIFICATION_KINDS[kind].emailByDefault,
    ...savedSettings.find((setting) => setting.kind === kind),
  }));
  return { items, nextCursor: null };
}

export function updateNotificationSetting({ db }, user, kind, { inApp, email }) {
  if (!getKindsForRole(user.role).includes(kind)) throw new NotFoundError();
  return db.findOne(sql`
    insert into notification_settings as saved (user_id, kind, in_app, email)
    values (${user.id}, ${kind}, ${inApp ?? true}, ${email ?? NOTIFICATION_KINDS[kind].emailByDefault})
    on conflict (user_id, kind) do update
      set in_app = coalesce(${inApp}, saved.in_app), email = coalesce(${email}, saved.email)
    returning kind, in_app, email`);
}
