import { screen } from '@testing-library/react-native';
import { toPage } from '../support/memoryServer';
import { student, teacher } from '../support/records';
import { renderApp } from '../support/renderApp';
import { exam, getTimeFromNow } from './examRecords';

test.each([
  ['Writing until 5:50 pm', getTimeFromNow(20)],
  ['Not started', null],
])('shows a student as “%s”', async (expectedText, deadline) => {
  const routes = {
    'GET /tests/:id': exam,
    'GET /tests/:id/unsubmitted': toPage([{ ...student, deadline }]),
  };
  await renderApp({ user: teacher, path: `tests/${exam.id}/unsubmitted`, routes });
  expect(await screen.findByText(expectedText)).toBeVisible();
});
