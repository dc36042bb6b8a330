import { isStaff } from '@frontbench/rules/roles';
import { sql } from '../../db/index.js';
import { ConflictError } from '../../errors.js';
import { getUser, USER_COLUMNS } from '../accounts/users.js';
import { getInstitute } from '../institute.js';
import { enqueueJob } from '../jobQueue.js';

const MAX_SEND_ATTEMPTS = 10;

export function canBeInvited(user) {
  return isStaff(user) && Boolean(user.email) && !user.hasPassword && !user.suspendedAt;
}

export function enqueueInvitation(context, userId) {
  const options = { jobKey: `invitation:${userId}`, maxAttempts: MAX_SEND_ATTEMPTS };
  return enqueueJob(context, 'sendInvitation', { userId }, options);
}

export async function resendInvitation(context, userId) {
  if (!canBeInvited(await getUser(context, userId))) {
    throw new ConflictError('Invitations are for teachers and admins who have no password yet.');
  }
  await enqueueInvitation(context, userId);
}

/** The e-mail holds no secret: the password reset that it links to proves the address. */
export async function sendInvitation(context, { userId }) {
  const user = await context.db.findOne(
    sql`select ${USER_COLUMNS} from users where id = ${userId}`,
  );
  if (!user || !canBeInvited(user)) return;

  const institute = await getInstitute(context);
  const { PUBLIC_URL } = context.settings;
  const instructions =
    user.role === 'admin'
      ? `You are now an admin at ${institute.name}. Open ${PUBLIC_URL}/admin/ and choose “Set or reset your password”.`
      : `You are now a teacher at ${institute.name}. Set your password at ${PUBLIC_URL}/app/reset-password`;
  await context.mail.send({
    to: user.email,
    subject: `${institute.name}: your account is ready`,
    text: [`Hello ${user.name},`, instructions, 'Use this e-mail address to sign in.'].join('\n\n'),
  });
}
