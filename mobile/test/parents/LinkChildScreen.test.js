import { screen } from '@testing-library/react-native';
import { failWith, toPage } from '../support/memoryServer';
import { parent } from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';
import { pendingLink } from './records';

function openInviteLink(claimReply) {
  return renderApp({
    user: parent,
    path: 'link-child?inviteCode=ABCD2345',
    routes: { 'POST /parent-links/claim': claimReply, 'GET /parent-links': toPage([pendingLink]) },
  });
}

test('sends the code of an invite link and waits for approval', async () => {
  const { server } = await openInviteLink(pendingLink);

  await pressButton('Send request');

  expect(await screen.findByText('Waiting for your child to approve')).toBeVisible();
  expect(server.getRequests('POST /parent-links/claim')[0].body).toEqual({
    inviteCode: 'ABCD2345',
  });
});

test('shows why a code is refused', async () => {
  await openInviteLink(failWith(404, 'Code not found'));

  await pressButton('Send request');

  expect(await screen.findByText('Code not found')).toBeVisible();
});
