import { dateRangeSchema } from '@frontbench/rules/fees';
import { pageQuerySchema } from '@frontbench/rules/fields';
import { Router } from 'express';
import { requireRole } from '../../middleware/authenticate.js';
import { sendCsv } from '../../middleware/downloads.js';
import {
  DUES_COLUMNS,
  LEDGER_COLUMNS,
  streamDuesRows,
  streamLedgerRows,
} from '../../services/fees/exports.js';
import {
  getCollectionsReport,
  getDuesReport,
  getFeesOverview,
} from '../../services/fees/reports.js';

export function createFeeReportsRouter(context) {
  const router = Router();
  router.use('/fees', requireRole('admin'));

  router.get('/fees/overview', async (request, response) => {
    response.json(await getFeesOverview(context));
  });

  router.get('/fees/dues', async (request, response) => {
    response.json(await getDuesReport(context, pageQuerySchema.parse(request.query)));
  });

  router.get('/fees/dues.csv', async (request, response) => {
    await sendCsv(response, 'Dues.csv', DUES_COLUMNS, streamDuesRows(context));
  });

  router.get('/fees/collections', async (request, response) => {
    response.json(await getCollectionsReport(context, dateRangeSchema.parse(request.query)));
  });

  router.get('/fees/collections.csv', async (request, response) => {
    const range = dateRangeSchema.parse(request.query);
    const fileName = `Collections ${range.from} to ${range.to}.csv`;
    await sendCsv(response, fileName, LEDGER_COLUMNS, streamLedgerRows(context, range));
  });

  return router;
}
