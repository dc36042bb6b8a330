import { createLiveClass } from '../../server/test/media/liveClass.js';
import { sql } from '../../server/db/index.js';
import { startKillableNode } from '../../server/test/classroom/killableNode.js';
import { endClass, getPlayerVideo, getVideoProperty } from '../support/classroom.js';
import { expect, getButton, getVisibleText, test } from '../support/fixtures.js';
import { expectSound } from '../support/media.js';

const testWithKillableNode = test.extend({
  server: async ({ server }, use) => {
    const node = await startKillableNode(server);
    await use({ ...server, ...node });
    await node.kill();
  },
});

/** Returns a live set of the chunks that `page` has tried to upload, as "segmentId/chunkIndex". */
function trackChunks(page) {
  const chunkNames = new Set();
  page.on('request', (request) => {
    const [, chunkName] = request.url().match(/\/chunks\/(.+)\?/) ?? [];
    if (chunkName) chunkNames.add(chunkName);
  });
  return chunkNames;
}

const waitForUpload = (page, eventName) =>
  page.waitForEvent(eventName, (request) => request.url().includes('/chunks/'));

const answerAsProxyWithoutServer = (route) => route.fulfill({ status: 404, body: 'Not found' });

testWithKillableNode(
  'a recording survives a reload, a lost connection and a killed server',
  async ({ server, openApp }) => {
    const { teacher, path } = await createLiveClass(server);
    const page = await openApp(teacher, path);
    const capturedChunks = trackChunks(page);
    await waitForUpload(page, 'response');

    await page.route('**/chunks/**', (route) => route.abort());
    await waitForUpload(page, 'requestfailed');
    page.once('dialog', (dialog) => dialog.accept());
    await page.reload();
    await page.unrouteAll();
    await page.route('**/chunks/**', answerAsProxyWithoutServer, { times: 1 });
    await getButton(page, 'Board').click();
    await waitForUpload(page, 'response');

    await server.kill();
    await waitForUpload(page, 'requestfailed');
    await server.start();
    await expect(getVisibleText(page, 'Reconnecting…')).toBeHidden();
    await endClass(page);

    await expect(getButton(page, 'Watch recording')).toBeVisible();
    await expect(async () => {
      const joinedChunks = await server.db.findValues(
        sql`select segment_id || '/' || chunk_index from recording_chunks where is_joined`,
      );
      expect(joinedChunks).toEqual(expect.arrayContaining([...capturedChunks]));
    }).toPass();
    await getButton(page, 'Watch recording').click();
    await expect(getButton(page, 'Pause')).toBeVisible();
    await getPlayerVideo(page).evaluate((video) => (video.playbackRate = 4));
    await expect.poll(() => getVideoProperty(page, 'ended')).toBe(true);
  },
);

test("a recording holds an allowed student's voice", async ({ server, openApp }) => {
  const { teacher, student, session, path } = await createLiveClass(server);
  const page = await openApp(teacher, path);
  await getButton(page, 'Mic on').click();
  await getButton(await openApp(student, path), 'Raise hand').click();
  await getButton(page, 'Allow').click();
  await expectSound(page, 'students');
  const chunksWithVoice = trackChunks(page);
  await expect.poll(() => chunksWithVoice.size).toBeGreaterThanOrEqual(3);
  await endClass(page);
  await expect(getButton(page, 'Watch recording')).toBeVisible();

  const { audioUrl } = (await teacher.api.get(`/sessions/${session.id}/recording`)).body;
  const finalPeak = await page.evaluate(async (url) => {
    const encodedAudio = await (await fetch(url)).arrayBuffer();
    const audio = await new OfflineAudioContext(1, 1, 8000).decodeAudioData(encodedAudio);
    return Math.max(...audio.getChannelData(0).slice(-3 * audio.sampleRate));
  }, audioUrl);

  expect(finalPeak).toBeGreaterThan(0.01);
});
