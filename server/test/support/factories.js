import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { insertRows } from '../../../dev/demo/support.js';
import { generateReadableCode } from '../../services/secrets.js';
import { issueToken } from '../../services/tokens.js';

export { insertRows };

export async function insertRow(server, tableName, row) {
  const [storedRow] = await insertRows(server, tableName, [row]);
  return storedRow;
}

/** Signs `user` in on a new device. The result's `api` is a supertest agent with its `token`. */
export async function signInUser(server, user) {
  const token = await issueToken(server, user.id, 'Test device');
  return { ...user, token, api: supertest.agent(server.url).auth(token, { type: 'bearer' }) };
}

export async function createUser(server, role, overrides) {
  const email = `${randomUUID()}@test.example`;
  const user = await insertRow(server, 'users', {
    role,
    name: `Test ${role}`,
    email,
    ...overrides,
  });
  return signInUser(server, user);
}

export async function createStudentInBatch(server, batch, overrides) {
  const student = await createUser(server, 'student', overrides);
  await insertRow(server, 'enrollments', { batchId: batch.id, studentId: student.id });
  return student;
}

export async function createLinkedParent(
  server,
  student,
  { status = 'active', ...overrides } = {},
) {
  const parent = await createUser(server, 'parent', { name: 'Sunita Verma', ...overrides });
  await insertRow(server, 'parent_links', { parentId: parent.id, studentId: student.id, status });
  return parent;
}

/** Creates a course with one batch, its teacher and one student. */
export async function createBatchWithMembers(server) {
  const teacher = await createUser(server, 'teacher', { name: 'Meera Iyer' });
  const course = await insertRow(server, 'courses', { title: 'Physics', createdBy: teacher.id });
  const batch = await insertRow(server, 'batches', {
    courseId: course.id,
    name: 'Evening batch',
    joinCode: generateReadableCode(6),
  });
  await insertRow(server, 'batch_teachers', { batchId: batch.id, teacherId: teacher.id });
  const student = await createStudentInBatch(server, batch, { name: 'Asha Verma' });
  return { course, batch, teacher, student };
}

export function createSession(server, batch, overrides) {
  return insertRow(server, 'sessions', {
    batchId: batch.id,
    title: 'Rotational motion',
    startAt: server.clock.now(),
    durationMin: 60,
    ...overrides,
  });
}
