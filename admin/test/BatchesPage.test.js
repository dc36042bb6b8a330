import { screen } from '@testing-library/react';
import { clickButton, expectRequest } from './support/actions';
import { batch, course } from './support/records';
import { renderSite, toPage } from './support/renderSite';

const renderBatches = () =>
  renderSite('/batches', {
    'GET /batches': toPage([batch]),
    'GET /courses': toPage([course]),
    'POST /courses': course,
  });

test('marks a batch that has no teacher', async () => {
  renderBatches();

  expect(await screen.findByRole('row', { name: /Evening batch.*No teacher/ })).toBeVisible();
});

test('lists archived batches on request', async () => {
  const { user, server } = renderBatches();

  await user.selectOptions(await screen.findByLabelText('Status'), 'Archived');

  await expectRequest(server, 'GET /batches', { query: { status: 'archived' } });
});

test('a course created from the batch form is selected without submitting that form', async () => {
  const { user, server } = renderBatches();
  await clickButton(user, 'New batch');
  await user.type(screen.getByLabelText('Batch name'), 'Noon');

  await clickButton(user, 'New course');
  await user.type(screen.getByLabelText('Course title'), 'Physics{Enter}');

  expect(await screen.findByRole('radio', { name: 'Physics', checked: true })).toBeVisible();
  expect(server.getRequests('POST /batches')).toEqual([]);
});
