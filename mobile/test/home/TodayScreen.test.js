import { screen } from '@testing-library/react-native';
import { batch, emptyHome, session, teacher } from '../support/records';
import { renderApp } from '../support/renderApp';

const renderToday = (home) =>
  renderApp({
    user: teacher,
    path: 'today',
    routes: { 'GET /home': { ...emptyHome, batches: [batch], ...home } },
  });

test('offers to start a class that begins within 15 minutes', async () => {
  await renderToday({ sessions: [{ ...session, startAt: '2027-01-07T12:10:00Z' }] });

  expect(await screen.findByRole('button', { name: 'Start class' })).toBeEnabled();
});

test('does not offer to start a later class', async () => {
  await renderToday({ sessions: [session] });
  await screen.findByText(session.title);

  expect(screen.queryByText('Start class')).toBeNull();
});

test("names each class's batch", async () => {
  await renderToday({ sessions: [session] });

  expect(await screen.findByText(/Physics · Evening batch$/)).toBeVisible();
});

test('counts open doubts and work to grade', async () => {
  await renderToday({
    openDoubtCount: 3,
    assignmentsToGrade: [{ id: 'a', title: 'Set 1', ungradedCount: 12 }],
  });

  expect(await screen.findByText('3 open doubts')).toBeVisible();
  expect(screen.getByText('12 to grade')).toBeVisible();
});

test('guides a teacher who has no batch', async () => {
  await renderToday({ batches: [] });

  expect(await screen.findByText('Set up your first batch')).toBeVisible();
});
