import compression from 'compression';
import cors from 'cors';
import helmet from 'helmet';
import { readBearerToken } from './authenticate.js';

function createDocumentHeaders(settings) {
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // react-native-web inserts its style sheets at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        fontSrc: ["'self'", 'data:'],
        mediaSrc: ["'self'", 'blob:'],
        workerSrc: ["'self'", 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:', settings.PUBLIC_URL.replace(/^http/, 'ws')],
        frameAncestors: ["'self'", ...settings.ALLOWED_ORIGINS],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
      },
    },
    crossOriginResourcePolicy: { policy: 'same-site' },
    crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
    // Superseded by frameAncestors, which can list several origins.
    xFrameOptions: false,
  });
}

// A browser never renders the reply to a bearer request as a document, so such a reply omits the
// document policies, which are larger than most API bodies.
function createSecurityHeaders(settings) {
  const setDocumentHeaders = createDocumentHeaders(settings);
  return [
    helmet.strictTransportSecurity(),
    helmet.xContentTypeOptions(),
    (request, response, next) => {
      if (readBearerToken(request.headers)) next();
      else setDocumentHeaders(request, response, next);
    },
  ];
}

// Logs the route pattern instead of the URL, which can hold a ticket or a search term.
function createRequestLogger(logger) {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('finish', () => {
      logger[response.statusCode >= 400 ? 'info' : 'debug']({
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startTime),
        userId: request.user?.id,
      });
    });
    next();
  };
}

export function createBaseMiddleware({ settings, logger }) {
  return [
    createRequestLogger(logger),
    createSecurityHeaders(settings),
    cors({
      origin: settings.ALLOWED_ORIGINS,
      exposedHeaders: ['Content-Disposition', 'Date'],
      maxAge: 7200,
    }),
    compression(),
  ];
}
