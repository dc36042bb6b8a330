import { screen } from '@testing-library/react-native';
import { teacher } from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';
import { buildQuestion, draftTest, renderEditor } from './support';

test('pages through the draft with its unsaved changes', async () => {
  await renderEditor(draftTest);
  await pressButton('Options for Question 1');
  await pressButton('Duplicate');

  await pressButton('Preview');
  await pressButton('Next');

  expect(screen.getByText('Question 2 of 4')).toBeVisible();
});

test('shows a stored test’s explanation only on request', async () => {
  const questions = [buildQuestion('Unit of force?', { explanation: 'By definition.' })];
  const routes = { 'GET /tests/:id/source': { ...draftTest, questions } };
  await renderApp({ user: teacher, path: 'preview-test?testId=test-1', routes });
  await screen.findByText('Unit of force?');
  expect(screen.queryByText('By definition.')).toBeNull();

  await pressButton('Show answers');

  expect(screen.getByText('By definition.')).toBeVisible();
});
