import { sql } from '../../server/db/index.js';
import { createBatchWithMembers } from '../../server/test/support/factories.js';
import { connectSocket, waitForEvent } from '../../server/test/support/sockets.js';
import { waitUntil } from '../../server/test/support/waitUntil.js';
import { cutNodeConnections, waitForAdapterListeners } from '../support/databaseFaults.js';
import { setUpInstallation } from '../support/productionServer.js';

const installation = setUpInstallation();
let node, batch, teacher, student;

beforeEach(async () => {
  node = await installation.startNode();
  ({ batch, teacher, student } = await createBatchWithMembers(node));
});

function postAnnouncement() {
  return teacher.api
    .post('/announcements')
    .send({ batchId: batch.id, title: 'Exam', body: 'On Monday.' })
    .expect(201);
}

test('requests, jobs and sockets recover after database connections are cut twice', async () => {
  const socket = await connectSocket(node, student);
  for (let cutCount = 0; cutCount < 2; cutCount++) {
    await waitForAdapterListeners(node, 1);
    await cutNodeConnections(node);
    await waitForAdapterListeners(node, 0);
  }
  await waitForAdapterListeners(node, 1);
  const signal = waitForEvent(socket, 'notification:new');

  await postAnnouncement();

  await signal;
  expect((await student.api.get('/notifications')).body.items).toHaveLength(1);
});

test('mail that is due while the SMTP server is down goes out once when it returns', async () => {
  const { mailServer } = installation;
  const hasFailedJob = () =>
    node.db.hasRows(sql`select from graphile_worker.jobs where last_error is not null`);
  await mailServer.stop();
  await postAnnouncement();
  await waitUntil(hasFailedJob);

  await mailServer.start();

  await waitUntil(async () => !(await hasFailedJob()));
  expect(mailServer.messages.map(({ to }) => to)).toEqual([student.email]);
});
