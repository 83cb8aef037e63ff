const { expect } = require('@playwright/test');
const { PREVIEW_URL } = require('./environment');

/** The app's own files still load, as they do from a phone's storage. */
async function enableAirplaneMode({ page }) {
  await page.route(`${PREVIEW_URL}/**`, async route =>
    route.fulfill({ response: await route.fetch() }),
  );
  await page.context().setOffline(true);
}

function waitUntilCached(phone, text) {
  return expect.poll(() => phone.readStorage()).toContain(text);
}

module.exports = { enableAirplaneMode, waitUntilCached };
