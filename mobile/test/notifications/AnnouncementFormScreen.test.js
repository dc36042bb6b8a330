import { announcement, batch, teacher } from '../support/records';
import { pressButton, renderApp, typeInto } from '../support/renderApp';

const routes = {
  'POST /announcements': announcement,
  'GET /announcements/:id': announcement,
  'PUT /announcements/:id': announcement,
};

test('sends an announcement of the chosen kind to the batch', async () => {
  const { server } = await renderApp({
    user: teacher,
    path: `edit-announcement?batchId=${batch.id}`,
    routes,
  });

  await pressButton('Exam', 'radio');
  await typeInto('Title', 'Term exam');
  await typeInto('Message', 'On Monday.');
  await pressButton('Send');

  expect(server.getRequests('POST /announcements')[0].body).toEqual({
    batchId: batch.id,
    kind: 'exam',
    title: 'Term exam',
    body: 'On Monday.',
  });
});

test('an edit keeps the untouched fields', async () => {
  const { server } = await renderApp({
    user: teacher,
    path: `edit-announcement?announcementId=${announcement.id}`,
    routes,
  });

  await typeInto('Title', 'Revision on Sunday');
  await pressButton('Save');

  expect(server.getRequests('PUT /announcements/:id')[0].body).toEqual({
    kind: announcement.kind,
    title: 'Revision on Sunday',
    body: announcement.body,
  });
});
