import { dropConnection } from '../support/memoryServer';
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
    id: expect.any(String),
    batchId: batch.id,
    kind: 'exam',
    title: 'Term exam',
    body: 'On Monday.',
  });
});

describe('after a lost reply', () => {
  let server;

  beforeEach(async () => {
    ({ server } = await renderApp({
      user: teacher,
      path: `edit-announcement?batchId=${batch.id}`,
      routes: { 'POST /announcements': dropConnection },
    }));
    await typeInto('Title', 'Term exam');
    await typeInto('Message', 'On Monday.');
    await pressButton('Send');
  });

  const listSentIds = () => server.getRequests('POST /announcements').map(({ body }) => body.id);

  test('a retry sends the same id', async () => {
    const [firstId] = listSentIds();

    await pressButton('Try again');

    expect(listSentIds()).toEqual([firstId, firstId]);
  });

  test('changed text gets a new id', async () => {
    await typeInto('Message', 'On Tuesday.');

    await pressButton('Try again');

    expect(new Set(listSentIds()).size).toBe(2);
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
