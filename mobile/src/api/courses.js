import { client } from './client';
import { useApiQuery, useFormMutation, usePagedQuery } from './hooks';

export function useCourses(params) {
  return usePagedQuery('/courses', { params });
}

export function useCourse(courseId) {
  return useApiQuery(`/courses/${courseId}`, { enabled: Boolean(courseId) });
}

export function useSaveCourse(courseId) {
  return useFormMutation(
    (input) =>
      courseId ? client.put(`/courses/${courseId}`, input) : client.post('/courses', input),
    { successMessage: 'Course saved' },
  );
}
