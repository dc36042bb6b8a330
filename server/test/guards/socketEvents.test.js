import { difference } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import { createClassroomChannel } from '../../realtime/classroom/index.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { connectSocket } from '../support/sockets.js';
import { BATCH_STUDENTS, MEMBERS, SIGNED_IN, TEACHERS } from './actors.js';
import { generateCorruptions } from './corruptions.js';
import { createScenario } from './scenario.js';

// A row is [event, allowed actors, payload fields besides sessionId].
const EVENT_TABLE = [
  ['class:join', MEMBERS, []],
  // Leaving a class that one is not in does nothing.
  ['class:leave', SIGNED_IN, []],
  ['class:send-message', MEMBERS, ['text']],
  ['class:delete-message', TEACHERS, ['messageId']],
  ['class:set-chat-mode', TEACHERS, ['chatMode']],
  ['class:remove-student', TEACHERS, ['studentId']],
  ['hand:raise', BATCH_STUDENTS, []],
  ['hand:lower', BATCH_STUDENTS, []],
  ['hand:allow', TEACHERS, ['studentId']],
  ['hand:mute', TEACHERS, ['studentId']],
  ['hand:dismiss', TEACHERS, ['studentId']],
  ['poll:start', TEACHERS, ['question']],
  ['poll:vote', BATCH_STUDENTS, ['pollId', 'optionIndex']],
  ['poll:close', TEACHERS, ['pollId']],
  ['poll:hide', TEACHERS, ['pollId']],
];

const server = setUpTestServer();

/** A live class with a raised hand, a message and, if `fieldNames` needs one, an open poll. */
async function setUpClass(fieldNames) {
  const scenario = await createScenario(server);
  const { id: sessionId } = await scenario.get('liveSession');

  async function connectAndTryToJoin(actorName) {
    const socket = await connectSocket(server, scenario[actorName]);
    await socket.emitWithAck('class:join', { sessionId });
    return socket;
  }

  const teacherSocket = await connectAndTryToJoin('teacher');
  const studentSocket = await connectAndTryToJoin('student');
  await studentSocket.emitWithAck('hand:raise', { sessionId });
  const message = await studentSocket.emitWithAck('class:send-message', { sessionId, text: 'Hi' });
  const poll = fieldNames.includes('pollId')
    ? await teacherSocket.emitWithAck('poll:start', { sessionId })
    : null;
  const values = {
    studentId: scenario.student.id,
    messageId: message.data.id,
    pollId: poll?.data.id,
    optionIndex: 0,
    chatMode: 'slow',
    question: 'Ready?',
    text: 'Hello',
  };
  return { connectAndTryToJoin, payload: { sessionId, ...pick(values, fieldNames) } };
}

test('the table lists exactly the handled events', async () => {
  const channel = createClassroomChannel(server.context);
  await channel.close();

  expect(EVENT_TABLE.map(([eventName]) => eventName).sort()).toEqual(
    Object.keys(channel.events).sort(),
  );
});

test.each([undefined, 'unknown', { token: true }])(
  'a handshake with token %j is refused',
  async (token) => {
    await expect(connectSocket(server, { token })).rejects.toThrow('Sign in to continue.');
  },
);

describe.each(EVENT_TABLE)('%s', (eventName, allowedActors, fieldNames) => {
  test.each(allowedActors)('succeeds for %s', async (actorName) => {
    const { connectAndTryToJoin, payload } = await setUpClass(fieldNames);
    const socket = await connectAndTryToJoin(actorName);

    expect((await socket.emitWithAck(eventName, payload)).error).toBeUndefined();
  });

  test('is refused for everyone else', async () => {
    const { connectAndTryToJoin, payload } = await setUpClass(fieldNames);
    const admittedActors = [];

    for (const actorName of difference(SIGNED_IN, allowedActors)) {
      const socket = await connectAndTryToJoin(actorName);
      const { error } = await socket.emitWithAck(eventName, payload);
      if (![403, 404].includes(error?.status))
        admittedActors.push(`${actorName}: ${error?.status}`);
    }

    expect(admittedActors).toEqual([]);
  });

  test('refuses bad input', async () => {
    const { connectAndTryToJoin, payload } = await setUpClass(fieldNames);
    const socket = await connectAndTryToJoin(allowedActors[0]);
    const acceptedInputs = [];

    for (const [description, badPayload] of [['null', null], ...generateCorruptions(payload)]) {
      const { error } = await socket.emitWithAck(eventName, badPayload);
      if (error?.status !== 400) acceptedInputs.push(description);
    }

    expect(acceptedInputs).toEqual([]);
  });
});
