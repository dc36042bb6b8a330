import { client } from './client';

export const createCourse = (values) => client.post('/courses', values);
export const updateCourse = (courseId, values) => client.put(`/courses/${courseId}`, values);

export const createBatch = (values) => client.post('/batches', values);
export const renameBatch = (batchId, values) => client.patch(`/batches/${batchId}`, values);
export const archiveBatch = (batchId) => client.put(`/batches/${batchId}/archive`);
export const restoreBatch = (batchId) => client.delete(`/batches/${batchId}/archive`);
export const scheduleSession = (batchId, values) =>
  client.post(`/batches/${batchId}/sessions`, values);

export const assignTeachers = (batchId, values) =>
  client.post(`/batches/${batchId}/teachers`, values);
export const unassignTeacher = (batchId, teacherId) =>
  client.delete(`/batches/${batchId}/teachers/${teacherId}`);

export const addStudents = (batchId, studentIds) =>
  client.post(`/batches/${batchId}/students`, { studentIds });
export const removeStudent = (batchId, studentId) =>
  client.delete(`/batches/${batchId}/students/${studentId}`);
export const moveStudent = (batchId, studentId, destination) =>
  client.post(`/batches/${batchId}/students/${studentId}/move`, destination);
