import { screen } from '@testing-library/react-native';
import { dropConnection, failWith } from '../support/memoryServer';
import { pressButton, typeInto } from '../support/renderApp';
import { draftTest, renderEditor } from './support';

async function saveDraft(server) {
  await pressButton('Save draft');
  await screen.findByText('Draft saved');
  return server.getRequests('PUT /tests/:id')[0].body;
}

test('publishes a draft at the revision that it loaded', async () => {
  const server = await renderEditor(draftTest);

  await pressButton('Publish');
  await pressButton('Publish test');

  expect(await screen.findByText('Test published')).toBeOnTheScreen();
  expect(server.getRequests('PUT /tests/:id')[0].body).toMatchObject({
    isDraft: false,
    revision: 3,
  });
});

test('publishes nothing unless the teacher confirms', async () => {
  const server = await renderEditor(draftTest);

  await pressButton('Publish');
  await pressButton('Cancel');

  expect(server.getRequests('PUT /tests/:id')).toEqual([]);
});

test('refuses to publish a test without questions', async () => {
  await renderEditor(null);
  await typeInto('Title', 'Mock');

  await pressButton('Publish');

  expect(await screen.findByText('Add at least one question.')).toBeVisible();
});

test('moves a question to a typed number', async () => {
  const server = await renderEditor(draftTest);
  await pressButton('Options for Question 3');
  await pressButton('Move to…');

  await typeInto('New number', '1');
  await pressButton('Move');

  expect((await saveDraft(server)).questions[0].text).toBe('Unit of thrust?');
});

test('sets the marks of every question at once', async () => {
  await renderEditor(draftTest);
  await pressButton('Set marks');

  await typeInto('Marks', '2');
  await pressButton('Apply to all');

  expect(await screen.findByText('3 questions · 6 marks')).toBeVisible();
});

test('retries a new test with the same id', async () => {
  const server = await renderEditor(null, { 'POST /batches/:id/tests': dropConnection });
  await typeInto('Title', 'Mock');
  await pressButton('Save draft');
  await screen.findByText(/Could not reach the server/);

  await pressButton('Save draft');

  const [firstRequest, secondRequest] = server.getRequests('POST /batches/:id/tests');
  expect(secondRequest.body).toEqual({ ...firstRequest.body, id: expect.any(String) });
  expect(secondRequest.body.id).toBe(firstRequest.body.id);
});

test('asks before replacing a version that someone else saved', async () => {
  await renderEditor(draftTest, {
    'PUT /tests/:id': failWith(409, 'Changed.', { code: 'test_changed' }),
  });

  await pressButton('Save draft');

  expect(await screen.findByText('Replace the newer version?')).toBeOnTheScreen();
});

test('offers no adding, removing or reordering once attempts exist', async () => {
  await renderEditor({ ...draftTest, publishedAt: draftTest.opensAt, hasAttempts: true });

  expect(screen.getByText(/Students have started this test/)).toBeVisible();
  expect(
    screen.queryByRole('button', { name: /Add question|Import|Options for Question/ }),
  ).toBeNull();
});

test('deletes a test after a confirmation', async () => {
  await renderEditor(draftTest, { 'DELETE /tests/:id': {} });
  await pressButton('Options for Weekly mock 8');

  await pressButton('Delete test');
  await pressButton('Delete');

  expect(await screen.findByText('Test deleted')).toBeOnTheScreen();
});
