import { screen } from '@testing-library/react';
import { clickButton, expectRequest } from './support/actions';
import { student } from './support/records';
import { dropConnection, failWith, renderSite } from './support/renderSite';

function renderPeople(routes) {
  return renderSite('/people', {
    'GET /users': { items: [student], nextCursor: 'page-2' },
    ...routes,
  });
}

async function fillInvitation(user) {
  await clickButton(user, 'Add or invite');
  await user.selectOptions(screen.getByLabelText('Role'), 'Teacher');
  await user.type(screen.getByLabelText('Name'), 'Meera');
  await user.type(screen.getByLabelText('E-mail'), 'meera@test.example');
}

test('lists people with formatted phone numbers', async () => {
  renderPeople();

  expect(await screen.findByRole('row', { name: /Asha Verma Student 098765 43210/ })).toBeVisible();
});

test('a failed load is shown as an error and not as an empty list', async () => {
  renderPeople({ 'GET /users': dropConnection });

  expect(await screen.findByRole('alert')).toHaveTextContent('Could not reach the server.');
  expect(screen.queryByText('Nobody here')).toBeNull();
});

test('the next page is requested with the cursor', async () => {
  const { user, server } = renderPeople();

  await clickButton(user, 'Next page');

  await expectRequest(server, 'GET /users', { query: { cursor: 'page-2' } });
});

test('a search starts from the first page', async () => {
  const { user, server } = renderPeople();
  await clickButton(user, 'Next page');

  await user.type(screen.getByRole('searchbox'), 'asha{Enter}');

  await expectRequest(server, 'GET /users', { query: { search: 'asha', cursor: undefined } });
});

test('filters are kept in the address', async () => {
  const { user, router } = renderPeople();

  await user.selectOptions(await screen.findByLabelText('Filter by role'), 'Parent');

  expect(router.state.location.search).toBe('?role=parent');
});

test('a double click sends one invitation', async () => {
  const { user, server } = renderPeople({ 'POST /users': () => new Promise(() => {}) });
  await fillInvitation(user);

  await user.dblClick(screen.getByRole('button', { name: 'Add' }));

  await expectRequest(server, 'POST /users', { body: { role: 'teacher', phone: null } });
  expect(server.getRequests('POST /users')).toHaveLength(1);
});

test("the server's refusal appears beside its field", async () => {
  const { user } = renderPeople({
    'POST /users': failWith(400, 'In use.', { fields: { email: 'In use.' } }),
  });
  await fillInvitation(user);

  await clickButton(user, 'Add');

  await screen.findByRole('alert');
  expect(screen.getByLabelText('E-mail')).toHaveAccessibleDescription('In use.');
});

test('Escape asks before typed values are discarded', async () => {
  const { user } = renderPeople();
  await fillInvitation(user);

  await user.keyboard('{Escape}');
  await clickButton(user, 'Keep editing');

  expect(screen.getByLabelText('Name')).toHaveValue('Meera');
});
