const { existsSync } = require('node:fs');
const path = require('node:path');

// The headless shell comes first, because it takes a fifth less CPU.
const CHROMIUM_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];
const DISABLED_FEATURES = [
  // Each browser context would start renderers for these, which cost as much CPU as a short test.
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // The argument replaces Playwright's list. These entries of it keep the browser offline and predictable.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap(directory =>
    CHROMIUM_NAMES.map(name => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath)
    throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}

function buildLaunchOptions() {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      `--disable-features=${DISABLED_FEATURES.join(',')}`,
    ],
  };
}

module.exports = { buildLaunchOptions };
