import { jest } from '@jest/globals';
import { notifyUsers } from '../../services/notifications/notify.js';
import { createUser } from '../support/factories.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const NOTIFICATION = {
  eventKey: 'announcement:1',
  kind: 'announcements',
  title: 'Exam on Monday',
  body: 'Bring a pencil.',
  target: { type: 'announcement', id: '1' },
};

const server = setUpTestServer();
let recipients, sendMail;

beforeEach(async () => {
  recipients = [await createUser(server, 'student'), await createUser(server, 'student')];
  server.inbox.messages.length = 0;
  sendMail = jest.spyOn(server.context.mail, 'send');
  await notifyUsers(
    server.context,
    recipients.map(({ id }) => id),
    NOTIFICATION,
  );
});

afterEach(async () => {
  sendMail.mockRestore();
  await server.runJobs();
});

function refuseNextMessage(command, responseCode) {
  sendMail.mockRejectedValueOnce(Object.assign(new Error('Refused'), { command, responseCode }));
}

test.each([
  ['RCPT TO', 450],
  ['RCPT TO', 550],
  ['DATA', 554],
])('a message refused at %s with %i does not block the next', async (command, responseCode) => {
  refuseNextMessage(command, responseCode);

  await server.runTask('sendNotificationEmails');

  expect(server.inbox.messages).toHaveLength(1);
});

test('a temporarily refused message is sent again', async () => {
  refuseNextMessage('RCPT TO', 450);

  await server.runJobs();

  expect(server.inbox.messages.map(({ to }) => to).sort()).toEqual(
    recipients.map(({ email }) => email).sort(),
  );
});

test('a permanently refused message is not sent again', async () => {
  refuseNextMessage('RCPT TO', 550);

  await server.runJobs();

  expect(sendMail).toHaveBeenCalledTimes(recipients.length);
});
