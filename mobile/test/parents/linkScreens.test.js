import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { toPage } from '../support/memoryServer';
import { parent, student } from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';
import { activeLink, pendingLink } from './records';

function renderLinks(user, link) {
  return renderApp({
    user,
    path: 'profile/family',
    routes: {
      'GET /parent-links': toPage([link]),
      'POST /parent-links/:id/approve': activeLink,
      'DELETE /parent-links/:id': {},
    },
  });
}

test('shares an invite with its address', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({});
  await renderLinks(student, { ...pendingLink, parentId: null });

  await pressButton('Share');

  expect(Share.share).toHaveBeenCalledWith({
    message: expect.stringContaining('https://institute.test/app/link-child?inviteCode=ABCD2345'),
  });
});

test('a student approves a request', async () => {
  await renderLinks(student, pendingLink);

  await pressButton('Approve');

  expect(await screen.findByText('Parent linked')).toBeOnTheScreen();
});

test('a student declines a request after a confirmation', async () => {
  const { server } = await renderLinks(student, pendingLink);
  await pressButton('Decline');
  server.routes['GET /parent-links'] = toPage([]);

  await pressButton('Decline request');

  expect(await screen.findByText('No parent linked')).toBeVisible();
  expect(server.getRequests('DELETE /parent-links/link-1')).toHaveLength(1);
});

test('a parent is asked before unlinking a child', async () => {
  await renderLinks(parent, activeLink);

  await pressButton('Unlink Asha Verma');

  expect(await screen.findByText('Unlink Asha Verma?')).toBeOnTheScreen();
});
