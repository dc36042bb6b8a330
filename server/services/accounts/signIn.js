import { sql, withTransaction } from '../../db/index.js';
import { ForbiddenError, RequestError, UnauthorizedError } from '../../errors.js';
import { issueToken, revokeUserTokens } from '../tokens.js';
import { redeemCode, sendCode, sendNoticeInsteadOfCode } from './codes.js';
import { hashPassword, isPasswordCorrect } from './hashing.js';
import { enforceSharedLimit, resetSharedLimit } from './limits.js';
import { normalizePhone, USER_COLUMNS } from './users.js';

const buildEmailChallenge = (purpose, email) => ({ purpose, channel: 'email', address: email });

async function buildPhoneChallenge(context, typedPhone) {
  return {
    purpose: 'signIn',
    channel: 'phone',
    address: await normalizePhone(context, typedPhone),
  };
}

function createWrongPasswordError() {
  return new UnauthorizedError('The e-mail address or password is wrong.', 'wrong_password');
}

/** Issues a token for the user who matches `condition`, and returns `{ token, user }`. */
function signInWhere(context, condition, deviceName) {
  return withTransaction(context, async (transaction) => {
    // The lock makes a concurrent password reset or suspension wait, and then revoke this token.
    const user = await transaction.db.findOne(
      sql`select ${USER_COLUMNS} from users where ${condition} for share`,
    );
    if (!user) throw createWrongPasswordError();
    if (user.suspendedAt) {
      throw new ForbiddenError('This account is suspended. Ask the office.', 'suspended');
    }
    return { token: await issueToken(transaction, user.id, deviceName), user };
  });
}

export async function requestPhoneCode(context, { phone }) {
  await sendCode(context, await buildPhoneChallenge(context, phone));
}

export async function signInWithPhone(context, { phone, code, name, role }, deviceName) {
  const challenge = await buildPhoneChallenge(context, phone);
  const hasPhone = sql`phone = ${challenge.address}`;
  return redeemCode(context, challenge, code, async (transaction) => {
    if (name && role) {
      await transaction.db.execute(sql`
        insert into users (role, name, phone, created_at)
        values (${role}, ${name}, ${challenge.address}, ${context.clock.now()})
        on conflict (phone) do nothing`);
    } else if (!(await transaction.db.hasRows(sql`select from users where ${hasPhone}`))) {
      throw new RequestError(400, 'profile_required', 'Tell us your name and role to finish.', {
        ...(!name && { name: 'Enter a name.' }),
        ...(!role && { role: 'Choose Student or Parent.' }),
      });
    }
    return signInWhere(transaction, hasPhone, deviceName);
  });
}

export async function signInWithPassword(context, { email, password }, deviceName) {
  await enforceSharedLimit(context, 'passwordFailures', email);
  const [passwordHash] = await context.db.findValues(
    sql`select password_hash from users where email = ${email}`,
  );
  if (!(await isPasswordCorrect(password, passwordHash))) throw createWrongPasswordError();
  await resetSharedLimit(context, 'passwordFailures', email);
  return signInWhere(
    context,
    sql`email = ${email} and password_hash = ${passwordHash}`,
    deviceName,
  );
}

export async function requestSignUpCode(context, { email }) {
  const challenge = buildEmailChallenge('signUp', email);
  const hasPassword = await context.db.hasRows(
    sql`select from users where email = ${email} and password_hash is not null`,
  );
  if (!hasPassword) return sendCode(context, challenge);
  return sendNoticeInsteadOfCode(
    context,
    challenge,
    'This e-mail address already has an account. Sign in with it, or choose “Forgot password?”.',
  );
}

export async function requestPasswordResetCode(context, { email }) {
  const challenge = buildEmailChallenge('passwordReset', email);
  const hasAccount = await context.db.hasRows(sql`select from users where email = ${email}`);
  if (hasAccount) return sendCode(context, challenge);
  return sendNoticeInsteadOfCode(
    context,
    challenge,
    'No account has this e-mail address. Sign in with your phone number, or create an account.',
  );
}

/** Sets the password of `email`, signs its devices out and signs this one in. */
async function signInWithNewPassword(transaction, { email, password }, deviceName) {
  const [userId] = await transaction.db.findValues(sql`
    update users set password_hash = ${await hashPassword(password)} where email = ${email}
    returning id`);
  await revokeUserTokens(transaction, userId);
  return signInWhere(transaction, sql`id = ${userId}`, deviceName);
}

/** An account that the office created for `email` keeps its name and role. */
export function signUpWithEmail(context, input, deviceName) {
  const { email, code, name, role } = input;
  return redeemCode(context, buildEmailChallenge('signUp', email), code, async (transaction) => {
    await transaction.db.execute(sql`
      insert into users (role, name, email, created_at)
      values (${role}, ${name}, ${email}, ${context.clock.now()})
      on conflict (email) do nothing`);
    return signInWithNewPassword(transaction, input, deviceName);
  });
}

export async function resetPassword(context, input, deviceName) {
  const challenge = buildEmailChallenge('passwordReset', input.email);
  const signIn = await redeemCode(context, challenge, input.code, (transaction) =>
    signInWithNewPassword(transaction, input, deviceName),
  );
  await resetSharedLimit(context, 'passwordFailures', input.email);
  return signIn;
}
