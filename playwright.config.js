const { defineConfig } = require('@playwright/test');
const { buildLaunchOptions } = require('./e2e/support/chromium');
const { PREVIEW_URL } = require('./e2e/support/environment');

const SERVER_START_TIMEOUT_MS = 400_000;
const SCREENSHOT_VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 693 },
];

/** A test tagged `@last` stores amounts that would distort the center's totals in other pictures. */
function buildScreenshotProjects(viewport) {
  const project = {
    testDir: 'e2e/screenshots',
    use: { deviceScaleFactor: 2, viewport },
  };
  return [
    { ...project, name: `screenshots-${viewport.width}`, grepInvert: /@last/ },
    {
      ...project,
      name: `screenshots-${viewport.width}-last`,
      grep: /@last/,
      dependencies: SCREENSHOT_VIEWPORTS.map(
        ({ width }) => `screenshots-${width}`,
      ),
    },
  ];
}

module.exports = defineConfig({
  fullyParallel: true,
  workers: 4,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    // Far from the center's zone, so that any use of the phone's zone shows.
    timezoneId: 'Asia/Tokyo',
    launchOptions: buildLaunchOptions(),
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
    ...SCREENSHOT_VIEWPORTS.flatMap(buildScreenshotProjects),
  ],
  webServer: {
    command: 'node e2e/support/startServers.js',
    url: PREVIEW_URL,
    timeout: SERVER_START_TIMEOUT_MS,
  },
});
