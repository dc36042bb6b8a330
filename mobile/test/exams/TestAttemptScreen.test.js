import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@frontbench/rules/dates';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { hasUnsentAnswers, storeAttempt, useAttemptStore } from '../../src/stores/attemptStore';
import { dropConnection, failWith } from '../support/memoryServer';
import { student } from '../support/records';
import { pressButton, renderApp, setOnline } from '../support/renderApp';
import { exam, getTimeFromNow, questions, result } from './examRecords';

const SAVE_ROUTE = 'PUT /attempts/:id/answers';
const SUBMIT_ROUTE = 'POST /attempts/:id/submit';

const getTiming = () => ({ deadline: getTimeFromNow(1), serverTime: new Date().toISOString() });
const acceptSave = ({ body }) => ({ revision: body.revision, ...getTiming() });
const buildStaleReply = (sheet) => ({ isStale: true, revision: 5, ...sheet, ...getTiming() });
const chooseOption = (text) => pressButton(new RegExp(text), 'radio');
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Starts an attempt that has one minute left. */
async function renderAttempt() {
  const attempt = { id: 'attempt-1', testId: exam.id, title: exam.title, revision: 0 };
  const app = await renderApp({
    user: student,
    path: `tests/${exam.id}`,
    routes: {
      'GET /tests/:id': exam,
      'POST /tests/:id/attempt': () => ({
        ...attempt,
        questions,
        answers: [null, null],
        answerTimesMs: [0, 0],
        startedAt: getTimeFromNow(-29),
        ...getTiming(),
      }),
      [SAVE_ROUTE]: acceptSave,
      [SUBMIT_ROUTE]: attempt,
      'GET /tests/:id/result': result,
    },
  });
  await pressButton('Start test');
  await screen.findByText('Question 1 of 2');
  return { ...app, getLastBody: (route) => app.server.getRequests(route).at(-1).body };
}

describe('answering', () => {
  test('a tap is sent to the server', async () => {
    const { getLastBody } = await renderAttempt();
    await chooseOption('Joule');
    expect(getLastBody(SAVE_ROUTE)).toMatchObject({ answers: [1, null], revision: 1 });
  });

  test('a tap is in device storage at once, so killing the app cannot lose it', async () => {
    await renderAttempt();
    await setOnline(false);
    await chooseOption('Joule');
    const stored = await AsyncStorage.getItem(useAttemptStore.persist.getOptions().name);
    expect(JSON.parse(stored).state[exam.id].answers).toEqual([1, null]);
  });

  test('Clear answer removes the answer', async () => {
    const { getLastBody } = await renderAttempt();
    await chooseOption('Joule');
    await pressButton('Clear answer');
    expect(getLastBody(SAVE_ROUTE)).toMatchObject({ answers: [null, null], revision: 2 });
  });

  test('the grid shows which questions are answered and marked', async () => {
    await renderAttempt();
    await chooseOption('Joule');
    await pressButton('Mark for review');
    await pressButton('All questions');
    expect(screen.getByLabelText('Question 1, answered, marked for review')).toBeVisible();
  });

  test('the grid opens a question', async () => {
    await renderAttempt();
    await pressButton('All questions');
    await pressButton('Question 2, not answered');
    expect(screen.getByText(questions[1].text)).toBeVisible();
  });

  test('leaving asks first', async () => {
    await renderAttempt();
    await pressButton('Back');
    expect(await screen.findByText('Leave the test?')).toBeOnTheScreen();
  });
});

describe('syncing', () => {
  test('offline answers count as unsent', async () => {
    await renderAttempt();
    await setOnline(false);
    await chooseOption('Joule');
    expect(hasUnsentAnswers()).toBe(true);
  });

  test('a save that fails while the server restarts is retried within 10 seconds', async () => {
    const { server } = await renderAttempt();
    server.routes[SAVE_ROUTE] = dropConnection;
    await chooseOption('Joule');
    await screen.findByText('1 answer saved on this device only');
    server.routes[SAVE_ROUTE] = acceptSave;
    await advanceTime(10 * SECOND_MS);
    expect(screen.getByText('All answers saved')).toBeVisible();
  });

  test('answers from a second device are merged with this one’s', async () => {
    const { server, getLastBody } = await renderAttempt();
    const staleReply = buildStaleReply({ answers: [null, 1], answerTimesMs: [0, MINUTE_MS] });
    server.routes[SAVE_ROUTE] = jest.fn(acceptSave).mockReturnValueOnce(staleReply);
    await chooseOption('Newton');
    expect(getLastBody(SAVE_ROUTE)).toMatchObject({ answers: [0, 1], revision: 6 });
  });

  test('an offline answer gives way to a later one from a second device', async () => {
    const { server } = await renderAttempt();
    await setOnline(false);
    await chooseOption('Joule');
    server.routes[SAVE_ROUTE] = buildStaleReply({
      answers: [0, null],
      answerTimesMs: [29.5 * MINUTE_MS, 0],
    });
    await setOnline(true);
    expect(await screen.findByRole('radio', { name: /Newton/, checked: true })).toBeVisible();
  });

  test('the summary counts answers from a second device', async () => {
    const { server } = await renderAttempt();
    server.routes[SAVE_ROUTE] = buildStaleReply({ answers: [null, 1], answerTimesMs: [0, 1000] });
    await pressButton('All questions');
    expect(await screen.findByLabelText('Question 2, answered')).toBeVisible();
  });

  test('fetching the paper again keeps unsent answers', async () => {
    const { server } = await renderAttempt();
    await setOnline(false);
    await chooseOption('Joule');
    await act(() => storeAttempt(server.routes['POST /tests/:id/attempt']()));
    expect(screen.getByRole('radio', { name: /Joule/ })).toBeChecked();
  });

  test('the result opens when the teacher closes the test', async () => {
    const { server, socket } = await renderAttempt();
    server.routes[SAVE_ROUTE] = failWith(409, 'This attempt has ended.', { code: 'attempt_ended' });
    await socket.emitFromServer('attempt:deadline', { testId: exam.id });
    expect(await screen.findByText('3 / 8')).toBeVisible();
  });
});

describe('the timer', () => {
  test('submits at zero and opens the result', async () => {
    await renderAttempt();
    await advanceTime(MINUTE_MS);
    expect(await screen.findByText('3 / 8')).toBeVisible();
  });

  test.each([HOUR_MS, -HOUR_MS])('ignores a clock change of %i ms', async (changeMs) => {
    await renderAttempt();
    await setOnline(false);
    jest.setSystemTime(Date.now() + changeMs);
    await advanceTime(15 * SECOND_MS);
    expect(screen.getByLabelText(/Time left 0:4\d/)).toBeVisible();
  });

  test('offline, freezes the answers at zero and submits them on reconnecting', async () => {
    const { getLastBody } = await renderAttempt();
    await setOnline(false);
    await chooseOption('Joule');
    await advanceTime(MINUTE_MS);
    await screen.findByText('Time is up');
    await setOnline(true);
    await screen.findByText('3 / 8');
    expect(getLastBody(SUBMIT_ROUTE).answers).toEqual([1, null]);
  });
});
