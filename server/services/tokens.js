import { DAY_MS, HOUR_MS } from '@frontbench/rules/dates';
import { sql } from '../db/index.js';
import { disconnectTokens } from './broadcast.js';
import { generateToken, hashToken } from './secrets.js';

export const TOKEN_IDLE_TIMEOUT_MS = 180 * DAY_MS;

export async function issueToken({ db, clock }, userId, deviceName) {
  const token = generateToken();
  await db.execute(sql`
    insert into auth_tokens (user_id, token_hash, device_name, created_at, last_used_at)
    values (${userId}, ${hashToken(token)}, ${deviceName}, ${clock.now()}, ${clock.now()})`);
  return token;
}

async function findTokenUser({ db, clock }, condition, statementName) {
  const row = await db.findOne(
    sql`
      select users.id, users.role, users.name, auth_tokens.id as token_id, last_used_at
      from auth_tokens join users on users.id = auth_tokens.user_id
      where ${condition} and users.suspended_at is null`,
    statementName,
  );
  if (!row) return null;

  const { lastUsedAt, ...user } = row;
  const idleMs = clock.now() - lastUsedAt;
  if (idleMs > TOKEN_IDLE_TIMEOUT_MS) return null;
  // Hourly precision spares a write on nearly every request.
  if (idleMs > HOUR_MS) {
    await db.execute(
      sql`update auth_tokens set last_used_at = ${clock.now()} where id = ${user.tokenId}`,
    );
  }
  return user;
}

export function findUserByToken(context, token) {
  return findTokenUser(context, sql`token_hash = ${hashToken(token)}`, 'findUserByToken');
}

export function findUserByTokenId(context, tokenId) {
  return findTokenUser(context, sql`auth_tokens.id = ${tokenId}`, 'findUserByTokenId');
}

export function filterRevokedTokenIds({ db }, tokenIds) {
  return db.findValues(sql`
    select token_id from unnest(${tokenIds}::uuid[]) as token_id
    where not exists (select from auth_tokens where id = token_id)`);
}

async function revokeTokensWhere(context, condition) {
  const tokenIds = await context.db.findValues(
    sql`delete from auth_tokens where ${condition} returning id`,
  );
  disconnectTokens(context, tokenIds);
  return tokenIds.length;
}

/** Signs one device out, with its sockets and tickets. Returns the number of revoked tokens. */
export function revokeToken(context, userId, tokenId) {
  return revokeTokensWhere(context, sql`user_id = ${userId} and id = ${tokenId}`);
}

export function revokeTokenByHash(context, tokenHash) {
  return revokeTokensWhere(context, sql`token_hash = decode(${tokenHash}, 'hex')`);
}

export function revokeUserTokens(context, userId, { exceptTokenId = null } = {}) {
  const condition = sql`user_id = ${userId} and id is distinct from ${exceptTokenId}`;
  return revokeTokensWhere(context, condition);
}
