import { screen } from '@testing-library/react-native';
import { student } from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';
import { exam, keyedQuestions } from './examRecords';

function renderReview() {
  const items = keyedQuestions.map((question) => ({ ...question, answer: 0 }));
  const routes = { 'GET /tests/:id/review': { title: exam.title, items } };
  return renderApp({ user: student, path: `tests/${exam.id}/answers`, routes });
}

test('marks a wrong answer and explains it', async () => {
  await renderReview();
  expect(await screen.findByText('Your answer · Wrong')).toBeVisible();
  expect(screen.getByText('It has a direction.')).toBeVisible();
});

test('the Wrong filter hides correct answers', async () => {
  await renderReview();
  await pressButton('Wrong 1', 'radio');
  expect(screen.queryByText(keyedQuestions[0].text)).toBeNull();
});
