import { loadDemoInstitute } from '../../dev/demo/index.js';
import { sql } from '../../server/db/index.js';
import { hashPassword } from '../../server/services/accounts/hashing.js';
import { TEST_PASSWORD } from '../../server/test/accounts/support.js';
import { expect, test } from '../support/fixtures.js';
import { signInByEmail } from '../support/signIn.js';

const DEMO_EMAILS = ['asha@demo.example', 'sunita@demo.example', 'meera@demo.example'];

/** Adds each URL that `page` contacts to `urls`, including those that its CSP blocks. */
async function recordContactedUrls(page, urls) {
  page.context().on('request', (request) => urls.add(request.url()));
  page.on('websocket', (socket) => urls.add(socket.url()));
  await page.exposeFunction('reportBlockedUrl', (url) => urls.add(url));
  await page.addInitScript(() => {
    addEventListener('securitypolicyviolation', (event) =>
      window.reportBlockedUrl(event.blockedURI),
    );
  });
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
  const urls = new Set();

  for (const email of DEMO_EMAILS) {
    const page = await openApp(null, 'about:blank');
    await recordContactedUrls(page, urls);
    await page.goto('');
    await signInByEmail(page, { email });
    await visitEveryTab(page);
    await page.close();
  }

  const origins = [...urls]
    .filter((url) => /^(http|ws)/.test(url))
    .map((url) => new URL(url).origin);
  expect(new Set(origins)).toEqual(new Set([server.url, server.url.replace('http', 'ws')]));
});

test('the sign-in screen downloads no font', async ({ openApp }) => {
  const page = await openApp(null, 'about:blank');
  const urls = new Set();
  await recordContactedUrls(page, urls);

  await page.goto('');
  await page.getByRole('heading', { name: 'Sign in' }).waitFor();
  await page.waitForLoadState('networkidle');

  expect([...urls].filter((url) => /\.(ttf|woff2?)/.test(url))).toEqual([]);
});
