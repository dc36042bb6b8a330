import { screen } from '@testing-library/react-native';
import { toPage } from '../support/memoryServer';
import { batch, course, student, teacher } from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';

const path = `courses/${course.id}`;
const routes = { 'GET /courses/:id': course, 'GET /batches': toPage([batch]) };

test("lists the student's own batches of the course", async () => {
  await renderApp({ user: student, path, routes });

  expect(await screen.findByText('Evening batch')).toBeVisible();
});

test('opens the edit form with the current values', async () => {
  await renderApp({ user: teacher, path, routes });

  await pressButton('Edit course');

  expect(await screen.findByLabelText('Description')).toHaveDisplayValue(course.description);
});
