import { randomUUID } from 'node:crypto';
import { SLOW_CHAT_SECONDS } from '@frontbench/rules/classroom';
import { MAX_SPEAKERS } from '@frontbench/rules/media';
import {
  createBatchWithMembers,
  createStudentInBatch,
  createUser,
  signInUser,
} from '../support/factories.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createLiveSession, enterClass, waitForQueue } from './support.js';

const server = setUpTestServer();
let batch, teacher, student, session, teacherClient, studentClient;

beforeEach(async () => {
  ({ batch, teacher, student } = await createBatchWithMembers(server));
  session = await createLiveSession(server, batch);
  teacherClient = await enterClass(server, teacher, session);
  studentClient = await enterClass(server, student, session);
});
afterEach(() => server.context.io.local.disconnectSockets());

async function addClassmate() {
  const classmate = await createStudentInBatch(server, batch, { name: 'Kabir Khan' });
  return { ...(await enterClass(server, classmate, session)), studentId: classmate.id };
}

const waitForOwnHand = (client, state) =>
  client.waitForLatest('hand:state', ({ hand }) => hand?.state === state);
const sendMessage = (client, text, messageId) =>
  client.send('class:send-message', { text, messageId });
const getHistory = async () =>
  (await addClassmate()).joinReply.data.messages.map(({ text }) => text);

describe('presence', () => {
  test('two devices of one student count once', async () => {
    await enterClass(server, await signInUser(server, student), session);
    await teacherClient.send('class:set-chat-mode', { chatMode: 'slow' });

    const state = await teacherClient.waitForLatest(
      'class:state',
      ({ chatMode }) => chatMode === 'slow',
    );

    expect(state.participantCount).toBe(1);
  });

  test('a rush of joins shares broadcasts', async () => {
    const classmates = await Promise.all(
      Array.from({ length: 40 }, () => createStudentInBatch(server, batch)),
    );

    await Promise.all(classmates.map((classmate) => enterClass(server, classmate, session)));
    await studentClient.waitForLatest('class:state', (state) => state.participantCount === 41);

    expect(studentClient.events.length).toBeLessThan(classmates.length);
  });

  test('students learn that the teacher dropped and returned', async () => {
    teacherClient.socket.disconnect();
    await studentClient.waitForLatest('class:state', (state) => !state.isTeacherPresent);

    await enterClass(server, teacher, session);

    await studentClient.waitForLatest('class:state', (state) => state.isTeacherPresent);
  });
});

describe('hands', () => {
  beforeEach(async () => {
    await studentClient.send('hand:raise');
    await waitForQueue(teacherClient, 1);
  });

  test('the queue is in order, with one hand per student', async () => {
    await studentClient.send('hand:raise');
    await (await addClassmate()).send('hand:raise');

    const hands = await waitForQueue(teacherClient, 2);

    expect(hands.map((hand) => hand.studentName)).toEqual(['Asha Verma', 'Kabir Khan']);
  });

  test('a student learns their position and no names', async () => {
    const classmate = await addClassmate();

    await classmate.send('hand:raise');

    expect((await waitForOwnHand(classmate, 'raised')).hand.position).toBe(2);
    expect(JSON.stringify(classmate.events)).not.toContain('Asha');
  });

  test.each(['hand:lower', 'class:leave'])('%s clears the hand', async (eventName) => {
    await studentClient.send(eventName);

    await waitForQueue(teacherClient, 0);
  });

  test.each([
    ['a reconnect restores', true, 2],
    ['a new visit does not restore', false, 1],
  ])('%s the hand of a dropped student', async (_name, isReconnect, expectedPosition) => {
    studentClient.socket.disconnect();
    await waitForQueue(teacherClient, 0);
    await enterClass(server, student, session, { isReconnect });

    const classmate = await addClassmate();
    await classmate.send('hand:raise');

    expect((await waitForOwnHand(classmate, 'raised')).hand.position).toBe(expectedPosition);
  });

  test.each([
    ['hand:mute', 'raised'],
    ['hand:dismiss', undefined],
  ])('%s leaves an allowed hand %s', async (eventName, expectedState) => {
    await teacherClient.send('hand:allow', { studentId: student.id });
    await waitForOwnHand(studentClient, 'allowed');

    await teacherClient.send(eventName, { studentId: student.id });

    await waitForOwnHand(studentClient, expectedState);
  });

  test('a microphone cannot be allowed without a raised hand', async () => {
    const { studentId } = await addClassmate();

    expect((await teacherClient.send('hand:allow', { studentId })).error.status).toBe(404);
  });

  test('concurrent allows cannot exceed the speaker limit', async () => {
    const classmates = await Promise.all(Array.from({ length: MAX_SPEAKERS + 1 }, addClassmate));
    await Promise.all(classmates.map((classmate) => classmate.send('hand:raise')));

    const replies = await Promise.all(
      classmates.map(({ studentId }) => teacherClient.send('hand:allow', { studentId })),
    );

    expect(replies.filter((reply) => reply.error)).toHaveLength(1);
  });
});

describe('chat', () => {
  test('a message reaches the class', async () => {
    await sendMessage(studentClient, 'घर्षण क्यों नहीं?');

    const { messages } = await teacherClient.waitForLatest('class:messages');

    expect(messages).toMatchObject([{ authorName: 'Asha Verma', text: 'घर्षण क्यों नहीं?' }]);
  });

  test('a retried message is stored once', async () => {
    const messageId = randomUUID();

    await Promise.all([1, 2].map(() => sendMessage(studentClient, 'Hello', messageId)));

    expect(await getHistory()).toEqual(['Hello']);
  });

  test('a late joiner does not get a deleted message', async () => {
    const { data: message } = await sendMessage(studentClient, 'Off topic');
    await sendMessage(teacherClient, 'Welcome');

    await teacherClient.send('class:delete-message', { messageId: message.id });

    expect(await getHistory()).toEqual(['Welcome']);
  });

  test('slow chat accepts one of two parallel messages', async () => {
    await teacherClient.send('class:set-chat-mode', { chatMode: 'slow' });

    await Promise.all(['One', 'Two'].map((text) => sendMessage(studentClient, text)));

    expect(await getHistory()).toHaveLength(1);
  });

  test('slow chat accepts another message after the interval', async () => {
    await teacherClient.send('class:set-chat-mode', { chatMode: 'slow' });
    await sendMessage(studentClient, 'One');

    server.clock.advance(SLOW_CHAT_SECONDS * 1000);

    expect((await sendMessage(studentClient, 'Two')).error).toBeUndefined();
  });

  test('only teachers can write in a closed chat', async () => {
    await teacherClient.send('class:set-chat-mode', { chatMode: 'closed' });

    await sendMessage(studentClient, 'Student');
    await sendMessage(teacherClient, 'Teacher');

    expect(await getHistory()).toEqual(['Teacher']);
  });

  test.each([[' '], ['x'.repeat(301)], [{}]])('refuses invalid text %#', async (text) => {
    expect((await sendMessage(studentClient, text)).error.status).toBe(400);
  });
});

describe('polls', () => {
  let pollId;
  beforeEach(async () => {
    pollId = (await teacherClient.send('poll:start')).data.id;
  });

  test('a changed vote counts once', async () => {
    await studentClient.send('poll:vote', { pollId, optionIndex: 0 });
    await studentClient.send('poll:vote', { pollId, optionIndex: 2 });

    const { poll } = await teacherClient.waitForLatest(
      'class:state',
      (state) => state.poll?.voteCounts[2],
    );

    expect(poll.voteCounts).toEqual([0, 0, 1, 0]);
  });

  test('a student who rejoins gets their vote back', async () => {
    await studentClient.send('poll:vote', { pollId, optionIndex: 1 });

    const { joinReply } = await enterClass(server, student, session);

    expect(joinReply.data.ownVote).toEqual({ pollId, optionIndex: 1 });
  });

  test('a closed poll takes no vote', async () => {
    await teacherClient.send('poll:close', { pollId });

    const { error } = await studentClient.send('poll:vote', { pollId, optionIndex: 0 });

    expect(error.code).toBe('poll_closed');
  });

  test('only one poll is open at a time', async () => {
    expect((await teacherClient.send('poll:start')).error.status).toBe(409);
  });
});

describe('access', () => {
  test.each([
    'hand:allow',
    'hand:mute',
    'hand:dismiss',
    'poll:start',
    'poll:close',
    'poll:hide',
    'class:set-chat-mode',
    'class:delete-message',
    'class:remove-student',
  ])('a student cannot send %s', async (eventName) => {
    const id = student.id;
    const payload = { studentId: id, pollId: id, messageId: id, chatMode: 'closed' };

    expect((await studentClient.send(eventName, payload)).error.status).toBe(403);
  });

  test.each(['student', 'teacher', 'parent'])(
    'a %s outside the batch cannot join or write',
    async (role) => {
      const outsiderClient = await enterClass(server, await createUser(server, role), session);

      expect(outsiderClient.joinReply.error.status).toBe(404);
      expect((await sendMessage(outsiderClient, 'Hello')).error.code).toBe('not_in_class');
    },
  );

  test('a student removed from the class cannot rejoin it', async () => {
    await teacherClient.send('class:remove-student', { studentId: student.id });

    expect(await studentClient.waitForLatest('class:closed')).toMatchObject({ reason: 'removed' });
    expect((await studentClient.send('class:join')).error.code).toBe('removed_from_class');
  });

  test('a student removed from the batch loses the class at once', async () => {
    await teacher.api.delete(`/batches/${batch.id}/students/${student.id}`);

    await studentClient.waitForLatest('class:closed');
    expect((await sendMessage(studentClient, 'Hello')).error.code).toBe('not_in_class');
  });

  test('nothing can be sent after the class ends', async () => {
    await teacher.api.post(`/sessions/${session.id}/end`);

    expect((await studentClient.send('hand:raise')).error.code).toBe('not_in_class');
  });
});
