const { expect } = require('@playwright/test');
const { PREVIEW_URL } = require('./environment');

/** The app's own files still load, as they do from a phone's storage. */
async function enableAirplaneMode({ page }) {
  await page.route(`${PREVIEW_URL}/**`, async route =>
    route.fulfill({ response: await route.fetch() }),
  );
  await page.context().setOffline(true);
}

function waitUntilCached({ page }, text) {
  return expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain(text);
}

module.exports = { enableAirplaneMode, waitUntilCached };
