import { DAY_MS } from '@frontbench/rules/dates';
import { screen } from '@testing-library/react';
import { clickButton, expectRequest } from './support/actions';
import { student } from './support/records';
import { renderSite, toPage } from './support/renderSite';

function renderRequest(ageDays) {
  const deletionRequestedAt = new Date(Date.now() - ageDays * DAY_MS);
  return renderSite('/deletion-requests', {
    'GET /deletion-requests': toPage([{ ...student, deletionRequestedAt }]),
    'POST /users/:id/erase': {},
  });
}

test.each([
  [3, '25 days left'],
  [29, 'Due now'],
])('a request that is %i days old shows "%s"', async (ageDays, expectedText) => {
  renderRequest(ageDays);

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test('erases only after confirmation', async () => {
  const { user, server } = renderRequest(3);

  await clickButton(user, /Erase now/);
  expect(server.getRequests('POST /users/:id/erase')).toEqual([]);
  await clickButton(user, 'Erase for good');

  await expectRequest(server, 'POST /users/:id/erase', { params: { id: student.id } });
});
