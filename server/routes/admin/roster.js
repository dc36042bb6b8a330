import { readFile } from 'node:fs/promises';
import { MAX_IMPORT_BYTES } from '@frontbench/rules/imports';
import { mapValues } from 'es-toolkit/object';
import { Router } from 'express';
import { requireRole } from '../../middleware/authenticate.js';
import { sendCsv } from '../../middleware/downloads.js';
import { receiveUpload } from '../../middleware/upload.js';
import { importRoster, previewRoster } from '../../services/roster/importRoster.js';
import { ROSTER_COLUMNS } from '../../services/roster/rosterRows.js';

async function receiveRosterFile(request, response) {
  const upload = await receiveUpload(request, response, MAX_IMPORT_BYTES);
  return readFile(upload.path);
}

export function createRosterRouter(context) {
  const router = Router();
  const requireAdmin = requireRole('admin');

  router.get('/roster/template.csv', requireAdmin, async (request, response) => {
    const headers = mapValues(ROSTER_COLUMNS, ({ labels }) => labels[0]);
    await sendCsv(response, 'roster-template.csv', headers, []);
  });

  router.post('/roster/preview', requireAdmin, async (request, response) => {
    response.json(await previewRoster(context, await receiveRosterFile(request, response)));
  });

  router.post('/roster/import', requireAdmin, async (request, response) => {
    const buffer = await receiveRosterFile(request, response);
    response.json(await importRoster(context, request.user, buffer));
  });

  return router;
}
