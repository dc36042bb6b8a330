import { randomUUID } from 'node:crypto';
import { routers } from '../../routes/admin/index.js';
import { createBatchWithMembers, createLinkedParent, createUser } from '../support/factories.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
// Read from the routers, so that a new route is covered without a change here.
const routes = routers
  .flatMap((createRouter) => createRouter({}).stack)
  .map(({ route }) => [Object.keys(route.methods)[0], route.path]);
let batch, admin, otherUsers;

beforeAll(async () => {
  const members = await createBatchWithMembers(server);
  batch = members.batch;
  admin = await createUser(server, 'admin');
  otherUsers = [
    members.teacher,
    members.student,
    await createLinkedParent(server, members.student),
  ];
});

describe.each(routes)('%s %s', (method, path) => {
  const getStatus = async ({ api }, id = batch.id) =>
    (await api[method](path.replace(/:\w+/g, id))).status;

  test('refuses a teacher, a student and a parent', async () => {
    expect(await Promise.all(otherUsers.map((user) => getStatus(user)))).toEqual([403, 403, 403]);
  });

  test('refuses a signed-out caller', async () => {
    expect(await getStatus(server)).toBe(401);
  });

  test('has no server error for an unknown id and a missing body', async () => {
    expect(await getStatus(admin, randomUUID())).toBeLessThan(500);
  });
});
