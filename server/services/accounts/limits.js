import { MINUTE_MS } from '@frontbench/rules/dates';
import { formatCount } from '@frontbench/rules/text';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { sql } from '../../db/index.js';
import { RateLimitError } from '../../errors.js';
import { computeKeyedHash } from './hashing.js';

// The limits per IP address leave room for a whole institute behind one address.
const LIMITS = {
  codesPerAddress: { points: 5, duration: 15 * 60 },
  dailyCodesPerAddress: { points: 20, duration: 24 * 3600 },
  codesPerIp: { points: 2000, duration: 3600 },
  codesPerUser: { points: 10, duration: 3600 },
  passwordFailures: { points: 10, duration: 15 * 60 },
  loginsPerIp: { points: 5000, duration: 15 * 60 },
  inviteClaims: { points: 10, duration: 15 * 60 },
  dataExports: { points: 5, duration: 3600 },
};

function createLimiter({ db }, limitName) {
  return new RateLimiterPostgres({
    ...LIMITS[limitName],
    keyPrefix: limitName,
    storeClient: db.pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
  });
}

function describeDelay(delayMs) {
  const minutes = Math.max(Math.ceil(delayMs / MINUTE_MS), 1);
  return minutes <= 60
    ? formatCount(minutes, 'minute')
    : formatCount(Math.ceil(minutes / 60), 'hour');
}

/** Counts one use of `key` across all nodes. Call it outside a transaction. */
export async function enforceSharedLimit(context, limitName, key) {
  try {
    await createLimiter(context, limitName).consume(computeKeyedHash(context, key));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    throw new RateLimitError(
      `Too many tries. Try again in ${describeDelay(rejection.msBeforeNext)}.`,
    );
  }
}

export async function resetSharedLimit(context, limitName, key) {
  await createLimiter(context, limitName).delete(computeKeyedHash(context, key));
}

export async function deleteExpiredLimits({ db, clock }) {
  await db.execute(sql`delete from rate_limits where expire < ${clock.now().getTime()}`);
}
