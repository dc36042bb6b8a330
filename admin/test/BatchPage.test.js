import { fireEvent, screen, waitFor } from '@testing-library/react';
import { clickButton, expectRequest } from './support/actions';
import { batch, student } from './support/records';
import { createId, dropConnection, failWith, renderSite, toPage } from './support/renderSite';

function renderBatch(routes) {
  return renderSite(`/batches/${batch.id}`, {
    'GET /batches/:id': batch,
    'GET /batches/:id/teachers': toPage([]),
    'GET /batches/:id/sessions': toPage([]),
    'GET /batches/:id/trends': { weeks: [] },
    'GET /enrollments': toPage([student]),
    ...routes,
  });
}

describe('moving a student', () => {
  const otherBatch = { ...batch, id: createId(10), name: 'Morning batch' };
  const movePattern = 'POST /batches/:id/students/:studentId/move';
  let user, server;

  beforeEach(async () => {
    ({ user, server } = renderBatch({
      'GET /batches': toPage([otherBatch]),
      'GET /batches/:id/students/:studentId/move': {
        billedMinor: 900_000,
        newFeeMinor: 1_200_000,
        creditMinor: 900_000,
      },
      [movePattern]: {},
    }));
    await clickButton(user, /Move Asha Verma/);
    await user.click(await screen.findByRole('radio', { name: /Morning batch/ }));
  });

  test('shows what is left to bill', async () => {
    expect(await screen.findByText(/₹3,000/)).toBeVisible();
  });

  test('counts what was already billed by default', async () => {
    await clickButton(user, 'Move student');

    await expectRequest(server, movePattern, { body: { batchId: otherBatch.id, fees: 'credit' } });
  });

  test('can charge the new batch in full', async () => {
    await user.selectOptions(await screen.findByRole('combobox', { name: 'Fees' }), 'full');
    await clickButton(user, 'Move student');

    await expectRequest(server, movePattern, { body: { fees: 'full' } });
  });
});

test('a refused move shows its reason once', async () => {
  const message = 'This student is already in that batch.';
  const refusal = failWith(400, message, { fields: { batchId: message } });
  const { user } = renderBatch({
    'GET /batches': toPage([{ ...batch, id: createId(10), name: 'Morning batch' }]),
    'GET /batches/:id/students/:studentId/move': refusal,
    'POST /batches/:id/students/:studentId/move': refusal,
  });
  await clickButton(user, /Move Asha Verma/);
  await user.click(await screen.findByRole('radio', { name: /Morning batch/ }));
  await screen.findByText(message);

  await clickButton(user, 'Move student');

  await waitFor(() => expect(screen.queryByText(/^Selected:/)).toBeNull());
  expect(screen.getAllByText(message)).toHaveLength(1);
});

test('an enrolled student cannot be added again', async () => {
  const { user } = renderBatch({ 'GET /users': toPage([student]) });

  await clickButton(user, 'Add students');

  expect(await screen.findByRole('checkbox', { name: /Asha Verma/ })).toBeDisabled();
});

test("a class's start is read in the institute's time zone", async () => {
  const { user, server } = renderBatch({ 'POST /batches/:id/sessions': {} });
  await clickButton(user, 'Schedule a class');

  fireEvent.change(screen.getByLabelText('Starts'), { target: { value: '2027-02-01T18:00' } });
  await user.type(screen.getByLabelText('Topic'), 'Optics{Enter}');

  await expectRequest(server, 'POST /batches/:id/sessions', {
    body: { startAt: '2027-02-01T12:30:00.000Z' },
  });
});

test('a refused archiving is explained in its dialog', async () => {
  const { user } = renderBatch({ 'PUT /batches/:id/archive': failWith(409, 'A class is live.') });

  await clickButton(user, 'Archive');
  await clickButton(user, 'Archive batch');

  expect(screen.getByRole('dialog')).toContainElement(await screen.findByText('A class is live.'));
});

test('scheduling a class again after a lost reply repeats its id', async () => {
  const { user, server } = renderBatch({ 'POST /batches/:id/sessions': dropConnection });
  await clickButton(user, 'Schedule a class');
  fireEvent.change(screen.getByLabelText('Starts'), { target: { value: '2027-02-01T18:00' } });
  await user.type(screen.getByLabelText('Topic'), 'Optics{Enter}');
  await screen.findByText(/Could not reach the server/);

  await clickButton(user, 'Schedule');

  await waitFor(() => expect(server.getRequests('POST /batches/:id/sessions')).toHaveLength(2));
  const [firstRequest, secondRequest] = server.getRequests('POST /batches/:id/sessions');
  expect(firstRequest.body.id).toBeDefined();
  expect(secondRequest.body.id).toBe(firstRequest.body.id);
});

test("removing a student names the batch's course", async () => {
  const { user } = renderBatch();

  await clickButton(user, /Remove Asha Verma/);

  expect(screen.getByRole('dialog')).toHaveAccessibleName(
    'Remove Asha Verma from Physics, Evening batch?',
  );
});
