const { defineConfig } = require('@playwright/test');
const {
  API_PORT,
  API_URL,
  PREVIEW_PORT,
  PREVIEW_URL,
  START_TIME,
  findChromium,
} = require('./e2e/support/environment');
const { OFFLINE_ENVIRONMENT } = require('./scripts/expoEnvironment');

const SERVER_START_TIMEOUT_MS = 400_000;

module.exports = defineConfig({
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    // Far from the center's zone, so that any use of the phone's zone shows.
    timezoneId: 'Asia/Tokyo',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'acceptance', testDir: 'e2e/acceptance' },
    {
      // Tests that change every member, such as billing the month.
      name: 'acceptance-last',
      testDir: 'e2e/acceptance-last',
      dependencies: ['acceptance'],
      workers: 1,
    },
    {
      name: 'screenshots-390',
      testDir: 'e2e/screenshots',
      use: { deviceScaleFactor: 2 },
    },
    {
      name: 'screenshots-320',
      testDir: 'e2e/screenshots',
      use: { deviceScaleFactor: 2, viewport: { width: 320, height: 693 } },
    },
  ],
  webServer: [
    {
      command: `node scripts/runServerModule.js dev --host 127.0.0.1 --port ${API_PORT} --database-name portico_e2e_${API_PORT} --reset --start-time ${START_TIME}`,
      url: `${API_URL}/health`,
      timeout: SERVER_START_TIMEOUT_MS,
    },
    {
      command: `npx expo export dev --platform web && npx expo serve dev/dist --port ${PREVIEW_PORT}`,
      env: OFFLINE_ENVIRONMENT,
      url: PREVIEW_URL,
      timeout: SERVER_START_TIMEOUT_MS,
    },
  ],
});
