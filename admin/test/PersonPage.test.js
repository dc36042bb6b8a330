import { screen, within } from '@testing-library/react';
import { clickButton, expectRequest } from './support/actions';
import { batch, student } from './support/records';
import { createId, failWith, institute, renderSite, toPage } from './support/renderSite';

const mark = {
  id: createId(10),
  kind: 'test',
  title: 'Mock 6',
  dueAt: student.createdAt,
  score: 84,
  maxScore: 100,
  rank: 6,
  rankedCount: 148,
};

function renderStudent(routes) {
  return renderSite(`/people/${student.id}`, {
    'GET /users/:id': { ...student, batches: [batch], relatives: [] },
    'GET /office/marks': toPage([mark]),
    'GET /students/:id/attendance': { ...toPage([]), presentCount: 23, sessionCount: 25 },
    ...routes,
  });
}

test.each(['Evening batch', '84 / 100', '92%: present at 23 of 25 classes'])(
  'shows "%s"',
  async (text) => {
    renderStudent();

    expect(await screen.findByText(text)).toBeVisible();
  },
);

test('without SMS, says that a phone number is not enough to sign in', async () => {
  renderStudent({ 'GET /institute': { ...institute, hasPhoneSignIn: false } });

  expect(await screen.findByText(/need an e-mail address to sign in/)).toBeVisible();
});

test('saves a corrected phone number', async () => {
  const { user, server } = renderStudent({ 'PUT /users/:id': student });
  await clickButton(user, 'Edit details');

  await user.clear(screen.getByLabelText('Phone'));
  await user.type(screen.getByLabelText('Phone'), '98765 43211{Enter}');

  await expectRequest(server, 'PUT /users/:id', { body: { phone: '98765 43211' } });
});

test('suspends only after confirmation', async () => {
  const { user, server } = renderStudent({ 'PUT /users/:id/suspension': student });

  await clickButton(user, 'Suspend');
  expect(server.getRequests('PUT /users/:id/suspension')).toEqual([]);
  await clickButton(user, 'Suspend account');

  await expectRequest(server, 'PUT /users/:id/suspension');
});

test('shows a refusal that names a field outside the form', async () => {
  const message = 'An admin needs an e-mail address to sign in.';
  const { user } = renderStudent({
    'PUT /users/:id/role': failWith(400, message, { fields: { email: message } }),
  });
  await clickButton(user, 'Change role');

  await user.selectOptions(screen.getByLabelText('Role'), 'Admin');
  await clickButton(user, 'Save role');

  expect(await screen.findByText(message)).toBeVisible();
});

test('links the chosen parent', async () => {
  const parent = { id: createId(11), name: 'Sunita Verma' };
  const { user, server } = renderStudent({
    'GET /users': toPage([parent]),
    'POST /office/parent-links': {},
  });
  await clickButton(user, 'Link a parent');

  await user.click(await screen.findByRole('radio', { name: 'Sunita Verma' }));
  await clickButton(user, 'Link');

  await expectRequest(server, 'POST /office/parent-links', {
    body: { parentId: parent.id, studentId: student.id },
  });
});

test('shows an issued invite code', async () => {
  const { user } = renderStudent({
    'POST /parent-links': { inviteCode: 'K7MQ2XPA', inviteExpiresAt: student.createdAt },
  });

  await clickButton(user, 'Invite code');

  expect(await screen.findByText('K7MQ2XPA')).toBeVisible();
});

describe('a person who does not exist', () => {
  beforeEach(async () => {
    renderStudent({ 'GET /users/:id': failWith(404, 'Person not found.') });
    await screen.findByText('Person not found.');
  });

  test('links back to the list', () => {
    expect(within(screen.getByRole('main')).getByRole('link', { name: 'People' })).toBeVisible();
  });

  test('offers no retry', () => {
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  });
});

test('names the chosen parent after a search has hidden them', async () => {
  const parent = { id: createId(11), name: 'Sunita Verma' };
  const { user } = renderStudent({
    'GET /users': ({ query }) => toPage(query.search ? [] : [parent]),
  });
  await clickButton(user, 'Link a parent');
  await user.click(await screen.findByRole('radio', { name: 'Sunita Verma' }));

  await user.type(screen.getByRole('searchbox'), 'Imran{Enter}');
  await screen.findByText('Nothing matches this search.');

  expect(screen.getByText('Selected: Sunita Verma')).toBeVisible();
});
