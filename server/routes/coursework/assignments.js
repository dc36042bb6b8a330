import { assignmentChangesSchema, newAssignmentSchema } from '@frontbench/rules/assignments';
import { pageQuerySchema } from '@frontbench/rules/fields';
import { Router } from 'express';
import { sendCsv } from '../../middleware/downloads.js';
import { getIdParam } from '../../middleware/params.js';
import {
  createAssignment,
  deleteAssignment,
  listAssignments,
  updateAssignment,
} from '../../services/coursework/assignments.js';
import {
  exportMarks,
  getAssignmentDetail,
  remindMissingStudents,
} from '../../services/coursework/roster.js';

const MARKS_COLUMNS = {
  studentName: 'Student',
  status: 'Status',
  submittedAt: 'Submitted at',
  late: 'Late',
  marks: 'Marks',
  maxMarks: 'Out of',
  comment: 'Comment',
};

export function createAssignmentsRouter(context) {
  const router = Router();

  router.get('/batches/:id/assignments', async (request, response) => {
    const page = pageQuerySchema.parse(request.query);
    response.json(await listAssignments(context, request.user, getIdParam(request), page));
  });

  router.post('/batches/:id/assignments', async (request, response) => {
    const input = newAssignmentSchema.parse(request.body);
    const assignment = await createAssignment(context, request.user, getIdParam(request), input);
    response.status(201).json(assignment);
  });

  router.get('/assignments/:id', async (request, response) => {
    response.json(await getAssignmentDetail(context, request.user, getIdParam(request)));
  });

  router.patch('/assignments/:id', async (request, response) => {
    const changes = assignmentChangesSchema.parse(request.body);
    response.json(await updateAssignment(context, request.user, getIdParam(request), changes));
  });

  router.delete('/assignments/:id', async (request, response) => {
    await deleteAssignment(context, request.user, getIdParam(request));
    response.status(204).end();
  });

  router.post('/assignments/:id/reminders', async (request, response) => {
    response.json(await remindMissingStudents(context, request.user, getIdParam(request)));
  });

  router.get('/assignments/:id/marks.csv', async (request, response) => {
    const { title, rows } = await exportMarks(context, request.user, getIdParam(request));
    await sendCsv(response, `${title} marks.csv`, MARKS_COLUMNS, rows);
  });

  return router;
}
