import { createLiveClass } from '../../server/test/media/liveClass.js';
import { loadDemoInstitute } from '../../dev/demo/index.js';
import { sql } from '../../server/db/index.js';
import { hashPassword } from '../../server/services/accounts/hashing.js';
import { TEST_PASSWORD } from '../../server/test/accounts/support.js';
import { createBatchWithMembers } from '../../server/test/support/factories.js';
import { createPdf, uploadFile } from '../../server/test/support/files.js';
import { LAPTOP_VIEWPORT } from '../support/chromium.js';
import { endClass, expectVideoToPlay } from '../support/classroom.js';
import { expect, getButton, test } from '../support/fixtures.js';
import { expectMovingPicture } from '../support/media.js';
import { signInByEmail } from '../support/signIn.js';

const DEMO_EMAILS = ['asha@demo.example', 'sunita@demo.example', 'meera@demo.example'];
const OWN_MEDIA_URL = 'webrtc://127.0.0.1';

/** Runs in every frame. Reports the contacts that Playwright's request events leave out. */
function reportOtherContacts() {
  addEventListener('securitypolicyviolation', (event) => window.reportUrl(event.blockedURI));
  const { setRemoteDescription } = RTCPeerConnection.prototype;
  RTCPeerConnection.prototype.setRemoteDescription = function (description) {
    for (const { urls } of this.getConfiguration().iceServers) window.reportUrl(String(urls));
    for (const [, candidate] of description.sdp.matchAll(/^a=(candidate:.*)/gm)) {
      window.reportUrl(`webrtc://${new RTCIceCandidate({ candidate, sdpMid: '0' }).address}`);
    }
    return setRemoteDescription.call(this, description);
  };
}

/** Wraps `openApp`, so that `urls` collects what its pages contact or their CSP blocks. */
function monitorContacts(openApp) {
  const urls = [];
  async function openMonitoredApp(user, path = '', contextOptions) {
    const page = await openApp(user, 'about:blank', contextOptions);
    page.context().on('request', (request) => urls.push(request.url()));
    page.on('websocket', (socket) => urls.push(socket.url()));
    await page.exposeFunction('reportUrl', (url) => urls.push(url));
    await page.addInitScript(reportOtherContacts);
    await page.goto(path);
    return page;
  }
  return { urls, openMonitoredApp };
}

function findForeignUrls(urls, server) {
  const { host } = new URL(server.url);
  const ownPrefixes = [`http://${host}/`, `ws://${host}/`, OWN_MEDIA_URL, 'blob:', 'data:'];
  return urls.filter((url) => !ownPrefixes.some((prefix) => url.startsWith(prefix)));
}

async function visitEveryTab(page) {
  await page.getByRole('tab', { name: 'Profile' }).waitFor();
  for (const tab of await page.getByRole('tab').all()) {
    await tab.click();
    await expect(tab).toHaveAttribute('aria-selected', 'true');
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  }
}

test('the app contacts no host but its own server', async ({ server, openApp }) => {
  await loadDemoInstitute(server.context);
  await server.db.execute(
    sql`update users set password_hash = ${await hashPassword(TEST_PASSWORD)}`,
  );
  const { urls, openMonitoredApp } = monitorContacts(openApp);

  for (const email of DEMO_EMAILS) {
    const page = await openMonitoredApp(null);
    await signInByEmail(page, { email });
    await visitEveryTab(page);
    await page.close();
  }

  expect(urls).toContain(`${server.url}/auth/login`);
  expect(findForeignUrls(urls, server)).toEqual([]);
});

test('a live class and its recording contact no other host', async ({ server, openApp }) => {
  const { teacher, student, path } = await createLiveClass(server);
  const { urls, openMonitoredApp } = monitorContacts(openApp);

  const teacherPage = await openMonitoredApp(teacher, path, { viewport: LAPTOP_VIEWPORT });
  const studentPage = await openMonitoredApp(student, path);
  await expectMovingPicture(studentPage);
  await endClass(teacherPage);
  await getButton(studentPage, 'Watch recording').click();
  await expectVideoToPlay(studentPage);

  expect(urls).toContain(OWN_MEDIA_URL);
  expect(findForeignUrls(urls, server)).toEqual([]);
});

test('the PDF viewer contacts no other host', async ({ server, openApp }) => {
  const { batch, teacher, student } = await createBatchWithMembers(server);
  const fileUrl = await uploadFile(teacher, await createPdf(), 'waves.pdf');
  const { body: material } = await teacher.api
    .post(`/batches/${batch.id}/materials`)
    .send({ type: 'pdf', title: 'Waves', fileUrl });
  const { urls, openMonitoredApp } = monitorContacts(openApp);

  const page = await openMonitoredApp(student, `materials/${material.id}`);
  await expect(page.frameLocator('iframe').getByText('Page 1')).toBeInViewport();

  expect(urls).toContain(server.url + fileUrl);
  expect(findForeignUrls(urls, server)).toEqual([]);
});

test('the sign-in screen downloads no font', async ({ openApp }) => {
  const { urls, openMonitoredApp } = monitorContacts(openApp);

  const page = await openMonitoredApp(null);
  await page.getByRole('heading', { name: 'Sign in' }).waitFor();
  await page.waitForLoadState('networkidle');

  expect(urls.filter((url) => /\.(ttf|woff2?)/.test(url))).toEqual([]);
});
