import { hash, randomBytes, randomInt } from 'node:crypto';

// Excludes 0, O, 1, I and L, which are easily misread.
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

export function generateToken() {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token) {
  return hash('sha256', token, 'buffer');
}

/** A random code for people to read out and type, such as a join code. */
export function generateReadableCode(length) {
  return Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}
