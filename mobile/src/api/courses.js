import { client } from './client';
import { useApiQuery, useFormMutation, usePagedQuery } from './hooks';
import { useIdempotentPost } from './useIdempotentPost';

export function useCourses(params) {
  return usePagedQuery('/courses', { params });
}

export function useCourse(courseId) {
  return useApiQuery(`/courses/${courseId}`, { enabled: Boolean(courseId) });
}

export function useSaveCourse(courseId) {
  const postOnce = useIdempotentPost();
  return useFormMutation(
    (input) => (courseId ? client.put(`/courses/${courseId}`, input) : postOnce('/courses', input)),
    { successMessage: 'Course saved' },
  );
}
