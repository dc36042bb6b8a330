import { UnauthorizedError } from '../errors.js';
import { assertRole } from '../services/access/index.js';
import { createRateLimit } from '../services/rateLimit.js';
import { findUserByToken } from '../services/tokens.js';

const MAX_REQUESTS_PER_MINUTE = 3000;

export function readBearerToken(headers) {
  return headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
}

export async function getBearerUser(context, request) {
  const token = readBearerToken(request.headers);
  const user = token && (await findUserByToken(context, token));
  if (!user) throw new UnauthorizedError();
  return user;
}

/** Sets `request.user` to `{ id, role, name, tokenId }`. */
export function createAuthenticator(context) {
  const enforceRateLimit = createRateLimit({ count: MAX_REQUESTS_PER_MINUTE, seconds: 60 });
  return async (request, response, next) => {
    request.user = await getBearerUser(context, request);
    await enforceRateLimit(request.user.id);
    // Keeps personal data out of the HTTP cache of a shared device.
    response.setHeader('Cache-Control', 'no-store');
    next();
  };
}

export function requireRole(...roles) {
  return (request, response, next) => {
    assertRole(request.user, ...roles);
    next();
  };
}
