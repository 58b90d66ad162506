const { defineConfig } = require('@playwright/test');

const { findChromiumPath } = require('./scripts/chromium-path');

const STATIC_PREVIEW_PORT = 8090;
const STATIC_PREVIEW_URL = `http://localhost:${STATIC_PREVIEW_PORT}`;

/** Set PREVIEW_URL to use a running `npm run dev` instead of the static build in dev/dist. */
const PREVIEW_URL = process.env.PREVIEW_URL;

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
  webServer: PREVIEW_URL
    ? []
    : [
        {
          command: `sirv dev/dist --single --quiet --port ${STATIC_PREVIEW_PORT}`,
          url: STATIC_PREVIEW_URL,
        },
      ],
});
