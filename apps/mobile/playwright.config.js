const { defineConfig } = require('@playwright/test');

const { STATIC_PREVIEW_PORT, TEST_SERVER_PORT } = require('./e2e/support/test-ports');
const { findChromiumPath } = require('./scripts/chromium-path');

const STATIC_PREVIEW_URL = `http://localhost:${STATIC_PREVIEW_PORT}`;

/** Set PREVIEW_URL to use a running `npm run dev` instead of the static build in dev/dist. */
const PREVIEW_URL = process.env.PREVIEW_URL;

const PREVIEW_SERVER = {
  command: `sirv dev/dist --single --quiet --port ${STATIC_PREVIEW_PORT}`,
  url: STATIC_PREVIEW_URL,
};

const MENTOR_SERVER = {
  command: 'go -C ../server run ./dev -temporary-database',
  env: { LISTEN_ADDRESS: `127.0.0.1:${TEST_SERVER_PORT}` },
  url: `http://127.0.0.1:${TEST_SERVER_PORT}/healthz`,
  timeout: 300_000,
  // The server drops its database on this signal.
  gracefulShutdown: { signal: 'SIGINT', timeout: 30_000 },
};

module.exports = defineConfig({
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL ?? STATIC_PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromiumPath() },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 300_000,
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
    { name: 'benchmarks', testDir: 'benchmarks', testMatch: '*.spec.ts', timeout: 600_000 },
  ],
  webServer: PREVIEW_URL ? [] : [PREVIEW_SERVER, MENTOR_SERVER],
});
