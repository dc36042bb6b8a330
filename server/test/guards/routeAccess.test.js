import { difference } from 'es-toolkit/array';
import { createRouters } from '../../routes/index.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { EVERYONE } from './actors.js';
import { buildRequest, sendRequest } from './requests.js';
import { ROUTE_TABLE } from './routeTable.js';
import { createScenario } from './scenario.js';

const REFUSAL_STATUSES = [401, 403, 404];

const server = setUpTestServer();

function listMountedRoutes() {
  return createRouters(server.context)
    .flatMap((router) => router.stack ?? [])
    .filter((layer) => layer.route)
    .flatMap(({ route }) =>
      Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`),
    );
}

test('the table lists exactly the mounted routes', () => {
  expect(ROUTE_TABLE.map(({ route }) => route).sort()).toEqual(listMountedRoutes().sort());
});

test.each(ROUTE_TABLE)('$route admits only its actors', async (row) => {
  const unexpectedReplies = [];
  let scenario = await createScenario(server);

  for (const actorName of difference(EVERYONE, row.allowedActors)) {
    const { status } = await sendRequest(await buildRequest(row, scenario, actorName));
    if (!REFUSAL_STATUSES.includes(status))
      unexpectedReplies.push(`${actorName} was not refused: ${status}`);
  }

  for (const [index, actorName] of row.allowedActors.entries()) {
    // A write by the previous actor may have changed the scenario's records.
    if (index > 0 && !row.route.startsWith('GET')) scenario = await createScenario(server);
    const { status, ok, body } = await sendRequest(await buildRequest(row, scenario, actorName));
    const isExpected = row.status ? status === row.status : ok;
    if (!isExpected) unexpectedReplies.push(`${actorName} got ${status}: ${body.message}`);
  }

  expect(unexpectedReplies).toEqual([]);
});
