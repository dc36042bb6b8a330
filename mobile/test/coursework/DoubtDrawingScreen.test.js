import { drawStroke } from '../support/deviceMocks';
import { teacher } from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';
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
