import { SECOND_MS } from '@frontbench/rules/dates';
import { UnauthorizedError } from '../errors.js';
import { readBearerToken } from '../middleware/authenticate.js';
import { convertToRequestError } from '../middleware/errorHandler.js';
import { getTokenRoom } from '../services/broadcast.js';
import { filterRevokedTokenIds, findUserByToken } from '../services/tokens.js';

const RECHECK_INTERVAL_MS = 10 * SECOND_MS;

async function authenticateSocket(context, socket, next) {
  try {
    const { auth, headers } = socket.handshake;
    const token = auth.token ?? readBearerToken(headers);
    socket.data.user = typeof token === 'string' && (await findUserByToken(context, token));
    if (!socket.data.user) throw new UnauthorizedError();
    next();
  } catch (error) {
    const requestError = convertToRequestError(error, context.logger);
    next(Object.assign(requestError, { data: requestError.toJSON() }));
  }
}

/** Covers a revocation whose broadcast this node missed, as during a database outage. */
async function disconnectRevokedSockets(context) {
  const { io, logger } = context;
  const tokenIds = [...io.sockets.sockets.values()].map((socket) => socket.data.user.tokenId);
  if (tokenIds.length === 0) return;
  try {
    for (const tokenId of await filterRevokedTokenIds(context, tokenIds)) {
      io.local.in(getTokenRoom(tokenId)).disconnectSockets(true);
    }
  } catch (error) {
    logger.warn({ error }, 'socket token recheck failed');
  }
}

/** Sets `socket.data.user` at each handshake. Returns a function that stops the recheck. */
export function startSocketAuthentication(context) {
  context.io.use((socket, next) => authenticateSocket(context, socket, next));
  const timer = setInterval(() => disconnectRevokedSockets(context), RECHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}
