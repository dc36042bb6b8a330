import { screen } from '@testing-library/react-native';
import { failWith, toPage } from '../support/memoryServer';
import { batch, notification, session, student, teacher, TEST_NOW } from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';

function renderBatch(user, section = 'classes') {
  const recordedSession = {
    ...session,
    status: 'recorded',
    recordingSeconds: 3600,
    watchedSeconds: 900,
  };
  return renderApp({
    user,
    path: `batches/${batch.id}?section=${section}`,
    routes: {
      'GET /batches/:id': batch,
      'GET /batches/:id/sessions': ({ query }) =>
        toPage([query.period === 'past' ? recordedSession : session]),
      'GET /batches/:id/students': toPage([{ ...student, joinedAt: TEST_NOW }]),
      'DELETE /batches/:id/students/:studentId': null,
      'POST /batches/:id/join-code': batch,
    },
  });
}

test('a student sees upcoming classes without an add button', async () => {
  await renderBatch(student);

  expect(await screen.findByText('Today, 6:00 pm · 60 min')).toBeVisible();
  expect(screen.queryByText('Add class')).toBeNull();
});

test('a recorded class shows how much was watched', async () => {
  await renderBatch(student);

  await pressButton('Past', 'radio');

  expect(await screen.findByText(/25% watched/)).toBeVisible();
  expect(screen.getByText('Recorded')).toBeVisible();
});

test('cached content disappears once the server refuses the batch', async () => {
  const { server, notifier } = await renderBatch(student);
  await screen.findByText(session.title);

  server.routes['GET /batches/:id'] = failWith(404, 'This batch is no longer available.');
  await notifier.fireNotification(notification);

  expect(await screen.findByText('This batch is no longer available.')).toBeVisible();
  expect(screen.queryByText(session.title)).toBeNull();
});

test('a teacher removes a student after a confirmation', async () => {
  const { server } = await renderBatch(teacher, 'students');

  await pressButton(`Options for ${student.name}`);
  await pressButton('Remove from batch');
  await pressButton('Remove');

  expect(server.getRequests(`DELETE /batches/:id/students/${student.id}`)).toHaveLength(1);
});

test('a teacher renews the join code after a confirmation', async () => {
  const { server } = await renderBatch(teacher, 'students');

  await pressButton('Options for Join code');
  await pressButton('Make a new code');
  await pressButton('Make a new code');

  expect(server.getRequests('POST /batches/:id/join-code')).toHaveLength(1);
});
