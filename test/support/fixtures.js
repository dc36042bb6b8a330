import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { startTestServer } from '../../server/test/support/testServer.js';
import { PHONE_VIEWPORT } from './chromium.js';

export { expect };

export function buildSignedInStorage(origin, { id, role, name, token }) {
  const entries = {
    'frontbench.token': token,
    'frontbench.user': JSON.stringify({ id, role, name }),
    'frontbench.dataOwnerId': id,
  };
  const localStorage = Object.entries(entries).map(([key, value]) => ({ name: key, value }));
  return { cookies: [], origins: [{ origin, localStorage }] };
}

export const test = base.extend({
  /** The real server, with its job runner and an empty database for each test. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  server: async ({}, use) => {
    const server = await startTestServer({ hasJobRunner: true });
    await use(server);
    await server.close();
  },

  /**
   * `openApp(user, path, contextOptions)` opens the web app on a new device and returns its page.
   * A null `user` is signed out. An uncaught error in any page fails the test.
   */
  openApp: async ({ browser, server }, use) => {
    const contexts = [];
    const pageErrors = [];
    await use(async (user, path = '', contextOptions = {}) => {
      const context = await browser.newContext({
        baseURL: `${server.url}/app/`,
        viewport: PHONE_VIEWPORT,
        serviceWorkers: 'block',
        storageState: user ? buildSignedInStorage(server.url, user) : undefined,
        ...contextOptions,
      });
      contexts.push(context);
      context.on('weberror', (webError) => pageErrors.push(webError.error().stack));
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

/** Screens below the current one stay in the DOM, hidden, so text look-ups must skip them. */
export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page, label) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export async function expectNoSeriousAxeFindings(page) {
  // A colour that is in mid-transition can fail the contrast check.
  await page.waitForFunction(
    () => !document.getAnimations().some((animation) => animation instanceof CSSTransition),
  );
  const { violations } = await new AxeBuilder({ page }).analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  expect(findings).toEqual([]);
}
