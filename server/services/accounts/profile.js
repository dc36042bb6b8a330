import { IMAGE_TYPES } from '@frontbench/rules/files';
import { isUniqueViolation, sql, withTransaction } from '../../db/index.js';
import { ConflictError, RequestError } from '../../errors.js';
import { replaceAttachments } from '../files/attachments.js';
import { revokeUserTokens } from '../tokens.js';
import { redeemCode, sendCode } from './codes.js';
import { hashPassword, isPasswordCorrect } from './hashing.js';
import { enforceSharedLimit, resetSharedLimit } from './limits.js';
import { getUser, normalizePhone } from './users.js';

const CONTACT_CHANNELS = {
  phone: { column: sql`phone`, constraintName: 'users_phone_key', label: 'phone number' },
  email: { column: sql`email`, constraintName: 'users_email_key', label: 'e-mail address' },
};

export function updateProfile(context, user, { name, photoUrl }) {
  return withTransaction(context, async (transaction) => {
    const { db } = transaction;
    if (name) await db.execute(sql`update users set name = ${name} where id = ${user.id}`);
    if (photoUrl !== undefined) {
      await db.execute(sql`update users set photo_url = ${photoUrl} where id = ${user.id}`);
      const record = { type: 'profilePhoto', id: user.id };
      const fileUrls = photoUrl ? [photoUrl] : [];
      await replaceAttachments(transaction, user, record, fileUrls, { types: IMAGE_TYPES });
    }
    return getUser(transaction, user.id);
  });
}

/** Keeps someone who borrows an unlocked device from taking over an account with a password. */
async function assertCurrentPassword(context, user, currentPassword) {
  await enforceSharedLimit(context, 'passwordFailures', user.id);
  const [currentHash] = await context.db.findValues(
    sql`select password_hash from users where id = ${user.id}`,
  );
  if (currentHash && !(await isPasswordCorrect(currentPassword, currentHash))) {
    const message = 'This is not your current password.';
    throw new RequestError(401, 'wrong_password', message, { currentPassword: message });
  }
  await resetSharedLimit(context, 'passwordFailures', user.id);
}

/** `input` holds the new address under the key `channel`, which is phone or email. */
async function buildContactChallenge(context, user, channel, input) {
  const address = channel === 'phone' ? await normalizePhone(context, input.phone) : input.email;
  return { purpose: 'contactChange', channel, address, userId: user.id };
}

export async function requestContactCode(context, user, channel, input) {
  const challenge = await buildContactChallenge(context, user, channel, input);
  await assertCurrentPassword(context, user, input.currentPassword);
  await enforceSharedLimit(context, 'codesPerUser', user.id);
  await sendCode(context, challenge);
}

/** Reports an address as taken only to someone who has proved that they receive its messages. */
export async function changeContact(context, user, channel, input) {
  const { column, constraintName, label } = CONTACT_CHANNELS[channel];
  const challenge = await buildContactChallenge(context, user, channel, input);
  try {
    await redeemCode(context, challenge, input.code, ({ db }) =>
      db.execute(sql`update users set ${column} = ${challenge.address} where id = ${user.id}`),
    );
  } catch (error) {
    if (!isUniqueViolation(error, constraintName)) throw error;
    throw new ConflictError(`Another account uses this ${label}. Ask the office.`, 'contact_taken');
  }
  return getUser(context, user.id);
}

/** Signs out every other device of `user`. */
export async function changePassword(context, user, { currentPassword, password }) {
  await assertCurrentPassword(context, user, currentPassword);
  const passwordHash = await hashPassword(password);
  return withTransaction(context, async (transaction) => {
    await transaction.db.execute(
      sql`update users set password_hash = ${passwordHash} where id = ${user.id}`,
    );
    await revokeUserTokens(transaction, user.id, { exceptTokenId: user.tokenId });
    return getUser(transaction, user.id);
  });
}
