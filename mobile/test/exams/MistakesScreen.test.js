import { screen } from '@testing-library/react-native';
import { toPage } from '../support/memoryServer';
import { student } from '../support/records';
import { renderApp } from '../support/renderApp';
import { exam, keyedQuestions } from './examRecords';

test('shows each wrong answer with its test and explanation', async () => {
  const paper = { ...exam, questions: [{ ...keyedQuestions[1], answer: 0 }] };
  const routes = { 'GET /me/mistakes': toPage([paper]) };
  await renderApp({ user: student, path: 'mistakes?topic=Vectors', routes });
  expect(await screen.findByText('Weekly mock · Question 2')).toBeVisible();
  expect(screen.getByText('It has a direction.')).toBeVisible();
});
