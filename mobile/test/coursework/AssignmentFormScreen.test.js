import { mockPickedDocuments } from '../support/deviceMocks';
import { screen } from '@testing-library/react-native';
import { batch, teacher } from '../support/records';
import { pressButton, renderApp, typeInto } from '../support/renderApp';
import { assignment, pageFile } from './records';

const CREATE_ROUTE = 'POST /batches/:id/assignments';

function renderForm() {
  mockPickedDocuments({ name: 'questions.pdf' });
  return renderApp({
    user: teacher,
    path: `edit-assignment?batchId=${batch.id}`,
    routes: { [CREATE_ROUTE]: assignment, 'POST /files': pageFile },
  });
}

test('creates an assignment with an attachment, due in a week', async () => {
  const { server } = await renderForm();

  await typeInto('Title', 'Optics');
  await pressButton('Files');
  await pressButton('Create assignment');

  await screen.findByText('Assignment saved');
  expect(server.getRequests(CREATE_ROUTE)[0].body).toMatchObject({
    title: 'Optics',
    dueAt: '2027-01-14T15:30:00.000Z',
    fileUrls: [pageFile.url],
  });
});

test('refuses a maximum of 0 marks', async () => {
  await renderForm();
  await typeInto('Maximum marks', '0');
  await pressButton('Create assignment');
  expect(await screen.findByText('Enter a whole number from 1 to 1000.')).toBeVisible();
});

test('asks before discarding an attachment', async () => {
  await renderForm();
  await pressButton('Files');
  await pressButton('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
