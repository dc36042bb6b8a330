import { screen } from '@testing-library/react-native';
import { announcement, student, teacher } from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';

function renderAnnouncement(user, canEdit) {
  const routes = {
    'GET /announcements/:id': { ...announcement, canEdit },
    'DELETE /announcements/:id': null,
  };
  return renderApp({ user, path: `announcements/${announcement.id}`, routes });
}

test('shows the author, audience and local time', async () => {
  await renderAnnouncement(student, false);

  expect(
    await screen.findByText('Meera Iyer · To Physics, Evening batch · Today, 3:30 pm'),
  ).toBeVisible();
});

test('a teacher deletes it after a confirmation', async () => {
  const { server } = await renderAnnouncement(teacher, true);

  await pressButton('Options for Announcement');
  await pressButton('Delete');
  await pressButton('Delete');

  expect(server.getRequests('DELETE /announcements/:id')).toHaveLength(1);
});
