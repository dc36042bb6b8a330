import { pageQuerySchema } from '@frontbench/rules/fields';
import {
  moveSchema,
  enrollmentQuerySchema,
  studentSelectionSchema,
  teacherSelectionSchema,
} from '@frontbench/rules/office';
import { Router } from 'express';
import { requireRole } from '../../middleware/authenticate.js';
import { getIdParam } from '../../middleware/params.js';
import { assertBatchTeacher } from '../../services/access/index.js';
import { archiveBatch, restoreBatch } from '../../services/admin/archive.js';
import {
  addStudents,
  assignTeachers,
  listEnrollments,
  listTeachers,
  moveStudent,
  previewMove,
  unassignTeacher,
} from '../../services/admin/batchMembers.js';
import { getBatchTrends } from '../../services/admin/overview.js';

function parseMove(request, input) {
  const studentId = getIdParam(request, 'studentId');
  const fromBatchId = getIdParam(request);
  const { batchId, fees } = moveSchema.parse(input);
  return { studentId, fromBatchId, toBatchId: batchId, fees };
}

export function createBatchManagementRouter(context) {
  const router = Router();
  const requireAdmin = requireRole('admin');

  router.get('/enrollments', requireAdmin, async (request, response) => {
    response.json(await listEnrollments(context, enrollmentQuerySchema.parse(request.query)));
  });

  router.post('/batches/:id/students', requireAdmin, async (request, response) => {
    const input = studentSelectionSchema.parse(request.body);
    await addStudents(context, request.user, getIdParam(request), input);
    response.status(204).end();
  });

  router.get('/batches/:id/students/:studentId/move', requireAdmin, async (request, response) => {
    response.json(await previewMove(context, request.user, parseMove(request, request.query)));
  });

  router.post('/batches/:id/students/:studentId/move', requireAdmin, async (request, response) => {
    await moveStudent(context, request.user, parseMove(request, request.body));
    response.status(204).end();
  });

  router.get('/batches/:id/teachers', requireAdmin, async (request, response) => {
    const page = pageQuerySchema.parse(request.query);
    const batchId = getIdParam(request);
    await assertBatchTeacher(context, request.user, batchId);
    response.json(await listTeachers(context, batchId, page));
  });

  router.post('/batches/:id/teachers', requireAdmin, async (request, response) => {
    const input = teacherSelectionSchema.parse(request.body);
    await assignTeachers(context, request.user, getIdParam(request), input);
    response.status(204).end();
  });

  router.delete('/batches/:id/teachers/:teacherId', requireAdmin, async (request, response) => {
    const teacherId = getIdParam(request, 'teacherId');
    await unassignTeacher(context, request.user, getIdParam(request), teacherId);
    response.status(204).end();
  });

  router.put('/batches/:id/archive', requireAdmin, async (request, response) => {
    response.json(await archiveBatch(context, request.user, getIdParam(request)));
  });

  router.delete('/batches/:id/archive', requireAdmin, async (request, response) => {
    response.json(await restoreBatch(context, request.user, getIdParam(request)));
  });

  router.get('/batches/:id/trends', requireAdmin, async (request, response) => {
    const batchId = getIdParam(request);
    await assertBatchTeacher(context, request.user, batchId);
    response.json(await getBatchTrends(context, batchId));
  });

  return router;
}
