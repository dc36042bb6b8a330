import { LAPTOP_VIEWPORT } from './chromium.js';
import { test as base } from './fixtures.js';

function buildSessionStorageState(origin, token) {
  const value = JSON.stringify({ state: { token }, version: 0 });
  return {
    cookies: [],
    origins: [{ origin, localStorage: [{ name: 'frontbench.admin', value }] }],
  };
}

export const test = base.extend({
  /** `openAdminSite(user, path, contextOptions)` is openApp for the office's website. */
  openAdminSite: async ({ server, openApp }, use) => {
    await use((user, path = '', contextOptions = {}) =>
      openApp(null, path, {
        baseURL: `${server.url}/admin/`,
        viewport: LAPTOP_VIEWPORT,
        storageState: buildSessionStorageState(server.url, user?.token ?? null),
        ...contextOptions,
      }),
    );
  },
});
