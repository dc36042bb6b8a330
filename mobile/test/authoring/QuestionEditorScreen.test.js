import { screen } from '@testing-library/react-native';
import { acceptUpload } from '../support/deviceMocks';
import { pressButton, typeInto } from '../support/renderApp';
import { buildQuestion, draftTest, renderEditor } from './support';

async function openNewQuestion(routes) {
  const server = await renderEditor(draftTest, routes);
  await pressButton('Add question');
  return server;
}

test('adds a question with the marks of the one before it', async () => {
  const server = await openNewQuestion();

  await typeInto('Question', 'Unit of tension?');
  await typeInto('Option A', 'Joule');
  await typeInto('Option B', 'Newton');
  await pressButton('B is correct', 'radio');
  await pressButton('Units');
  await pressButton('Done');
  await pressButton('Save draft');

  const { questions } = server.getRequests('PUT /tests/:id')[0].body;
  expect(questions[3]).toEqual(buildQuestion('Unit of tension?', { topic: 'Units' }));
});

test('shows what is missing beside each field', async () => {
  await openNewQuestion();
  await typeInto('Option A', 'Joule');

  await pressButton('Done');

  expect(await screen.findByText('Enter the question.')).toBeVisible();
  expect(screen.getByText('Enter this option.')).toBeVisible();
  expect(screen.getByText('Choose the correct option.')).toBeVisible();
});

test('names the first problem above the buttons', async () => {
  await openNewQuestion();
  await typeInto('Question', 'Unit of tension?');
  await typeInto('Option A', 'Joule');

  await pressButton('Done');

  expect(await screen.findByText('Option B is empty.')).toBeVisible();
});

test('keeps the key on its option when an earlier option is removed', async () => {
  await openNewQuestion();
  await pressButton('Add option');
  await pressButton('C is correct', 'radio');

  await pressButton('Remove option A');

  expect(screen.getByRole('radio', { name: 'B is correct' })).toBeChecked();
});

test('keeps an unfinished question, and names it when saving', async () => {
  await openNewQuestion();
  await typeInto('Question', 'Half written');
  await pressButton('Back');

  await pressButton('Publish');

  expect(await screen.findByText('Finish or remove question 4 first.')).toBeVisible();
});

test('warns of a formula that cannot be drawn', async () => {
  const problems = { '$\\fra$': 'The formula cannot be drawn.' };
  await openNewQuestion({ 'POST /formulae/preview': { formulae: null, problems } });

  await typeInto('Question', 'Find $\\fra$');

  expect(await screen.findByText('The formula cannot be drawn.')).toBeVisible();
});

test('uploads a picture for the question', async () => {
  await openNewQuestion({ 'POST /files': acceptUpload });

  await pressButton('Add picture');
  await pressButton('Choose from gallery');

  expect(await screen.findByRole('button', { name: 'Remove picture' })).toBeVisible();
});
