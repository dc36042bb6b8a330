import { act, screen } from '@testing-library/react-native';
import { failWith, toPage } from '../support/memoryServer';
import { course, teacher } from '../support/records';
import { pressButton, renderApp, typeInto } from '../support/renderApp';

function renderCourseForm(saveReply) {
  return renderApp({
    user: teacher,
    path: 'edit-course',
    routes: { 'POST /courses': saveReply, 'GET /courses/:id': course, 'GET /batches': toPage([]) },
  });
}

test('creates a course and opens it', async () => {
  const { server } = await renderCourseForm(course);

  await typeInto('Course title', ' Physics ');
  await pressButton('Create course');

  expect(await screen.findByText(course.description)).toBeVisible();
  expect(server.getRequests('POST /courses')[0].body).toEqual({
    id: expect.any(String),
    title: 'Physics',
    description: '',
  });
});

test('shows a missing title beside its field and sends nothing', async () => {
  const { server } = await renderCourseForm(course);

  await pressButton('Create course');

  expect(await screen.findByText('Enter a title.')).toBeVisible();
  expect(server.getRequests('POST /courses')).toEqual([]);
});

test('keeps the typed text after a server failure', async () => {
  await renderCourseForm(failWith(503, 'The server is busy.'));

  await typeInto('Course title', 'Physics');
  await pressButton('Create course');

  expect(await screen.findByText('The server is busy.')).toBeVisible();
  expect(screen.getByLabelText('Course title')).toHaveDisplayValue('Physics');
});

test('asks before discarding typed text', async () => {
  await renderCourseForm(course);

  await typeInto('Course title', 'Physics');
  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a save that finishes after the form was left opens nothing', async () => {
  let finishSave;
  await renderCourseForm(() => new Promise((resolve) => (finishSave = resolve)));
  await typeInto('Course title', 'Physics');
  await pressButton('Create course');
  await pressButton('Back');
  await pressButton('Discard');

  await act(async () => finishSave(course));

  expect(screen.getByRole('heading', { name: /^Good evening/ })).toBeVisible();
});
