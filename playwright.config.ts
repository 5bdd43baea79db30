import { defineConfig } from '@playwright/test';
import { CHROMIUM_FLAGS, chromiumPath } from './dev/stack/prerequisites';
import { stackFor } from './dev/stack/stack';

export default defineConfig({
  // Tests share one movable clock.
  workers: 1,
  // In CI the browser shares two cores with the release build. A retried test is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: stackFor('test').appUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    serviceWorkers: 'block',
    launchOptions: { executablePath: chromiumPath(), args: CHROMIUM_FLAGS },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'shots', testDir: 'test/shots' },
  ],
});
