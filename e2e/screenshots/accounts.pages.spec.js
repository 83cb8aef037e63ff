const { API_URL } = require('../support/environment');
const { test } = require('../support/fixtures');
const { Phone } = require('../support/Phone');

const PATHS_BY_NAME = {
  'page-welcome': '/',
  'page-privacy': '/privacy',
  'page-delete-account': '/delete-account',
};

test('web pages', async ({ page }) => {
  for (const [name, path] of Object.entries(PATHS_BY_NAME)) {
    await page.goto(API_URL + path);
    await new Phone(page).takeScreenshots(name);
  }
});
