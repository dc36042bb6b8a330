import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE_VIEWPORT } from './test/support/chromium.js';

export default defineConfig({
  testDir: 'test/journeys',
  testMatch: '**/*.journey.js',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  reporter: 'list',
  use: {
    launchOptions,
    viewport: PHONE_VIEWPORT,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
