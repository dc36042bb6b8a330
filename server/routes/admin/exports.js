import { Router } from 'express';
import { requireRole } from '../../middleware/authenticate.js';
import { sendCsv } from '../../middleware/downloads.js';
import { generateExportRows, LIST_EXPORTS } from '../../services/admin/exports.js';
import { createRateLimit } from '../../services/rateLimit.js';

/** Each list's export is at the list's own path plus ".csv", and takes the same filters. */
export function createExportsRouter(context) {
  const router = Router();
  const enforceExportLimit = createRateLimit({ count: 30, seconds: 60 });

  for (const [path, listExport] of Object.entries(LIST_EXPORTS)) {
    router.get(`/${path}.csv`, requireRole('admin'), async (request, response) => {
      await enforceExportLimit(request.user.id);
      const filters = listExport.querySchema.parse(request.query);
      const rows = generateExportRows(context, request.user, listExport, filters);
      await sendCsv(response, `${path}.csv`, Object.keys(listExport.columns), rows);
    });
  }

  return router;
}
