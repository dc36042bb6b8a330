import { cleanup } from 'node-datachannel';
import { createAppWithStandIns } from '../../../dev/createAppWithStandIns.js';
import { sql } from '../../db/index.js';
import { PEERS_PER_WORKER } from '../../media/workerPool.js';
import { createStudentInBatch } from '../support/factories.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { reservePort } from '../support/ports.js';
import { waitUntil } from '../support/waitUntil.js';
import { createLiveClass, createTicket, insertAllowedHand, postOffer } from './liveClass.js';
import { AUDIO_OFFER } from './packets.js';
import { closeAllPeers, startPublisher, startViewer } from './peers.js';

const PRESENTER_LABELS = ['teacher', 'full', 'small'];

const server = setUpTestServer();
const listWorkers = () => server.context.media.listWorkers();
let batch, teacher, student, session, presenter, viewer;

beforeEach(async () => {
  ({ batch, teacher, student, session } = await createLiveClass(server));
  presenter = await startPublisher(server, session, teacher, 'presenter', PRESENTER_LABELS);
  viewer = await startViewer(server, session, student);
});
afterEach(closeAllPeers);
afterAll(() => cleanup());

async function setQuality(node, user, quality) {
  const response = await fetch(`${node.url}/sessions/${session.id}/media/viewer`, {
    method: 'PATCH',
    headers: {
      Authorization: `Bearer ${await createTicket(node, user, session)}`,
      'Content-Type': 'application/json',
    },
    body: JSON.stringify({ quality }),
  });
  expect(response.status).toBe(204);
}

async function startSpeaker(node, user) {
  await insertAllowedHand(server, session, user);
  return startPublisher(node, session, user, 'speaker', ['voice']);
}

test("a viewer receives the teacher's sound and the full rendition", async () => {
  await viewer.waitForLabels(['teacher', 'full']);
});

test.each([
  ['small', ['teacher', 'small']],
  ['audio', ['teacher']],
])('a viewer who asks for %s quality receives %j', async (quality, expectedLabels) => {
  await setQuality(server, student, quality);
  await viewer.waitForLabels(expectedLabels);
});

test('a viewer receives a teacher who reconnects, on the same connection', async () => {
  presenter.close();
  await startPublisher(server, session, teacher, 'presenter', ['new sound', 'new picture']);
  await viewer.waitForLabels(['new sound', 'new picture']);
});

describe('an allowed student', () => {
  let classmate;

  beforeEach(async () => {
    classmate = await createStudentInBatch(server, batch);
    await startSpeaker(server, classmate);
    await viewer.waitForLabels(['teacher', 'full', 'voice']);
  });

  test('does not receive their own voice', async () => {
    const ownViewer = await startViewer(server, session, classmate);
    await ownViewer.waitForLabels(['teacher', 'full']);
  });

  test('is cut off by the periodic recheck once the hand is dismissed', async () => {
    await server.db.execute(sql`update hand_raises set state = 'dismissed'`);
    await viewer.waitForLabels(['teacher', 'full']);
  });
});

describe('a viewer stops receiving', () => {
  beforeEach(() => viewer.waitForLabels(['teacher', 'full']));

  test('when the device signs out', async () => {
    await student.api.post('/auth/signout');
    await viewer.waitUntilPacketsStop();
  });

  test('when the student is removed from the batch', async () => {
    await teacher.api.delete(`/batches/${batch.id}/students/${student.id}`);
    await viewer.waitUntilPacketsStop();
  });

  test('when the class ends', async () => {
    await teacher.api.post(`/sessions/${session.id}/end`);
    await viewer.waitUntilPacketsStop();
  });
});

describe('workers', () => {
  test('the presenter and the viewers are on separate workers', () => {
    expect(listWorkers()).toHaveLength(2);
  });

  test('a worker that dies is replaced', async () => {
    for (const { pid } of listWorkers()) process.kill(pid, 'SIGKILL');
    await waitUntil(() => listWorkers().length === 0);

    await startPublisher(server, session, teacher, 'presenter?intent=reconnect', PRESENTER_LABELS);
    const newViewer = await startViewer(server, session, student);
    await newViewer.waitForLabels(['teacher', 'full']);
  });

  test("a viewer beyond one worker's capacity is served by the presenter's worker", async () => {
    const idleViewerTickets = await Promise.all(
      Array.from({ length: PEERS_PER_WORKER }, async () =>
        createTicket(server, await createStudentInBatch(server, batch), session),
      ),
    );
    await Promise.all(
      idleViewerTickets.map((ticket) => postOffer(server, session, ticket, 'viewer', AUDIO_OFFER)),
    );
    const lastViewer = await startViewer(
      server,
      session,
      await createStudentInBatch(server, batch),
    );

    await lastViewer.waitForLabels(['teacher', 'full']);
    expect(listWorkers()[0].peerCount).toBe(PEERS_PER_WORKER);
  });
});

describe('with a second node on the same database', () => {
  let secondNode, remoteStudent;

  beforeAll(async () => {
    const ports = { PORT: await reservePort(), MEDIA_PORT: await reservePort() };
    const app = await createAppWithStandIns({ ...server.context.settings, ...ports });
    await app.listen();
    secondNode = { ...app.context, url: `http://127.0.0.1:${ports.PORT}`, close: app.close };
    for (const { io } of [server.context, secondNode]) {
      await waitUntil(async () => (await io.of('/').adapter.serverCount()) === 2);
    }
  });
  beforeEach(async () => {
    remoteStudent = await createStudentInBatch(server, batch);
  });
  afterAll(() => secondNode.close());

  test('a student there receives the teacher on the first', async () => {
    const remoteViewer = await startViewer(secondNode, session, remoteStudent);
    await remoteViewer.waitForLabels(['teacher', 'full']);
  });

  test('a speaker there is heard on the first', async () => {
    await startSpeaker(secondNode, remoteStudent);
    await viewer.waitForLabels(['teacher', 'full', 'voice']);
  });

  test('it passes on a change of quality', async () => {
    await setQuality(secondNode, student, 'small');
    await viewer.waitForLabels(['teacher', 'small']);
  });

  test("it passes on the first node's refusal", async () => {
    const ticket = await createTicket(secondNode, teacher, session);
    const path = 'presenter?intent=reconnect&pageId=other';
    await postOffer(secondNode, session, ticket, path, AUDIO_OFFER).expect(409);
  });

  describe('when the lease has expired under the name of another node', () => {
    beforeEach(() =>
      server.db.execute(sql`update media_leases set node_id = 'stopped', expires_at = now()`),
    );

    test('the first node closes its peers', async () => {
      await viewer.waitUntilPacketsStop();
    });

    test('the second node takes over the class', async () => {
      await startPublisher(secondNode, session, teacher, 'presenter', PRESENTER_LABELS);
      const newViewer = await startViewer(server, session, remoteStudent);
      await newViewer.waitForLabels(['teacher', 'full']);
      expect(secondNode.media.listWorkers()).toMatchObject([{ peerCount: 1 }, { peerCount: 1 }]);
    });
  });
});
