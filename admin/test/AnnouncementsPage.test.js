import { screen } from '@testing-library/react';
import { clickButton } from './support/actions';
import { createId, dropConnection, renderSite, toPage } from './support/renderSite';

async function sendAnnouncement(user) {
  await clickButton(user, 'Announce');
  await user.type(screen.getByLabelText('Title'), 'Holiday');
  await user.type(screen.getByLabelText('Message'), 'Closed on Monday.');
  await clickButton(user, 'Send to everyone');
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
  const { user } = renderSite('/announcements', {
    'GET /announcements': toPage([]),
    'POST /announcements': dropConnection,
  });

  await sendAnnouncement(user);

  await screen.findByRole('alert');
  expect(screen.getByLabelText('Message')).toHaveValue('Closed on Monday.');
});
