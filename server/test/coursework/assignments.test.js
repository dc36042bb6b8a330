import { randomUUID } from 'node:crypto';
import { addMilliseconds, DAY_MS } from '@frontbench/rules/dates';
import {
  listAssignmentsToGrade,
  listPendingAssignments,
} from '../../services/coursework/summaries.js';
import { createStudentInBatch } from '../support/factories.js';
import { uploadImage } from '../support/files.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { listNotifications, setUpAssignment, setUpSubmission, submitPhoto } from './support.js';

const server = setUpTestServer();

async function countNotifications(user, heading) {
  const notifications = await listNotifications(server, user);
  return notifications.filter(({ title }) => title === `${heading}: Problem set`).length;
}

describe('editing', () => {
  test('a new assignment is pending for the student', async () => {
    const { student, batch } = await setUpAssignment(server);
    const { body } = await student.api.get(`/batches/${batch.id}/assignments`);
    expect(body.items).toMatchObject([{ title: 'Problem set', status: 'pending', maxMarks: 20 }]);
  });

  test('a retried creation makes one assignment and one notification', async () => {
    const clientId = randomUUID();
    const { teacher, student, batch, assignment } = await setUpAssignment(server, { clientId });

    const { body } = await teacher.api
      .post(`/batches/${batch.id}/assignments`)
      .send({ ...assignment, clientId });

    expect(body.id).toBe(assignment.id);
    expect(await countNotifications(student, 'New assignment')).toBe(1);
  });

  test('students can read an added attachment', async () => {
    const { teacher, student, assignment } = await setUpAssignment(server);
    const fileUrl = await uploadImage(teacher);
    await teacher.api
      .patch(`/assignments/${assignment.id}`)
      .send({ fileUrls: [fileUrl] })
      .expect(200);
    await student.api.get(fileUrl).expect(200);
  });

  test('a partial edit keeps the other fields', async () => {
    const { teacher, assignment } = await setUpAssignment(server);
    const { body } = await teacher.api
      .patch(`/assignments/${assignment.id}`)
      .send({ title: 'Optics' });
    expect(body).toEqual({ ...assignment, title: 'Optics' });
  });

  test('an extension clears the late flag', async () => {
    const { teacher, student, assignment } = await setUpAssignment(server);
    server.clock.advance(4 * DAY_MS);
    const submission = await submitPhoto(student, assignment);

    await teacher.api
      .patch(`/assignments/${assignment.id}`)
      .send({ dueAt: addMilliseconds(server.clock.now(), DAY_MS) });

    expect((await student.api.get(`/submissions/${submission.id}`)).body.late).toBe(false);
  });

  test('maxMarks cannot drop below marks already given', async () => {
    const { teacher, assignment, submissionPath } = await setUpSubmission(server);
    await teacher.api.post(`${submissionPath}/grade`).send({ marks: 18 });

    const { body } = await teacher.api
      .patch(`/assignments/${assignment.id}`)
      .send({ maxMarks: 10 })
      .expect(400);

    expect(body.fields).toEqual({ maxMarks: 'A student already has 18 marks.' });
  });

  test('an assignment with no submission can be deleted', async () => {
    const { teacher, assignment } = await setUpAssignment(server);
    await teacher.api.delete(`/assignments/${assignment.id}`).expect(204);
    await teacher.api.get(`/assignments/${assignment.id}`).expect(404);
  });

  test('an assignment with a submission cannot be deleted', async () => {
    const { teacher, assignment } = await setUpSubmission(server);
    await teacher.api.delete(`/assignments/${assignment.id}`).expect(409);
  });
});

describe('reminders', () => {
  test.each([
    ['none two days before', 1, 0],
    ['one within the last day, however often the job runs', 2.1, 1],
    ['none after the due date', 3.1, 0],
  ])('a student with nothing in gets %s', async (_description, elapsedDays, expectedCount) => {
    const { student } = await setUpAssignment(server);
    server.clock.advance(elapsedDays * DAY_MS);

    await server.runTask('sendAssignmentReminders');
    await server.runTask('sendAssignmentReminders');

    expect(await countNotifications(student, 'Due soon')).toBe(expectedCount);
  });

  test('a student who has submitted gets none', async () => {
    const { student } = await setUpSubmission(server);
    server.clock.advance(2.1 * DAY_MS);
    await server.runTask('sendAssignmentReminders');
    expect(await countNotifications(student, 'Due soon')).toBe(0);
  });

  test('a teacher’s reminder reaches a missing student once a day', async () => {
    const { teacher, batch, assignment } = await setUpSubmission(server);
    const missingStudent = await createStudentInBatch(server, batch);

    await teacher.api.post(`/assignments/${assignment.id}/reminders`).expect({ studentCount: 1 });
    await teacher.api.post(`/assignments/${assignment.id}/reminders`);

    expect(await countNotifications(missingStudent, 'Please submit')).toBe(1);
  });
});

describe('summaries', () => {
  test('submitted work moves from the student’s list to the teacher’s', async () => {
    const { student, teacher } = await setUpSubmission(server);
    expect(await listPendingAssignments(server, student.id, 5)).toEqual([]);
    expect(await listAssignmentsToGrade(server, teacher, 5)).toMatchObject([{ ungradedCount: 1 }]);
  });

  test('a removed student’s work leaves the teacher’s list', async () => {
    const { student, teacher, batch } = await setUpSubmission(server);
    await teacher.api.delete(`/batches/${batch.id}/students/${student.id}`);
    expect(await listAssignmentsToGrade(server, teacher, 5)).toEqual([]);
  });

  test('returned work is pending again', async () => {
    const { student, teacher, submissionPath } = await setUpSubmission(server);
    await teacher.api.post(`${submissionPath}/return`).send({ comment: 'Redo Q2.' });
    expect(await listPendingAssignments(server, student.id, 5)).toMatchObject([
      { status: 'returned' },
    ]);
  });
});
