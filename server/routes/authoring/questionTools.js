import { readFile } from 'node:fs/promises';
import { formulaPreviewSchema } from '@frontbench/rules/authoring';
import { MAX_IMPORT_BYTES } from '@frontbench/rules/imports';
import { STAFF_ROLES } from '@frontbench/rules/roles';
import { mapValues } from 'es-toolkit/object';
import { Router } from 'express';
import { requireRole } from '../../middleware/authenticate.js';
import { sendCsv } from '../../middleware/downloads.js';
import { receiveUpload } from '../../middleware/upload.js';
import { importQuestions } from '../../services/authoring/import/index.js';
import { QUESTION_COLUMNS, TEMPLATE_ROWS } from '../../services/authoring/import/sheetQuestions.js';
import { renderFormulae } from '../../services/formulae/renderFormulae.js';
import { createRateLimit } from '../../services/rateLimit.js';

export function createQuestionToolsRouter() {
  const router = Router();
  const requireStaff = requireRole(...STAFF_ROLES);
  const enforceRateLimit = createRateLimit({ count: 300, seconds: 60 });

  router.get('/questions/template', requireStaff, async (request, response) => {
    const headerLabels = mapValues(QUESTION_COLUMNS, ({ labels }) => labels[0]);
    await sendCsv(response, 'questions-template.csv', headerLabels, TEMPLATE_ROWS);
  });

  router.post('/questions/import', requireStaff, async (request, response) => {
    await enforceRateLimit(request.user.id);
    const { path, name } = await receiveUpload(request, response, MAX_IMPORT_BYTES);
    response.json(await importQuestions(await readFile(path), name));
  });

  router.post('/formulae/preview', requireStaff, async (request, response) => {
    await enforceRateLimit(request.user.id);
    response.json(await renderFormulae(formulaPreviewSchema.parse(request.body).texts));
  });

  return router;
}
