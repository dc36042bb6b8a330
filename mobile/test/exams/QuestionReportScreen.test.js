import { screen } from '@testing-library/react-native';
import { teacher } from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';
import { exam, keyedQuestions } from './examRecords';

const CORRECTION_ROUTE = 'PATCH /tests/:id/questions/1';

function renderQuestions() {
  const items = [{ ...keyedQuestions[1], optionCounts: [6, 3] }];
  const routes = {
    'GET /tests/:id/questions': { title: exam.title, attemptCount: 10, items },
    [CORRECTION_ROUTE]: exam,
  };
  return renderApp({ user: teacher, path: `tests/${exam.id}/questions`, routes });
}

test('shows how the students answered', async () => {
  await renderQuestions();
  expect(await screen.findByText('6 students')).toBeVisible();
  expect(screen.getByText('30% correct · 1 skipped')).toBeVisible();
});

test('corrects the key', async () => {
  const { server } = await renderQuestions();
  await pressButton('Correct the key');
  await pressButton(/Speed/, 'radio');
  await pressButton('Save key');
  expect(server.getRequests(CORRECTION_ROUTE)).toMatchObject([{ body: { correctIndex: 0 } }]);
});

test('drops a question after a confirmation', async () => {
  const { server } = await renderQuestions();
  await pressButton('Drop question');
  await pressButton('Drop');
  expect(server.getRequests(CORRECTION_ROUTE)).toMatchObject([{ body: { isDropped: true } }]);
});
