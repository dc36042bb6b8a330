import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import express from 'express';
import { StartupError } from './errors.js';
import { startMedia } from './media/index.js';
import { createBaseMiddleware } from './middleware/base.js';
import { createErrorHandler, rejectUnknownRoute } from './middleware/errorHandler.js';
import { createClusterAdapter } from './realtime/adapter.js';
import { createSocketServer, startRealtime } from './realtime/index.js';
import { createRouters } from './routes/index.js';
import { getSigningSecret } from './services/institute.js';

// Longer than a reverse proxy's idle timeout, so that the proxy closes connections first.
const KEEP_ALIVE_TIMEOUT_MS = 75_000;
// Allows a large upload over a slow mobile connection.
const REQUEST_TIMEOUT_MS = 30 * 60_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;
const CONNECTION_BACKLOG = 4096;

function createHttpServer(settings, requestListener) {
  const options = { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS, requestTimeout: REQUEST_TIMEOUT_MS };
  if (!settings.TLS_CERT_FILE) return http.createServer(options, requestListener);
  try {
    const cert = readFileSync(settings.TLS_CERT_FILE);
    const key = readFileSync(settings.TLS_KEY_FILE);
    return https.createServer({ ...options, cert, key }, requestListener);
  } catch (error) {
    throw new StartupError(
      `Set TLS_CERT_FILE and TLS_KEY_FILE to a matching pair of PEM files (${error.message}).`,
    );
  }
}

async function startListening(httpServer, { HOST, PORT }) {
  try {
    await once(httpServer.listen(PORT, HOST, CONNECTION_BACKLOG), 'listening');
  } catch (error) {
    throw new StartupError(`Cannot listen on ${HOST}:${PORT} (${error.code}): set another PORT.`);
  }
}

/** Lets requests in progress finish, and closes each connection as it becomes idle. */
async function drainConnections(httpServer, io) {
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), 100);
  const deadlineTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await io.close();
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}

/**
 * Builds the HTTP, Socket.IO and media servers. `dependencies` holds settings, logger, db, clock,
 * storage, mail, sms and payments; sms and payments are null when no gateway is configured.
 * `extraRouters` are mounted before authentication.
 */
export async function createApp(dependencies, extraRouters = []) {
  const { settings, logger } = dependencies;
  const app = express();
  const httpServer = createHttpServer(settings, app);

  const context = { ...dependencies, signingSecret: await getSigningSecret(dependencies) };
  const cluster = createClusterAdapter(context);
  context.io = createSocketServer(context, httpServer, cluster.adapter);
  context.media = await startMedia(context);
  const realtime = await startRealtime(context);

  app.disable('x-powered-by');
  // API replies are never cached, so hashing them is wasted. Static files set their own ETag.
  app.disable('etag');
  app.set('trust proxy', settings.TRUSTED_PROXY ?? false);
  app.use(createBaseMiddleware(context), ...extraRouters, createRouters(context));
  app.use(rejectUnknownRoute, createErrorHandler(logger));

  async function close() {
    await drainConnections(httpServer, context.io);
    await realtime.close();
    await context.media.close();
    await cluster.close();
  }

  return { context, httpServer, listen: () => startListening(httpServer, settings), close };
}
