import { createHmac } from 'node:crypto';
import bcrypt from 'bcrypt';

const BCRYPT_COST = 10;

/** A keyed hash, for values such as phone numbers and codes that are too short to hash plainly. */
export function computeKeyedHash({ signingSecret }, ...parts) {
  return createHmac('sha256', signingSecret).update(JSON.stringify(parts)).digest('base64url');
}

export function hashPassword(password) {
  return bcrypt.hash(password, BCRYPT_COST);
}

/** Takes equally long for a missing `passwordHash`, so that timing reveals no account. */
export async function isPasswordCorrect(password, passwordHash) {
  if (passwordHash) return bcrypt.compare(password, passwordHash);
  await hashPassword(password);
  return false;
}
