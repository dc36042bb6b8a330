import { addMilliseconds } from '@frontbench/rules/dates';
import { findPage, sql } from '../../db/index.js';
import { NotFoundError } from '../../errors.js';
import { revokeToken, TOKEN_IDLE_TIMEOUT_MS } from '../tokens.js';

function isIdleTimedOut(clock) {
  return sql`last_used_at < ${addMilliseconds(clock.now(), -TOKEN_IDLE_TIMEOUT_MS)}`;
}

export function listDevices({ db, clock }, user, page) {
  const query = sql`
    select id, device_name as name, created_at, last_used_at, id = ${user.tokenId} as is_current
    from auth_tokens where user_id = ${user.id} and not ${isIdleTimedOut(clock)}`;
  const orderBy = ['is_current', 'created_at', 'id'];
  return findPage(db, query, { ...page, orderBy, descending: true });
}

export async function signOutDevice(context, user, tokenId) {
  const revokedCount = await revokeToken(context, user.id, tokenId);
  if (revokedCount === 0) throw new NotFoundError('This device is already signed out.');
}

export async function deleteExpiredTokens({ db, clock }) {
  await db.execute(sql`delete from auth_tokens where ${isIdleTimedOut(clock)}`);
}
