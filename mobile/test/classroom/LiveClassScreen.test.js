import { act, fireEvent, screen } from '@testing-library/react-native';
import { toPage } from '../support/memoryServer';
import { session, student, teacher, TEST_NOW } from '../support/records';
import { pressButton, renderApp, typeInto } from '../support/renderApp';
import { getLastPostToPage, postFromPage } from '../support/webViewMessages';

const sessionId = session.id;
const classState = {
  sessionId,
  participantCount: 142,
  isTeacherPresent: true,
  chatMode: 'open',
  poll: null,
};
const message = {
  id: 'message-1',
  authorId: 'student-2',
  authorName: 'Kabir',
  text: 'Which axis?',
};
const hand = { id: 'hand-1', studentId: student.id, studentName: student.name, state: 'raised' };

function renderClass(user, overrides) {
  return renderApp({
    user,
    path: `sessions/${sessionId}/live`,
    routes: {
      'GET /sessions/:id': { ...session, status: 'live', ...overrides },
      'POST /sessions/:id/start': {},
      'POST /sessions/:id/end': {},
      'POST /sessions/:id/join': {
        roomUrl: 'https://institute.test/room',
        recorder: { ticket: 'ticket' },
      },
      'GET /batches/:id/materials': toPage([{ id: 'pdf-1', title: 'Notes', fileUrl: '/files/1' }]),
      'GET /files/:id/link': { url: 'https://institute.test/signed' },
    },
    socketReplies: {
      'class:join': () => ({ data: { state: classState, messages: [message], ownVote: null } }),
    },
  });
}

async function enterClass(user) {
  const app = await renderClass(user);
  await screen.findByLabelText('142 students attending');
  await postFromPage({ type: 'ready' });
  return app;
}

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

describe('a student', () => {
  test('waits for a scheduled class, and joins when it starts', async () => {
    const { server } = await renderClass(student, { status: 'scheduled' });
    await screen.findByText('This class has not started yet');

    server.routes['GET /sessions/:id'] = { ...session, status: 'live' };
    await advanceTime(5000);

    expect(await screen.findByText('Which axis?')).toBeVisible();
  });

  test.each([
    ['raised', false],
    ['allowed', true],
  ])('with a hand that is %s has isOn %s for the microphone', async (state, isOn) => {
    const { socket } = await enterClass(student);

    await socket.emitFromServer('hand:state', { sessionId, hand: { state, position: 2 } });

    expect(getLastPostToPage('setMicrophone')).toMatchObject({ isOn });
  });

  test('is told that the class is being recorded', async () => {
    await enterClass(student);

    await postFromPage({ type: 'state', isTeacherLive: true });

    expect(screen.getByLabelText('Recording')).toBeVisible();
  });

  test('is told when the teacher drops', async () => {
    const { socket } = await enterClass(student);

    await socket.emitFromServer('class:state', { ...classState, isTeacherPresent: false });

    expect(screen.getByText(/teacher’s connection dropped/)).toBeVisible();
  });

  test('still sees that their microphone is on after the teacher drops', async () => {
    const { socket } = await enterClass(student);
    await socket.emitFromServer('hand:state', { sessionId, hand: { state: 'allowed' } });
    await postFromPage({ type: 'state', microphone: 'on' });

    await socket.emitFromServer('class:state', { ...classState, isTeacherPresent: false });

    expect(screen.getByText(/Your microphone is on/)).toBeVisible();
  });

  test('sees "Reconnecting…" for 30 s, then "Left the class"', async () => {
    const { socket } = await enterClass(student);

    await act(async () => socket.disconnect('transport close'));
    await advanceTime(29_900);
    expect(screen.getByText('Reconnecting…')).toBeVisible();
    await advanceTime(100);

    expect(screen.getByText('Left the class')).toBeVisible();
  });

  test('loses a message that was deleted during a drop', async () => {
    const { socket } = await enterClass(student);
    await act(async () => socket.disconnect('transport close'));

    socket.replies['class:join'] = () => ({ data: { state: classState, messages: [] } });
    await act(async () => socket.connect());

    expect(screen.queryByText('Which axis?')).toBeNull();
  });

  test('keeps a message that the server refused', async () => {
    const { socket } = await enterClass(student);
    socket.replies['class:send-message'] = () => ({ error: { message: 'Slow chat is on.' } });

    await typeInto('Message the class', 'Why?');
    await pressButton('Send');

    expect(await screen.findByText(/Slow chat is on/)).toBeVisible();
    expect(screen.getByDisplayValue('Why?')).toBeVisible();
  });

  test('sees poll results only after answering', async () => {
    const { socket } = await enterClass(student);
    const poll = { id: 'poll-1', question: '', status: 'open', voteCounts: [1, 3, 0, 0] };
    await socket.emitFromServer('class:state', { ...classState, poll });
    expect(screen.queryByText('75%')).toBeNull();

    await pressButton('B', 'radio');

    expect(screen.getByRole('radio', { name: 'B, 75%' })).toBeChecked();
  });

  test("does not see an empty chat's hint over a poll", async () => {
    const { socket } = await enterClass(student);
    await socket.emitFromServer('class:message-deleted', { sessionId, messageId: message.id });
    expect(screen.getByText('Messages to the class appear here.')).toBeVisible();
    const poll = { id: 'poll-1', question: '', status: 'open', voteCounts: [0, 0, 0, 0] };

    await socket.emitFromServer('class:state', { ...classState, poll });

    expect(screen.queryByText('Messages to the class appear here.')).toBeNull();
  });

  test('has the current data saver choice marked for screen readers', async () => {
    await enterClass(student);

    await pressButton('Data saver');

    expect(screen.getByRole('radio', { name: /Best picture/ })).toBeChecked();
  });

  test('chooses sound only in the data saver', async () => {
    await enterClass(student);

    await pressButton('Data saver');
    await pressButton(/Sound only/, 'radio');

    expect(getLastPostToPage('setQuality')).toMatchObject({ quality: 'audio' });
  });

  test('loses the video when removed', async () => {
    const { socket } = await enterClass(student);

    await socket.emitFromServer('class:closed', { sessionId, reason: 'removed' });

    expect(screen.getByText('The teacher removed you from this class.')).toBeVisible();
    expect(screen.queryByTestId('web-view')).toBeNull();
  });

  test('can go back after being removed', async () => {
    const { socket } = await enterClass(student);
    await socket.emitFromServer('class:closed', { sessionId, reason: 'removed' });

    await pressButton('Go back');

    expect(screen.queryByText('Not in this class')).toBeNull();
  });
});

describe('a teacher', () => {
  test('cannot start more than 15 minutes early', async () => {
    await renderClass(teacher, { status: 'scheduled' });

    expect(await screen.findByRole('button', { name: 'Start class' })).toBeDisabled();
  });

  test('can retry a camera check that did not load', async () => {
    await renderClass(teacher, { status: 'scheduled' });
    fireEvent(await screen.findByTestId('web-view'), 'error');

    await pressButton('Try again');

    expect(screen.getByLabelText('Camera and microphone check')).toBeVisible();
  });

  test('starts the recorder with the class', async () => {
    await renderClass(teacher, { status: 'scheduled', startAt: TEST_NOW });

    await pressButton('Start class');
    await screen.findByLabelText('Live class video');
    await postFromPage({ type: 'ready' });

    expect(getLastPostToPage('recorder:start')).toMatchObject({ ticket: 'ticket' });
  });

  test('allows a raised hand', async () => {
    const { socket } = await enterClass(teacher);
    await socket.emitFromServer('hand:queue', { sessionId, hands: [hand] });

    await pressButton('Allow');

    expect(socket.sentEvents.at(-1)).toEqual({
      eventName: 'hand:allow',
      payload: { sessionId, studentId: student.id },
    });
  });

  test('sees in full screen that a hand is raised', async () => {
    const { socket } = await enterClass(teacher);
    await pressButton('Full screen');
    await socket.emitFromServer('hand:queue', { sessionId, hands: [hand] });

    await pressButton('1 raised hand');

    expect(screen.getByRole('button', { name: 'Allow' })).toBeVisible();
  });

  test("opens one of the batch's PDFs on the board", async () => {
    await enterClass(teacher);
    await postFromPage({ type: 'state', isPresenting: true });

    await pressButton('PDF');
    await pressButton('Notes');
    await advanceTime(100);

    expect(getLastPostToPage('openDocument').url).toBe('https://institute.test/signed');
  });

  test('gives a reloaded room page a new link to its PDF', async () => {
    await enterClass(teacher);

    await postFromPage({ type: 'documentNeeded', fileId: '1' });
    await advanceTime(100);

    expect(getLastPostToPage('restoreDocument')).toMatchObject({
      fileId: '1',
      url: 'https://institute.test/signed',
    });
  });

  test('keeps the room page after End until the recorder has stopped', async () => {
    await enterClass(teacher);
    await postFromPage({ type: 'recorder:state', isRecording: true, pendingCount: 0 });

    await pressButton('End class');
    await pressButton('End for everyone');
    await advanceTime(100);
    expect(getLastPostToPage('recorder:stop')).toBeDefined();
    expect(screen.getByLabelText('Live class video')).toBeVisible();
    await postFromPage({ type: 'recorder:state', isRecording: false, pendingCount: 0 });

    expect(screen.getByText('The class has ended')).toBeVisible();
  });
});
