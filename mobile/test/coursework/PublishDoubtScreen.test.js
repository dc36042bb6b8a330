import { batch, teacher } from '../support/records';
import { pressButton, renderApp, typeInto } from '../support/renderApp';
import { pageFile } from './records';

test('publishes the text as the teacher edited it', async () => {
  const draft = {
    batchId: batch.id,
    question: 'Why?',
    questionImageUrl: pageFile.url,
    answer: 'Take torques.',
    answerImageUrls: [],
  };
  const { server } = await renderApp({
    user: teacher,
    path: 'doubts/doubt-1/publish',
    routes: { 'GET /doubts/:id/publication': draft, 'POST /doubts/:id/publication': {} },
  });

  await typeInto('Title', 'Friction in rolling');
  await typeInto('Question', 'Which way does friction act?');
  await pressButton('Publish');

  expect(server.getRequests('POST /doubts/:id/publication')[0].body).toMatchObject({
    title: 'Friction in rolling',
    question: 'Which way does friction act?',
    answer: 'Take torques.',
  });
});
