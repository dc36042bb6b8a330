import { sql } from '../../server/db/index.js';
import {
  createBatchWithMembers,
  createLinkedParent,
  signInUser,
} from '../../server/test/support/factories.js';
import { connectSocket, waitForEvent } from '../../server/test/support/sockets.js';
import { waitUntil } from '../../server/test/support/waitUntil.js';
import { waitForAdapterListeners } from '../support/databaseFaults.js';
import { createInstallation } from '../support/productionServer.js';

let installation, firstNode, secondNode;

// Both nodes start together on an empty database, so they race to migrate it.
beforeAll(async () => {
  installation = await createInstallation();
  [firstNode, secondNode] = await Promise.all([installation.startNode(), installation.startNode()]);
  await waitForAdapterListeners(installation, 2);
});
afterAll(() => installation.close());

function postAnnouncement(teacher, batch, title) {
  return teacher.api
    .post('/announcements')
    .send({ batchId: batch.id, title, body: 'Details' })
    .expect(201);
}

test('an alert reaches sockets on both nodes', async () => {
  const { batch, teacher, student } = await createBatchWithMembers(firstNode);
  const sockets = [
    await connectSocket(firstNode, student),
    await connectSocket(secondNode, student),
  ];
  const signals = Promise.all(sockets.map((socket) => waitForEvent(socket, 'notification:new')));

  await postAnnouncement(teacher, batch, 'Exam');

  await expect(signals).resolves.toHaveLength(2);
});

test("a parent's chat message on one node reaches the teacher on the other", async () => {
  const { teacher, student } = await createBatchWithMembers(firstNode);
  const parent = await createLinkedParent(secondNode, student);
  const { body: thread } = await parent.api
    .post('/chats')
    .send({ teacherId: teacher.id, studentId: student.id });
  const delivery = waitForEvent(await connectSocket(firstNode, teacher), 'chat:message');

  await parent.api.post(`/chats/${thread.id}/messages`).send({ text: 'Hello' }).expect(201);

  await expect(delivery).resolves.toMatchObject({ text: 'Hello' });
});

test('each job runs once', async () => {
  const { batch, teacher, student } = await createBatchWithMembers(firstNode);
  const teacherDevices = [teacher, await signInUser(secondNode, teacher)];
  const getEmails = () => installation.mailServer.messages.filter(({ to }) => to === student.email);

  await Promise.all(
    Array.from({ length: 10 }, (_, index) =>
      postAnnouncement(teacherDevices[index % 2], batch, `News ${index}`),
    ),
  );

  const pendingJobs = sql`
    select from graphile_worker.jobs where task_identifier in ('fanOutToBatch', 'sendNotificationEmails')`;
  await waitUntil(async () => !(await installation.db.hasRows(pendingJobs)));
  expect(getEmails()).toHaveLength(10);
});
