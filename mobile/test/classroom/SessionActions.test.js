import { MAX_VIDEO_BYTES } from '@frontbench/rules/recordings';
import { act, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import KeepAwake from '../../src/components/classroom/KeepAwake';
import { session, student, teacher } from '../support/records';
import { pressButton, renderApp, setOnline } from '../support/renderApp';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const recorded = { status: 'recorded', recordingSeconds: 3600, watchedSeconds: 300 };

function renderSession(user, overrides) {
  const routes = {
    'GET /sessions/:id': { ...session, ...overrides },
    'POST /sessions/:id/recording': {},
    'DELETE /sessions/:id/recording': {},
  };
  return renderApp({ user, path: `sessions/${session.id}`, routes });
}

async function chooseVideo(size) {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///a.mp4', name: 'a.mp4', size }] });
  await pressButton(/Upload a video/);
}

test('offline, a student cannot open a recording', async () => {
  await renderSession(student, recorded);
  await screen.findByText('5:00 of 1:00:00 watched');

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Watch recording' })).toBeDisabled();
});

test('a teacher uploads a video', async () => {
  await renderSession(teacher, { status: 'ended' });

  await chooseVideo(1000);

  expect(await screen.findByText('Video uploaded')).toBeOnTheScreen();
});

describe('during an upload', () => {
  let failUpload;

  beforeEach(async () => {
    const { server } = await renderSession(teacher, { status: 'ended' });
    server.routes['POST /sessions/:id/recording'] = () =>
      new Promise((resolve, reject) => (failUpload = reject));
    await chooseVideo(1000);
    await screen.findByLabelText('Uploading the video');
  });

  test('the screen stays awake', () => {
    expect(screen.UNSAFE_queryByType(KeepAwake)).not.toBeNull();
  });

  test('a failure is reported to a teacher who has left the screen', async () => {
    await pressButton('Back');

    await act(async () => failUpload(new Error('Network Error')));

    expect(await screen.findByText(/The video was not uploaded/)).toBeOnTheScreen();
  });
});

test('an oversized video is refused before it is sent', async () => {
  const { server } = await renderSession(teacher, { status: 'ended' });

  await chooseVideo(MAX_VIDEO_BYTES + 1);

  expect(await screen.findByText(/is too large/)).toBeVisible();
  expect(server.getRequests('POST /sessions/:id/recording')).toEqual([]);
});

test('a recording is deleted only after confirmation', async () => {
  const { server } = await renderSession(teacher, recorded);

  await pressButton('Delete recording');
  expect(server.getRequests('DELETE /sessions/:id/recording')).toEqual([]);
  await pressButton('Delete');

  expect(await screen.findByText('Recording deleted')).toBeOnTheScreen();
});
