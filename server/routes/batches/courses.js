import { courseSchema, newCourseSchema } from '@frontbench/rules/batches';
import { searchQuerySchema } from '@frontbench/rules/fields';
import { Router } from 'express';
import { getIdParam } from '../../middleware/params.js';
import {
  createCourse,
  getCourse,
  listCourses,
  updateCourse,
} from '../../services/batches/courses.js';

export function createCoursesRouter(context) {
  const router = Router();

  router.get('/courses', async (request, response) => {
    response.json(await listCourses(context, request.user, searchQuerySchema.parse(request.query)));
  });

  router.post('/courses', async (request, response) => {
    const input = newCourseSchema.parse(request.body);
    response.status(201).json(await createCourse(context, request.user, input));
  });

  router.get('/courses/:id', async (request, response) => {
    response.json(await getCourse(context, request.user, getIdParam(request)));
  });

  router.put('/courses/:id', async (request, response) => {
    const input = courseSchema.parse(request.body);
    response.json(await updateCourse(context, request.user, getIdParam(request), input));
  });

  return router;
}
