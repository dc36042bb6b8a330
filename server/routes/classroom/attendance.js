import { attendanceQuerySchema, registerSchema } from '@frontbench/rules/attendance';
import { searchQuerySchema } from '@frontbench/rules/fields';
import { Router } from 'express';
import { getIdParam } from '../../middleware/params.js';
import { listStudentAttendance } from '../../services/attendance/history.js';
import { getRegister, saveRegister } from '../../services/attendance/register.js';

export function createAttendanceRouter(context) {
  const router = Router();

  router.get('/sessions/:id/attendance', async (request, response) => {
    const query = searchQuerySchema.parse(request.query);
    response.json(await getRegister(context, request.user, getIdParam(request), query));
  });

  router.put('/sessions/:id/attendance', async (request, response) => {
    const input = registerSchema.parse(request.body);
    await saveRegister(context, request.user, getIdParam(request), input);
    response.status(204).end();
  });

  router.get('/students/:id/attendance', async (request, response) => {
    const query = attendanceQuerySchema.parse(request.query);
    response.json(await listStudentAttendance(context, request.user, getIdParam(request), query));
  });

  return router;
}
