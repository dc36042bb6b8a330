import {
  createGradeSchema,
  gradingQuerySchema,
  markedPageSchema,
  returnSchema,
  submissionSchema,
} from '@frontbench/rules/assignments';
import { buildFileUrl } from '@frontbench/rules/files';
import { Router } from 'express';
import { getIdParam } from '../../middleware/params.js';
import {
  getTaughtSubmission,
  gradeSubmission,
  returnSubmission,
  viewSubmission,
} from '../../services/coursework/grading.js';
import { getMarkedPage, saveMarkedPage } from '../../services/coursework/markedPages.js';
import { listRoster } from '../../services/coursework/roster.js';
import { submitAssignment } from '../../services/coursework/submissions.js';

function getPageParams(request) {
  return {
    submissionId: getIdParam(request),
    fileUrl: buildFileUrl(getIdParam(request, 'fileId')),
  };
}

export function createSubmissionsRouter(context) {
  const router = Router();

  router.get('/assignments/:id/submissions', async (request, response) => {
    const query = gradingQuerySchema.parse(request.query);
    response.json(await listRoster(context, request.user, getIdParam(request), query));
  });

  router.post('/assignments/:id/submissions', async (request, response) => {
    const input = submissionSchema.parse(request.body);
    const submission = await submitAssignment(context, request.user, getIdParam(request), input);
    response.status(201).json(submission);
  });

  router.get('/submissions/:id', async (request, response) => {
    response.json(await viewSubmission(context, request.user, getIdParam(request)));
  });

  router.post('/submissions/:id/grade', async (request, response) => {
    const { id, maxMarks } = await getTaughtSubmission(context, request.user, getIdParam(request));
    const grade = createGradeSchema(maxMarks).parse(request.body);
    response.json(await gradeSubmission(context, request.user, id, grade));
  });

  router.post('/submissions/:id/return', async (request, response) => {
    const input = returnSchema.parse(request.body);
    response.json(await returnSubmission(context, request.user, getIdParam(request), input));
  });

  router.get('/submissions/:id/marked-pages/:fileId', async (request, response) => {
    response.json(await getMarkedPage(context, request.user, getPageParams(request)));
  });

  router.put('/submissions/:id/marked-pages/:fileId', async (request, response) => {
    const input = markedPageSchema.parse(request.body);
    response.json(await saveMarkedPage(context, request.user, getPageParams(request), input));
  });

  return router;
}
