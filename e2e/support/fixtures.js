const { test: baseTest, expect } = require('@playwright/test');
const { createSession } = require('./api');
const { PREVIEW_URL, START_TIME } = require('./environment');
const { Phone } = require('./Phone');

const SAFE_AREA_INSETS = { top: 47, bottom: 24 };

async function buildSignedInStorage(member) {
  const session = await createSession(member);
  const localStorage = [
    { name: 'portico.previewToken', value: session.token },
    { name: 'portico.memberId', value: session.member.id },
  ];
  return { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] };
}

const test = baseTest.extend({
  /** Opens the app on a new phone, signed in as `member` if one is given. An uncaught error fails the test. */
  openPhone: async ({ browser }, provideFixture) => {
    const contexts = [];
    const pageErrors = [];
    await provideFixture(async (member, contextOptions) => {
      const context = await browser.newContext({
        storageState: member && (await buildSignedInStorage(member)),
        ...contextOptions,
      });
      contexts.push(context);
      await context.clock.install({ time: START_TIME });
      const page = await context.newPage();
      page.on('pageerror', error => pageErrors.push(error.stack));
      const devTools = await context.newCDPSession(page);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', {
        insets: SAFE_AREA_INSETS,
      });
      await page.goto('/');
      return new Phone(page);
    });
    for (const context of contexts) {
      await context.pages()[0].unrouteAll({ behavior: 'ignoreErrors' });
      await context.close();
    }
    expect(pageErrors).toEqual([]);
  },
});

module.exports = { test, expect };
