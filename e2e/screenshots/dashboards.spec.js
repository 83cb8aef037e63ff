const { MAIN_MEMBER, NEW_MEMBER } = require('../support/api');
const { API_URL } = require('../support/environment');
const { test } = require('../support/fixtures');

test('home', async ({ openPhone }) => {
  const phone = await openPhone(MAIN_MEMBER);
  await phone.openTab('Home');
  await phone.takeScreenshots('home');
  await phone.page.context().setOffline(true);
  await phone.takeScreenshots('home-offline');
  await phone.openTab('Billing');
  await phone.takeScreenshots('state-offline-not-cached');
});

test('home of a new member', async ({ openPhone }) => {
  const phone = await openPhone(NEW_MEMBER);
  await phone.openTab('Home');
  await phone.takeScreenshots('home-empty');
});

test('loading and error states', async ({ openPhone }) => {
  const phone = await openPhone(NEW_MEMBER);
  const pendingRoutes = [];
  await phone.page.route(`${API_URL}/invoices*`, route =>
    pendingRoutes.push(route),
  );
  await phone.openTab('Billing');
  await phone.takeScreenshots('state-loading', { isLoading: true });
  await Promise.all(pendingRoutes.map(route => route.fulfill({ status: 500 })));
  await phone.takeScreenshots('state-error');
});
