import { screen } from '@testing-library/react-native';
import { student } from '../support/records';
import { renderApp } from '../support/renderApp';
import { exam, group, result } from './examRecords';

function renderResult(overrides) {
  const routes = { 'GET /tests/:id/result': { ...result, ...overrides } };
  return renderApp({ user: student, path: `tests/${exam.id}/result`, routes });
}

test('shows the rank and the percentile', async () => {
  await renderResult();
  expect(await screen.findByText('6th')).toBeVisible();
  expect(screen.getByText('96.6')).toBeVisible();
});

test('before the close, says when the rank comes and that the comparison is provisional', async () => {
  await renderResult({ rank: null, percentile: null, isProvisional: true });
  expect(await screen.findByText(/today, 7:30 pm/)).toBeVisible();
  expect(screen.getByText('Provisional')).toBeVisible();
});

test('says when the group has too few attempts', async () => {
  await renderResult({ groups: [{ ...group, average: null, top: null }] });
  expect(await screen.findByText('Not enough peers yet')).toBeVisible();
});

test('says when late answers are waiting for the teacher', async () => {
  await renderResult({ lateStatus: 'pending' });
  expect(await screen.findByText(/if your teacher accepts them/)).toBeVisible();
});

test('a student in no group is told why there is no comparison', async () => {
  await renderResult({ groups: [] });
  expect(await screen.findByText(/once the teacher has assigned a peer group/)).toBeVisible();
});
