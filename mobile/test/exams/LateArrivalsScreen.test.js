import { toPage } from '../support/memoryServer';
import { teacher } from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';
import { exam, rankedAttempt } from './examRecords';

const DECISION_ROUTE = 'POST /tests/:id/attempts/:attemptId/late-decision';
const routes = {
  'GET /tests/:id': exam,
  'GET /tests/:id/attempts': toPage([rankedAttempt]),
  [DECISION_ROUTE]: {},
};

test.each([
  ['Accept', 'accepted'],
  ['Decline', 'declined'],
])('%s sends the decision after a confirmation', async (verb, status) => {
  const { server } = await renderApp({ user: teacher, path: `tests/${exam.id}/late`, routes });
  await pressButton(verb);
  await pressButton(`${verb} answers`);
  expect(server.getRequests(DECISION_ROUTE)).toMatchObject([{ body: { status } }]);
});
