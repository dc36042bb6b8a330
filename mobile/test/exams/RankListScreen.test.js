import { screen } from '@testing-library/react-native';
import { toPage } from '../support/memoryServer';
import { teacher } from '../support/records';
import { renderApp } from '../support/renderApp';
import { exam, rankedAttempt } from './examRecords';

function renderRankList(attempt) {
  const routes = { 'GET /tests/:id': exam, 'GET /tests/:id/attempts': toPage([attempt]) };
  return renderApp({ user: teacher, path: `tests/${exam.id}/ranks`, routes });
}

test('shows how late an attempt arrived', async () => {
  await renderRankList(rankedAttempt);
  expect(await screen.findByText('Percentile 96.6 · Arrived 1 h 5 min late')).toBeVisible();
});

test('an erased student’s row is not a link', async () => {
  await renderRankList({ ...rankedAttempt, studentId: null, name: 'Former student' });
  await screen.findByText('Former student');
  expect(screen.queryByRole('button', { name: /Former student/ })).toBeNull();
});
