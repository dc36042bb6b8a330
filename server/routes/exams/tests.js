import { lateDecisionSchema, rankListQuerySchema } from '@frontbench/rules/attempts';
import { pageQuerySchema } from '@frontbench/rules/fields';
import {
  keyCorrectionSchema,
  questionParamsSchema,
  testQuerySchema,
} from '@frontbench/rules/tests';
import { Router } from 'express';
import { sendCsv } from '../../middleware/downloads.js';
import { getIdParam } from '../../middleware/params.js';
import { getTestDetail, listTests } from '../../services/exams/listing.js';
import { closeTest, correctKey, releaseKey } from '../../services/exams/management.js';
import {
  exportRankList,
  getQuestionReport,
  getTestReport,
  listRankedAttempts,
  listUnsubmittedStudents,
} from '../../services/exams/reports.js';
import { decideLateSubmission } from '../../services/exams/submissions.js';

export function createTestsRouter(context) {
  const router = Router();

  router.get('/batches/:id/tests', async (request, response) => {
    const query = testQuerySchema.parse(request.query);
    response.json(await listTests(context, request.user, getIdParam(request), query));
  });

  router.get('/tests/:id', async (request, response) => {
    response.json(await getTestDetail(context, request.user, getIdParam(request)));
  });

  router.post('/tests/:id/close', async (request, response) => {
    response.json(await closeTest(context, request.user, getIdParam(request)));
  });

  router.post('/tests/:id/release-key', async (request, response) => {
    response.json(await releaseKey(context, request.user, getIdParam(request)));
  });

  router.get('/tests/:id/report', async (request, response) => {
    response.json(await getTestReport(context, request.user, getIdParam(request)));
  });

  router.get('/tests/:id/questions', async (request, response) => {
    response.json(await getQuestionReport(context, request.user, getIdParam(request)));
  });

  router.patch('/tests/:id/questions/:position', async (request, response) => {
    const { position } = questionParamsSchema.parse(request.params);
    const changes = keyCorrectionSchema.parse(request.body);
    response.json(await correctKey(context, request.user, getIdParam(request), position, changes));
  });

  router.get('/tests/:id/attempts', async (request, response) => {
    const query = rankListQuerySchema.parse(request.query);
    response.json(await listRankedAttempts(context, request.user, getIdParam(request), query));
  });

  router.get('/tests/:id/ranks.csv', async (request, response) => {
    const rankList = await exportRankList(context, request.user, getIdParam(request));
    await sendCsv(response, rankList.fileName, rankList.columns, rankList.rows);
  });

  router.get('/tests/:id/unsubmitted', async (request, response) => {
    const page = pageQuerySchema.parse(request.query);
    response.json(await listUnsubmittedStudents(context, request.user, getIdParam(request), page));
  });

  router.post('/tests/:id/attempts/:attemptId/late-decision', async (request, response) => {
    const decision = lateDecisionSchema.parse(request.body);
    const attemptId = getIdParam(request, 'attemptId');
    await decideLateSubmission(context, request.user, getIdParam(request), attemptId, decision);
    response.status(204).end();
  });

  return router;
}
