import { screen } from '@testing-library/react-native';
import { toPage } from '../support/memoryServer';
import { batch, student } from '../support/records';
import { pressButton, renderApp, typeInto } from '../support/renderApp';
import { answeredDoubt } from './records';

function renderMyDoubts() {
  return renderApp({
    user: student,
    path: 'doubts',
    routes: { 'GET /doubts': toPage([answeredDoubt]), 'GET /batches': toPage([batch]) },
  });
}

test('lists each doubt with its status', async () => {
  await renderMyDoubts();
  expect(await screen.findByText(answeredDoubt.note)).toBeVisible();
  expect(screen.getByText('Answered')).toBeVisible();
});

test('resumes an unsent draft', async () => {
  await renderMyDoubts();
  await pressButton('Ask a doubt');
  await typeInto('Note (optional)', 'Why?');
  await pressButton('Back');

  await pressButton('Finish my doubt');

  expect(await screen.findByLabelText('Note (optional)')).toHaveDisplayValue('Why?');
});
