import { drawStroke } from '../support/deviceMocks';
import { screen } from '@testing-library/react-native';
import { teacher } from '../support/records';
import { pressButton, renderApp, typeInto } from '../support/renderApp';
import { answeredDoubt, PAGE_FILE_ID, pageFile } from './records';

test('sends a drawing that has no text', async () => {
  const { server } = await renderApp({
    user: teacher,
    path: `doubts/doubt-1/draw/${PAGE_FILE_ID}`,
    routes: { 'POST /doubts/:id/replies': answeredDoubt },
  });

  await drawStroke();
  await pressButton('Send');

  expect(server.getRequests('POST /doubts/:id/replies')[0].body.drawing).toMatchObject({
    fileUrl: pageFile.url,
    strokes: [{ color: 'red' }],
  });
});

test('keeps a typed explanation after the screen is closed', async () => {
  await renderApp({
    user: teacher,
    path: `doubts/${answeredDoubt.id}`,
    routes: { 'GET /doubts/:id': { ...answeredDoubt, replies: [] } },
  });
  await pressButton('Draw on this photo');
  await typeInto('Add an explanation', 'Resolve the forces first.');

  await pressButton('Back');
  await pressButton('Draw on this photo');

  expect(await screen.findByLabelText('Add an explanation')).toHaveDisplayValue(
    'Resolve the forces first.',
  );
});
