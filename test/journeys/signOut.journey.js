import { createBatchWithTest } from '../../server/test/support/exams.js';
import { createUser } from '../../server/test/support/factories.js';
import { test } from '../support/adminSite.js';
import { expect, getButton, getField, getVisibleText } from '../support/fixtures.js';

const QUERY_CACHE_KEY = 'REACT_QUERY_OFFLINE_CACHE';

/** Lists the browser's storage keys, files and cached queries, except the public institute. */
function listStoredData(page) {
  return page.evaluate(async (queryCacheKey) => {
    const queries = JSON.parse(localStorage.getItem(queryCacheKey))?.clientState.queries ?? [];
    const listRequests = async (cacheName) => (await caches.open(cacheName)).keys();
    const storedRequests = await Promise.all((await caches.keys()).map(listRequests));
    return [
      ...Object.keys(localStorage).filter((key) => key !== queryCacheKey),
      ...Object.keys(sessionStorage),
      ...storedRequests.flat().map(({ url }) => url),
      ...queries.map(({ queryKey }) => queryKey[0]).filter((name) => name !== 'institute'),
    ];
  }, QUERY_CACHE_KEY);
}

const getProfileStatus = async (user) => (await user.api.get('/me')).status;

async function signOut(page) {
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Yes, sign out').click();
  await expect(getField(page, 'Phone number')).toBeVisible();
}

test('signing out warns of unsent answers, then leaves nothing', async ({ server, openApp }) => {
  const { student, exam } = await createBatchWithTest(server);
  const page = await openApp(student, `tests/${exam.id}`);
  await page.route('**/attempts/*/answers', (route) => route.abort());
  await getButton(page, 'Start test').click();
  await page.getByRole('radio', { name: 'Newton' }).check();
  await page.goto('profile');
  await Promise.all([page.waitForEvent('download'), getButton(page, /Download my data/).click()]);

  await getButton(page, 'Sign out').click();
  await expect(getVisibleText(page, 'Some test answers are not sent yet')).toBeVisible();
  await getButton(page, 'Sign out anyway').click();

  await expect.poll(() => listStoredData(page)).toEqual([]);
});

test('signing out offline also signs out another tab', async ({ server, openApp }) => {
  const page = await openApp(await createUser(server, 'student'), 'profile');
  const otherTab = await page.context().newPage();
  await otherTab.goto('profile');
  for (const tab of [page, otherTab]) await getButton(tab, 'Sign out').waitFor();
  await page.context().setOffline(true);

  await signOut(page);

  await expect(getField(otherTab, 'Phone number')).toBeVisible();
  await expect
    .poll(() => listStoredData(otherTab))
    .toEqual([expect.stringMatching(/^frontbench\.revocation\./)]);
});

test('signing out offline revokes the token on reconnecting', async ({ server, openApp }) => {
  const student = await createUser(server, 'student');
  const page = await openApp(student, 'profile');
  await getButton(page, 'Sign out').waitFor();
  await page.context().setOffline(true);
  await signOut(page);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(student.token);

  await page.context().setOffline(false);

  await expect.poll(() => getProfileStatus(student)).toBe(401);
  await expect.poll(() => listStoredData(page)).toEqual([]);
});

test('the admin site revokes the token of an offline sign-out at its next start', async ({
  server,
  openAdminSite,
}) => {
  const admin = await createUser(server, 'admin');
  const page = await openAdminSite(admin);
  await page.route('**/auth/*', (route) => route.abort());
  await getButton(page, 'Sign out').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await page.unrouteAll();

  await page.reload();

  await expect.poll(() => getProfileStatus(admin)).toBe(401);
});

test('a download that finishes after signing out is discarded', async ({ server, openApp }) => {
  const page = await openApp(await createUser(server, 'student'), 'profile');
  const pendingRoutes = [];
  await page.route('**/me/export', (route) => pendingRoutes.push(route));
  await getButton(page, /Download my data/).click();
  await signOut(page);

  await pendingRoutes[0].fulfill({ body: 'personal data' });

  await expect(page.getByText('The download did not finish')).toBeVisible();
  await expect.poll(() => listStoredData(page)).toEqual([]);
});
