import { fireEvent, screen } from '@testing-library/react-native';
import { Circle } from 'react-native-svg';
import { toPage } from '../support/memoryServer';
import { parent, student } from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';
import { result } from './examRecords';

const topics = [{ topic: 'Vectors', correctCount: 1, answeredCount: 4 }];

function renderPerformance(user, results = [result]) {
  const path = user === student ? 'performance' : `students/${student.id}/performance`;
  const routes = {
    'GET /students/:id/performance': { ...toPage(results), student, topics },
    'GET /me/mistakes': toPage([]),
  };
  return renderApp({ user, path, routes });
}

test('lists each test with its rank and percentile', async () => {
  await renderPerformance(student);
  expect(await screen.findByText('Rank 6 · Percentile 96.6')).toBeVisible();
});

test('charts a single result as one point', async () => {
  await renderPerformance(student, [{ ...result, groups: [] }]);
  const chart = await screen.findByLabelText('Scores: 7 Jan 38%');
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
  expect(chart.findByType(Circle).props.cx).toBe(166);
});

describe('a missed test', () => {
  const missedTest = {
    testId: 'missed-test',
    title: 'Optics quiz',
    isMissed: true,
    endedAt: result.submittedAt,
    submittedAt: null,
    score: null,
    groups: [],
  };

  test('is listed even when there is no result', async () => {
    await renderPerformance(parent, [missedTest]);
    expect(await screen.findByText('Missed')).toBeVisible();
  });

  test('is left out of the chart', async () => {
    await renderPerformance(student, [missedTest, result]);
    expect(await screen.findByLabelText('Scores: 7 Jan 38%')).toBeVisible();
  });
});

test('a topic opens its wrong answers', async () => {
  const { server } = await renderPerformance(student);
  await pressButton(/Vectors/);
  await screen.findByText('Nothing to go over');
  expect(server.getRequests('GET /me/mistakes')[0].query.topic).toBe('Vectors');
});

test('a parent sees the comparison under the child’s name', async () => {
  await renderPerformance(parent);
  expect(await screen.findByLabelText('Asha 3')).toBeVisible();
});

test('a parent has no link to answers', async () => {
  await renderPerformance(parent);
  await screen.findByText('Vectors');
  expect(screen.queryByRole('button', { name: /Vectors|Weekly mock/ })).toBeNull();
});

test('a result from a former batch has no link', async () => {
  await renderPerformance(student, [{ ...result, isFromFormerBatch: true }]);
  await screen.findByText('Rank 6 · Percentile 96.6');
  expect(screen.queryByRole('button', { name: /Weekly mock/ })).toBeNull();
});

test('explains an empty history', async () => {
  await renderPerformance(student, []);
  expect(await screen.findByText('No results yet')).toBeVisible();
});
