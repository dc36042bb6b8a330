import { pageQuerySchema } from '@frontbench/rules/fields';
import { instituteSchema, logoSchema } from '@frontbench/rules/institute';
import { auditQuerySchema, marksQuerySchema } from '@frontbench/rules/office';
import { Router } from 'express';
import { requireRole } from '../../middleware/authenticate.js';
import { listAuditEntries } from '../../services/admin/auditLog.js';
import { listConcerns, refreshConcerns } from '../../services/admin/concerns.js';
import {
  getSettingsOptions,
  updateInstitute,
  updateLogo,
} from '../../services/admin/instituteSettings.js';
import { listMarks } from '../../services/admin/marks.js';
import { getOverview } from '../../services/admin/overview.js';
import { createRateLimit } from '../../services/rateLimit.js';

export function createOfficeRouter(context) {
  const router = Router();
  const requireAdmin = requireRole('admin');
  const enforceRefreshLimit = createRateLimit({ count: 6, seconds: 60 });

  router.get('/office/overview', requireAdmin, async (request, response) => {
    response.json(await getOverview(context));
  });

  router.get('/office/concerns', requireAdmin, async (request, response) => {
    response.json(await listConcerns(context, pageQuerySchema.parse(request.query)));
  });

  router.post('/office/concerns/refresh', requireAdmin, async (request, response) => {
    await enforceRefreshLimit(request.user.id);
    await refreshConcerns(context);
    response.status(204).end();
  });

  router.get('/office/marks', requireAdmin, async (request, response) => {
    response.json(await listMarks(context, marksQuerySchema.parse(request.query)));
  });

  router.get('/audit-entries', requireAdmin, async (request, response) => {
    response.json(await listAuditEntries(context, auditQuerySchema.parse(request.query)));
  });

  router.get('/institute/options', requireAdmin, async (request, response) => {
    response.json(await getSettingsOptions(context));
  });

  router.put('/institute', requireAdmin, async (request, response) => {
    response.json(
      await updateInstitute(context, request.user, instituteSchema.parse(request.body)),
    );
  });

  router.put('/institute/logo', requireAdmin, async (request, response) => {
    response.json(await updateLogo(context, request.user, logoSchema.parse(request.body)));
  });

  return router;
}
