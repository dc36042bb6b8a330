import { screen } from '@testing-library/react-native';
import { toPage } from '../support/memoryServer';
import { student } from '../support/records';
import { renderApp } from '../support/renderApp';
import { exam, group } from './examRecords';

function renderLeaderboard(entries, figures) {
  const reply = { ...toPage(entries), groupName: group.name, test: { ...exam, ...figures } };
  const routes = { 'GET /groups/:id/tests/:testId/leaderboard': reply };
  return renderApp({ user: student, path: `groups/${group.id}/tests/${exam.id}`, routes });
}

test('marks the student’s own row', async () => {
  const entry = { id: 'attempt-1', name: student.name, score: 3, rank: 2, isOwn: true };
  await renderLeaderboard([entry], { average: 5.5, top: 8 });
  expect(await screen.findByText('Asha Verma (you)')).toBeVisible();
});

test('says when the group has too few attempts', async () => {
  await renderLeaderboard([], { average: null, top: null });
  expect(await screen.findByText('Not enough peers yet')).toBeVisible();
});
