const { existsSync } = require('node:fs');
const path = require('node:path');

const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 8181);
const API_PORT = PREVIEW_PORT + 1;
// The server's and the browser's clocks start here, so no test depends on the day on which it runs.
const START_TIME = '2027-02-10T09:41:00-05:00';
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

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

module.exports = {
  API_PORT,
  API_URL: `http://127.0.0.1:${API_PORT}`,
  PREVIEW_PORT,
  PREVIEW_URL: `http://127.0.0.1:${PREVIEW_PORT}`,
  START_TIME,
  findChromium,
};
