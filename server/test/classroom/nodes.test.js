import { MINUTE_MS } from '@frontbench/rules/dates';
import { createBatchWithMembers } from '../support/factories.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { startKillableNode } from './killableNode.js';
import { createLiveSession, enterClass, waitForQueue } from './support.js';

const server = setUpTestServer();
let otherNode, student, session, teacherClient, studentClient;

beforeEach(async () => {
  otherNode = await startKillableNode(server);
  const members = await createBatchWithMembers(server);
  student = members.student;
  session = await createLiveSession(server, members.batch);
  teacherClient = await enterClass(server, members.teacher, session);
  studentClient = await enterClass(otherNode, student, session);
  await studentClient.send('hand:raise');
  await waitForQueue(teacherClient, 1);
});
afterEach(() => otherNode.kill());

test("a teacher's actions reach a student on another node", async () => {
  await teacherClient.send('hand:allow', { studentId: student.id });
  await teacherClient.send('class:send-message', { text: 'Go ahead' });
  await teacherClient.send('poll:start');

  await studentClient.waitForLatest('hand:state', ({ hand }) => hand.state === 'allowed');
  await studentClient.waitForLatest('class:messages');
  await studentClient.waitForLatest('class:state', ({ poll }) => poll !== null);
});

test('the students of a killed node leave the count and the queue', async () => {
  await teacherClient.waitForLatest('class:state', (state) => state.participantCount === 1);

  await otherNode.kill();
  server.clock.advance(MINUTE_MS);

  await teacherClient.waitForLatest('class:state', (state) => state.participantCount === 0);
  await waitForQueue(teacherClient, 0);
});

test('chat, the poll and a raised hand survive a restart', async () => {
  await studentClient.send('class:send-message', { text: 'Before' });
  await teacherClient.send('poll:start', { question: 'Which?' });

  await otherNode.kill();
  await otherNode.start();
  const client = await enterClass(otherNode, student, session, { isReconnect: true });

  expect(client.joinReply.data).toMatchObject({
    messages: [{ text: 'Before' }],
    state: { poll: { question: 'Which?' } },
  });
  await client.waitForLatest('hand:state', ({ hand }) => hand.position === 1);
});
