import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useAudioPlayer } from 'expo-audio';
import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import KeepAwake from '../../src/components/classroom/KeepAwake';
import { session, student } from '../support/records';
import { pressButton, renderApp, setOnline } from '../support/renderApp';
import { getLastPostToPage, postFromPage } from '../support/webViewMessages';

jest.mock('expo-audio', () => ({ useAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-screen-orientation', () => ({
  OrientationLock: { LANDSCAPE: 'landscape' },
  lockAsync: jest.fn(async () => {}),
  unlockAsync: jest.fn(async () => {}),
}));

async function renderRecording(query = '') {
  const app = await renderApp({
    user: student,
    path: `sessions/${session.id}/recording${query}`,
    routes: {
      'GET /sessions/:id': { ...session, status: 'recorded' },
      'GET /sessions/:id/recording': {
        videoUrl: '/video',
        audioUrl: '/audio',
        durationSeconds: 3600,
      },
      'GET /sessions/:id/position': { seconds: 300 },
      'PUT /sessions/:id/position': {},
    },
  });
  await screen.findByText('5:00');
  return app;
}

const reportPosition = (seconds) =>
  postFromPage({ type: 'status', seekId: 0, seconds, isPlaying: true });

test('starts at the saved position', async () => {
  await renderRecording();

  await postFromPage({ type: 'ready' });

  expect(getLastPostToPage('load')).toMatchObject({ url: '/video', seconds: 300 });
});

test('saves the position on leaving', async () => {
  const { server } = await renderRecording();
  await reportPosition(302.6);

  await pressButton('Back');

  expect(server.getRequests('PUT /sessions/:id/position')).toMatchObject([
    { body: { seconds: 302 } },
  ]);
});

test('reports what was played and not what was skipped', async () => {
  const { server } = await renderRecording();
  for (const seconds of [300, 301, 302, 3598, 3599]) await reportPosition(seconds);

  await pressButton('Back');

  expect(server.getRequests('PUT /sessions/:id/position').at(-1).body.playedRanges).toEqual([
    { startSeconds: 300, endSeconds: 302 },
    { startSeconds: 3598, endSeconds: 3599 },
  ]);
});

test('a slow save cannot overwrite a newer position', async () => {
  const { server } = await renderRecording();
  let finishSave;
  server.routes['PUT /sessions/:id/position'] = () =>
    new Promise((resolve) => (finishSave = resolve));
  for (const seconds of [400, 500, 600]) await reportPosition(seconds);

  await act(async () => finishSave({}));

  const requests = server.getRequests('PUT /sessions/:id/position');
  expect(requests.map(({ body }) => body.seconds)).toEqual([400, 600]);
});

test('lets the screen sleep while paused', async () => {
  await renderRecording();
  expect(screen.UNSAFE_queryByType(KeepAwake)).not.toBeNull();

  await pressButton('Pause');

  expect(screen.UNSAFE_queryByType(KeepAwake)).toBeNull();
});

test('holds landscape only while in full screen', async () => {
  await renderRecording();

  await pressButton('Full screen');
  expect(lockAsync).toHaveBeenCalledWith(OrientationLock.LANDSCAPE);
  await pressButton('Exit full screen');

  expect(unlockAsync).toHaveBeenCalledTimes(1);
});

test('reloads a web view that fails after its page had loaded', async () => {
  await renderRecording();
  await postFromPage({ type: 'ready' });
  const failedWebView = screen.getByTestId('web-view');

  fireEvent(failedWebView, 'error');
  await act(() => jest.advanceTimersByTimeAsync(3000));

  expect(failedWebView).not.toBeOnTheScreen();
  expect(screen.getByTestId('web-view')).toBeOnTheScreen();
});

test('a late status does not undo a skip', async () => {
  await renderRecording();
  await pressButton('Forward 10 seconds');
  await reportPosition(300);

  await pressButton('Forward 10 seconds');

  expect(getLastPostToPage('seek')).toMatchObject({ seconds: 320 });
});

test('a screen reader can seek', async () => {
  await renderRecording();

  fireEvent(screen.getByLabelText('Position'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  expect(getLastPostToPage('seek')).toMatchObject({ seconds: 290 });
});

test('stops while offline, and resumes at the same position', async () => {
  await renderRecording();
  await reportPosition(420);

  await setOnline(false);
  expect(screen.getByText('Recordings play only while you are online.')).toBeVisible();
  await setOnline(true);
  await postFromPage({ type: 'ready' });

  expect(getLastPostToPage('load')).toMatchObject({ seconds: 420 });
});

test('a paused recording stays paused when the network returns', async () => {
  await renderRecording();
  await pressButton('Pause');

  await setOnline(false);
  await setOnline(true);
  await postFromPage({ type: 'ready' });

  expect(getLastPostToPage('load')).toMatchObject({ isPlaying: false });
});

test('offers a retry when a new link fails as well', async () => {
  const { server } = await renderRecording();

  await postFromPage({ type: 'error' });
  await postFromPage({ type: 'error' });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeVisible();
  expect(server.getRequests('GET /sessions/:id/recording')).toHaveLength(2);
});

describe('Listen only', () => {
  let player;

  beforeEach(async () => {
    const methodNames = ['play', 'pause', 'seekTo', 'setPlaybackRate', 'setActiveForLockScreen'];
    player = Object.fromEntries(methodNames.map((name) => [name, jest.fn()]));
    player.addListener = jest.fn(() => ({ remove() {} }));
    useAudioPlayer.mockReturnValue(player);
    await renderRecording('?mode=listen');
  });
  afterEach(() => act(async () => focusManager.setFocused(undefined)));

  function reportAudioStatus(status) {
    const [, handleStatus] = player.addListener.mock.lastCall;
    return act(async () => handleStatus({ isLoaded: true, currentTime: 0, ...status }));
  }

  test('plays the audio file from exactly the saved position', async () => {
    await reportAudioStatus();

    expect(useAudioPlayer).toHaveBeenCalledWith('/audio');
    expect(player.seekTo).toHaveBeenCalledWith(300, 0, 0);
    expect(player.play).toHaveBeenCalled();
  });

  test('does not start if it was paused while loading', async () => {
    await pressButton('Pause');

    await reportAudioStatus();

    expect(player.play).not.toHaveBeenCalled();
  });

  test('does not call a player that was released during the first seek', async () => {
    let finishSeek;
    player.seekTo.mockReturnValue(new Promise((resolve) => (finishSeek = resolve)));
    await reportAudioStatus();

    await pressButton('Back');
    await act(async () => finishSeek());

    expect(player.setActiveForLockScreen).not.toHaveBeenCalled();
  });

  test('still offers Pause while it waits for data', async () => {
    await reportAudioStatus();
    player.paused = false;

    await reportAudioStatus({ currentTime: 300, playing: false, isBuffering: true });

    expect(screen.getByRole('button', { name: 'Pause' })).toBeVisible();
  });

  test('keeps its player through a drop while the screen is locked', async () => {
    await reportAudioStatus();
    await reportAudioStatus({ currentTime: 300, playing: true });
    await act(async () => focusManager.setFocused(false));

    await setOnline(false);

    expect(screen.getByText(/Sound only/)).toBeVisible();
  });
});
