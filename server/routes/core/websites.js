import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';
import serveCompressed from 'express-static-gzip';

const resolveFromRoot = (path) => fileURLToPath(new URL(`../../../${path}`, import.meta.url));
const CONTENT_HASHED_PATH_PATTERN = /[/\\](_expo|assets)[/\\]/;

function setCacheHeader(response, filePath) {
  const isImmutable = CONTENT_HASHED_PATH_PATTERN.test(filePath);
  response.set('Cache-Control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
}

/** Serves a built single-page app: its files, and index.html for each screen's address. */
function createSiteHandlers(directory) {
  return [
    serveCompressed(directory, {
      enableBrotli: true,
      orderPreference: ['br'],
      serveStatic: { setHeaders: setCacheHeader },
    }),
    (request, response, next) => {
      if (request.method !== 'GET' || CONTENT_HASHED_PATH_PATTERN.test(request.path)) {
        response.sendStatus(404);
        return;
      }
      const options = { root: directory, headers: { 'Cache-Control': 'no-cache' } };
      response.sendFile('index.html', options, (error) => error?.status && next(error));
    },
  ];
}

export function createWebsitesRouter() {
  const router = Router();
  router.get('/', (request, response) => response.redirect('/app/'));
  router.get('/favicon.ico', (request, response) => response.redirect('/app/favicon.ico'));
  router.use('/app', createSiteHandlers(resolveFromRoot('mobile/dist/web')));
  router.use('/admin', createSiteHandlers(resolveFromRoot('admin/dist')));
  router.use('/pages', express.static(resolveFromRoot('server/pages')));
  return router;
}
