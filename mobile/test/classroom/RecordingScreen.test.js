import { act, fireEvent, screen } from '@testing-library/react-native';
import { useAudioPlayer } from 'expo-audio';
import { session, student } from '../support/records';
import { pressButton, renderApp, setOnline } from '../support/renderApp';
import { getLastPostToPage, postFromPage } from './webViewMessages';

jest.mock('expo-audio', () => ({ useAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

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

const reportPosition = (seconds) => postFromPage({ type: 'status', seconds, isPlaying: true });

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

test('offers a retry when a new link fails as well', async () => {
  const { server } = await renderRecording();

  await postFromPage({ type: 'error' });
  await postFromPage({ type: 'error' });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeVisible();
  expect(server.getRequests('GET /sessions/:id/recording')).toHaveLength(2);
});

test('Listen only plays the audio file from the saved position', async () => {
  const methodNames = ['play', 'seekTo', 'setPlaybackRate', 'setActiveForLockScreen'];
  const player = Object.fromEntries(methodNames.map((name) => [name, jest.fn()]));
  player.addListener = jest.fn(() => ({ remove() {} }));
  useAudioPlayer.mockReturnValue(player);
  await renderRecording('?mode=listen');

  const [, handleStatus] = player.addListener.mock.lastCall;
  await act(async () => handleStatus({ isLoaded: true, currentTime: 0 }));

  expect(useAudioPlayer).toHaveBeenCalledWith('/audio');
  expect(player.seekTo).toHaveBeenCalledWith(300);
  expect(player.play).toHaveBeenCalled();
});
