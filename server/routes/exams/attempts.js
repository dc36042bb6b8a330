import { answerSheetSchema, saveAnswersSchema } from '@frontbench/rules/attempts';
import { Router } from 'express';
import { getIdParam } from '../../middleware/params.js';
import { saveAnswers, startAttempt } from '../../services/exams/attempts.js';
import { getResult, getReview } from '../../services/exams/results.js';
import { submitAttempt } from '../../services/exams/submissions.js';

export function createAttemptsRouter(context) {
  const router = Router();

  router.put('/attempts/:id/answers', async (request, response) => {
    const input = saveAnswersSchema.parse(request.body);
    response.json(await saveAnswers(context, request.user, getIdParam(request), input));
  });

  router.post('/tests/:id/attempt', async (request, response) => {
    response.json(await startAttempt(context, request.user, getIdParam(request)));
  });

  router.post('/attempts/:id/submit', async (request, response) => {
    const input = answerSheetSchema.parse(request.body);
    response.json(await submitAttempt(context, request.user, getIdParam(request), input));
  });

  router.get('/tests/:id/result', async (request, response) => {
    response.json(await getResult(context, request.user, getIdParam(request)));
  });

  router.get('/tests/:id/review', async (request, response) => {
    response.json(await getReview(context, request.user, getIdParam(request)));
  });

  return router;
}
