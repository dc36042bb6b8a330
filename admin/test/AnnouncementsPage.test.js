import { screen, waitFor } from '@testing-library/react';
import { clickButton } from './support/actions';
import { createId, dropConnection, renderSite, toPage } from './support/renderSite';

async function sendAnnouncement(user) {
  await clickButton(user, 'New announcement');
  await user.type(screen.getByLabelText('Title'), 'Holiday');
  await user.type(screen.getByLabelText('Message'), 'Closed on Monday.');
  await clickButton(user, 'Send to everyone');
}

function renderWithFailingSend() {
  return renderSite('/announcements', {
    'GET /announcements': toPage([]),
    'POST /announcements': dropConnection,
  });
}

test('a sent announcement appears in the list', async () => {
  const announcements = [];
  const { user } = renderSite('/announcements', {
    'GET /announcements': () => toPage(announcements),
    'POST /announcements': ({ body }) =>
      announcements.push({ ...body, id: createId(1), createdAt: '2027-01-04T04:30:00Z' }),
  });

  await sendAnnouncement(user);

  expect(await screen.findByRole('row', { name: /Holiday.*Everyone/ })).toBeVisible();
});

test('a failed send keeps the message', async () => {
  const { user } = renderWithFailingSend();

  await sendAnnouncement(user);

  await screen.findByRole('alert');
  expect(screen.getByLabelText('Message')).toHaveValue('Closed on Monday.');
});

test('a retry repeats the id of the failed send', async () => {
  const { user, server } = renderWithFailingSend();
  await sendAnnouncement(user);
  await screen.findByRole('alert');

  await clickButton(user, 'Send to everyone');

  await waitFor(() => expect(server.getRequests('POST /announcements')).toHaveLength(2));
  const [first, second] = server.getRequests('POST /announcements');
  expect(second.body.id).toMatch(first.body.id);
});
