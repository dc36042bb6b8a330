import { sql } from '../../server/db/index.js';
import { createLiveClass } from '../../server/test/media/liveClass.js';
import { createStudentInBatch } from '../../server/test/support/factories.js';
import { endClass, expectVideoToPlay } from '../support/classroom.js';
import { waitForAdapterListeners } from '../support/databaseFaults.js';
import { buildSignedInStorage, expect, getButton, test as base } from '../support/fixtures.js';
import { expectMovingPicture, expectSound } from '../support/media.js';
import { createInstallation } from '../support/productionServer.js';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  nodes: async ({}, use) => {
    const installation = await createInstallation();
    const nodes = await Promise.all([installation.startNode(), installation.startNode()]);
    await waitForAdapterListeners(installation, nodes.length);
    await use(nodes);
    await installation.close();
  },
  server: ({ nodes }, use) => use(nodes[0]),
});

test('a class carries on and is recorded after the node that forwards it is killed', async ({
  nodes: [survivingNode, forwardingNode],
  openApp,
}) => {
  const { batch, teacher, student, path } = await createLiveClass(survivingNode);
  const listLeaseHolders = () => survivingNode.db.findValues(sql`select node_id from media_leases`);
  // The first node to get an offer forwards the class.
  const classmate = await createStudentInBatch(survivingNode, batch);
  const classmatePage = await openApp(null, `${forwardingNode.url}/app/${path}`, {
    storageState: buildSignedInStorage(forwardingNode.url, classmate),
  });
  await expect.poll(listLeaseHolders).toHaveLength(1);
  const initialLeaseHolders = await listLeaseHolders();
  const teacherPage = await openApp(teacher, path);
  const studentPage = await openApp(student, path);
  await expectMovingPicture(classmatePage);
  await expectMovingPicture(studentPage);
  await classmatePage.close();

  await forwardingNode.process.stop('SIGKILL');

  await expect.poll(listLeaseHolders, { timeout: 40_000 }).not.toEqual(initialLeaseHolders);
  await expectMovingPicture(studentPage);
  await expectSound(studentPage, 'teacher');
  await endClass(teacherPage);
  await getButton(studentPage, 'Watch recording').click();
  await expectVideoToPlay(studentPage);
});
