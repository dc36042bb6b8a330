import { randomInt } from 'node:crypto';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@frontbench/rules/accounts';
import { addMilliseconds, MINUTE_MS } from '@frontbench/rules/dates';
import { sql, withTransaction } from '../../db/index.js';
import { RequestError } from '../../errors.js';
import { getInstitute } from '../institute.js';
import { computeKeyedHash } from './hashing.js';
import { enforceSharedLimit } from './limits.js';

const MAX_CODE_FAILURES = 5;

/*
 * A challenge is `{ purpose, channel, address, userId? }`. `channel` is phone or email, and
 * `purpose` is a key of PURPOSE_LABELS. A challenge has one valid code at a time.
 */

// A label fills a variable of the SMS's DLT template, which holds at most 30 characters.
const PURPOSE_LABELS = {
  signIn: 'sign in',
  signUp: 'create your account',
  passwordReset: 'set a new password',
  contactChange: 'confirm your contact details',
};

function hashChallenge(context, { purpose, address, userId }) {
  return computeKeyedHash(context, purpose, address, userId);
}

function hashCode(context, challenge, code) {
  return computeKeyedHash(context, hashChallenge(context, challenge), code);
}

async function enforceSendLimits(context, { address }) {
  await enforceSharedLimit(context, 'codesPerAddress', address);
  await enforceSharedLimit(context, 'dailyCodesPerAddress', address);
}

async function deliverMessage(context, { channel, address, purpose }, text) {
  const { name } = await getInstitute(context);
  try {
    await (channel === 'phone'
      ? context.sms.send({ to: address, text: `${text} - ${name}` })
      : context.mail.send({ to: address, subject: `${name}: ${PURPOSE_LABELS[purpose]}`, text }));
  } catch (error) {
    context.logger.error({ error, channel }, 'code delivery failed');
    throw new RequestError(503, 'delivery_failed', 'We could not send the code. Try again.');
  }
}

export async function sendCode(context, challenge) {
  if (challenge.channel === 'phone' && !context.sms) {
    throw new RequestError(400, 'sms_unavailable', 'We cannot send SMS. Use e-mail instead.');
  }
  await enforceSendLimits(context, challenge);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const expiresAt = addMilliseconds(context.clock.now(), CODE_LIFETIME_MINUTES * MINUTE_MS);
  await context.db.execute(sql`
    insert into verification_codes (key_hash, code_hash, expires_at)
    values (${hashChallenge(context, challenge)}, ${hashCode(context, challenge, code)}, ${expiresAt})
    on conflict (key_hash) do update
    set code_hash = excluded.code_hash, expires_at = excluded.expires_at, failure_count = 0`);

  // Sent within the request: a queued job would store the code and the address in its payload.
  await deliverMessage(
    context,
    challenge,
    `${code} is your code to ${PURPOSE_LABELS[challenge.purpose]}. ` +
      `It works for ${CODE_LIFETIME_MINUTES} minutes. Do not share it with anyone.`,
  );
}

/** Sends `text` under the same limits and errors as a code, so that the reply looks the same. */
export async function sendNoticeInsteadOfCode(context, challenge, text) {
  await enforceSendLimits(context, challenge);
  await deliverMessage(context, challenge, text);
}

function createWrongCodeError() {
  const message = 'This code is wrong or has expired. Check it, or ask for a new one.';
  return new RequestError(401, 'wrong_code', message, { code: message });
}

/** Consumes `code` and calls `action` in one transaction. If `action` throws, the code stays valid. */
export async function redeemCode(context, challenge, code, action) {
  const keyHash = hashChallenge(context, challenge);
  const codeHash = hashCode(context, challenge, code);
  // One statement compares and counts, so that parallel guesses cannot exceed MAX_CODE_FAILURES.
  const [isCorrect] = await context.db.findValues(sql`
    update verification_codes set failure_count = failure_count + (code_hash <> ${codeHash})::int
    where key_hash = ${keyHash} and expires_at > ${context.clock.now()}
      and failure_count < ${MAX_CODE_FAILURES}
    returning code_hash = ${codeHash}`);
  if (!isCorrect) throw createWrongCodeError();

  return withTransaction(context, async (transaction) => {
    const deletedCount = await transaction.db.execute(
      sql`delete from verification_codes where key_hash = ${keyHash} and code_hash = ${codeHash}`,
    );
    if (deletedCount === 0) throw createWrongCodeError();
    return action(transaction);
  });
}

export async function deleteExpiredCodes({ db, clock }) {
  await db.execute(sql`delete from verification_codes where expires_at < ${clock.now()}`);
}
