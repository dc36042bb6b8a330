import jwt from 'jsonwebtoken';
import { UnauthorizedError } from '../errors.js';
import { findUserByTokenId } from './tokens.js';

function getEpochSeconds(clock) {
  return Math.floor(clock.now().getTime() / 1000);
}

/**
 * A short-lived credential for one `scope`, such as "file:ID", for clients that cannot send the
 * bearer header. It only identifies the user: callers check access again on every use.
 */
export function signTicket({ signingSecret, clock }, user, scope, lifetimeSeconds) {
  return jwt.sign({ iat: getEpochSeconds(clock) }, signingSecret, {
    subject: user.tokenId,
    audience: scope,
    expiresIn: lifetimeSeconds,
  });
}

function decodeTokenId({ signingSecret, clock }, ticket, scope) {
  try {
    const clockTimestamp = getEpochSeconds(clock);
    const options = { audience: scope, algorithms: ['HS256'], clockTimestamp };
    return jwt.verify(ticket, signingSecret, options).sub;
  } catch {
    return null;
  }
}

/** Returns the ticket's user. A ticket is invalid once its sign-in token is revoked. */
export async function verifyTicket(context, ticket, scope) {
  const tokenId = decodeTokenId(context, ticket, scope);
  const user = tokenId && (await findUserByTokenId(context, tokenId));
  if (!user) throw new UnauthorizedError('This link has expired.', 'ticket_expired');
  return user;
}
