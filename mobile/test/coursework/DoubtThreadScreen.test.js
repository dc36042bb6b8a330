import '../support/deviceMocks';
import { screen } from '@testing-library/react-native';
import { dropConnection } from '../support/memoryServer';
import { student } from '../support/records';
import { pressButton, renderApp, setOnline, typeInto } from '../support/renderApp';
import { answeredDoubt, pageFile } from './records';

const REPLY_ROUTE = 'POST /doubts/:id/replies';

function renderThread() {
  return renderApp({
    user: student,
    path: `doubts/${answeredDoubt.id}`,
    routes: {
      'GET /doubts/:id': answeredDoubt,
      [REPLY_ROUTE]: answeredDoubt,
      'POST /files': pageFile,
      'POST /doubts/:id/close': {},
    },
  });
}

test('sends a follow-up with a photo', async () => {
  const { server } = await renderThread();

  await pressButton('Add a photo');
  await pressButton('Choose from gallery');
  await typeInto('Ask a follow-up', 'Like this?');
  await pressButton('Send');

  expect(server.getRequests(REPLY_ROUTE)[0].body).toMatchObject({
    text: 'Like this?',
    imageUrl: pageFile.url,
  });
  expect(screen.getByLabelText('Ask a follow-up')).toHaveDisplayValue('');
});

test('retries a failed follow-up with the same text and clientId', async () => {
  const { server } = await renderThread();
  server.routes[REPLY_ROUTE] = dropConnection;
  await typeInto('Ask a follow-up', 'About which point?');

  await pressButton('Send');
  await screen.findByText(/^Not sent/);
  await pressButton('Send');

  const [firstRequest, secondRequest] = server.getRequests(REPLY_ROUTE);
  expect(secondRequest.body).toEqual(firstRequest.body);
});

test('disables Send while offline', async () => {
  await renderThread();
  await typeInto('Ask a follow-up', 'About which point?');
  await setOnline(false);
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('closing removes the composer', async () => {
  const { server } = await renderThread();
  await pressButton('Close doubt');
  server.routes['GET /doubts/:id'] = { ...answeredDoubt, status: 'closed' };

  await pressButton('Close it');

  await screen.findByText('Closed');
  expect(screen.queryByLabelText('Ask a follow-up')).toBeNull();
});
