import { screen } from '@testing-library/react-native';
import { toPage } from '../support/memoryServer';
import { batch, student, teacher } from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';
import { exam, result } from './examRecords';

const finishedExam = { ...exam, status: 'closed', rankedCount: 148, attempt: result };

function renderTests(user) {
  const routes = {
    'GET /batches/:id': batch,
    'GET /batches/:id/tests': ({ query }) =>
      toPage([query.period === 'current' ? exam : finishedExam]),
  };
  return renderApp({ user, path: `batches/${batch.id}?section=tests`, routes });
}

test('a finished test shows the student’s rank', async () => {
  await renderTests(student);
  await pressButton('Finished', 'radio');
  expect(await screen.findByText(/Rank 6 of 148/)).toBeVisible();
});

test.each([
  [teacher, 1],
  [student, 0],
])('only a teacher can add a test (%#)', async (user, expectedButtonCount) => {
  await renderTests(user);
  await screen.findByText(exam.title);
  expect(screen.queryAllByRole('button', { name: 'Add test' })).toHaveLength(expectedButtonCount);
});
