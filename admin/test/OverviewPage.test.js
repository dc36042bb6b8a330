import { screen } from '@testing-library/react';
import { clickButton } from './support/actions';
import { batch, student } from './support/records';
import { renderSite, toPage } from './support/renderSite';

const COMPLETE_SETUP = {
  hasDetails: true,
  hasTeacher: true,
  hasAssignedTeacher: true,
  hasStudents: true,
  hasSession: true,
};

function renderOverview(setup = COMPLETE_SETUP) {
  return renderSite('/', {
    'GET /office/overview': {
      setup,
      activeStudentCount: 1480,
      liveClasses: { count: 0, items: [] },
      doubts: { openCount: 0, oldestOpenAt: null, medianWaitSeconds: 7200 },
    },
    'GET /office/concerns': toPage([]),
    'POST /office/concerns/refresh': {},
    'GET /batches': toPage([]),
  });
}

test('the checklist links to each step that is not done', async () => {
  renderOverview({ hasDetails: true });

  expect(await screen.findByRole('link', { name: 'Add a teacher' })).toBeVisible();
  expect(screen.queryByRole('link', { name: 'Open settings' })).toBeNull();
});

test('a page opened after a checklist step links to the next step', async () => {
  const { user } = renderOverview({ hasDetails: true });

  await user.click(await screen.findByRole('link', { name: 'Import a roster' }));

  expect(await screen.findByRole('link', { name: 'Continue setup' })).toHaveAttribute(
    'href',
    '/people?role=teacher',
  );
});

test('figures replace the checklist once it is complete', async () => {
  renderOverview();

  expect(await screen.findByText('1,480')).toBeVisible();
  expect(screen.queryByText('Get ready for your first class')).toBeNull();
});

test("shows the doubts' wait in hours", async () => {
  renderOverview();

  expect(await screen.findByText('2 hours')).toBeVisible();
});

test('a refresh shows a student with the reason', async () => {
  const { user, server } = renderOverview();
  await screen.findByText('Nobody is on the list');
  const concern = {
    ...student,
    studentId: student.id,
    batchId: batch.id,
    reasons: ['2 tests missed'],
  };
  server.routes['GET /office/concerns'] = toPage([concern]);

  await clickButton(user, 'Check now');

  expect(await screen.findByRole('row', { name: /Asha Verma.*2 tests missed/ })).toBeVisible();
});

test('links to payments that need a decision', async () => {
  renderSite('/', { 'GET /payments': toPage([{ id: 1 }]) });

  expect(await screen.findByRole('link', { name: 'Review payments' })).toBeVisible();
});

test('links to waiting deletion requests', async () => {
  renderSite('/', { 'GET /deletion-requests': toPage([student]) });

  expect(await screen.findByRole('link', { name: 'See requests' })).toBeVisible();
});
