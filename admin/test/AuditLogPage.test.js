import { screen, waitFor } from '@testing-library/react';
import { saveAs } from 'file-saver';
import { clickButton, expectRequest } from './support/actions';
import { student } from './support/records';
import { admin, renderSite, toPage } from './support/renderSite';

jest.mock('file-saver', () => ({ saveAs: jest.fn() }));

const entry = {
  id: 1,
  category: 'roles',
  summary: 'Suspended the account',
  createdAt: '2027-01-04T14:00:00Z',
  actorId: admin.id,
  actorName: admin.name,
  subjectUserId: student.id,
  subjectName: student.name,
};

const renderAuditLog = () =>
  renderSite('/audit-log', {
    'GET /audit-entries': toPage([entry]),
    'GET /audit-entries.csv': 'When',
  });

test('an entry says what changed, for whom, by whom and when', async () => {
  renderAuditLog();

  const name = /Suspended the account.*Asha Verma Farida Sheikh 4 Jan 2027, 7:30 pm/;
  expect(await screen.findByRole('row', { name })).toBeVisible();
});

test("the export has the list's filters", async () => {
  const { user, server } = renderAuditLog();
  await user.selectOptions(await screen.findByLabelText('Kind of change'), 'Money');

  await clickButton(user, 'Export CSV');

  await waitFor(() => expect(saveAs).toHaveBeenCalled());
  await expectRequest(server, 'GET /audit-entries.csv', { query: { category: 'money' } });
});
