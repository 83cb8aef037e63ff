const { NEW_MEMBER, STAFF } = require('../support/api');
const { API_URL } = require('../support/environment');
const { test } = require('../support/fixtures');

test('sheet and discard prompt', async ({ openPhone }) => {
  const phone = await openPhone(STAFF);
  await phone.openTab('Desk');
  await phone.tapButton('Walk-in');
  await phone.tapButton('Visiting:');
  await phone.takeScreenshots('state-sheet');
  await phone.tapButton(/Ana Díaz/);
  await phone.goBack();
  await phone.takeScreenshots('state-discard');
});

test('error boundary', async ({ openPhone }) => {
  const phone = await openPhone(NEW_MEMBER);
  await phone.page.route(`${API_URL}/invoices*`, route =>
    route.fulfill({ json: { items: [{}] } }),
  );
  await phone.openTab('Billing');
  await phone.getButton('Back to start').waitFor();
  await phone.takeScreenshots('state-crash');
});

test('loading, error and offline with six tabs', async ({ openPhone }) => {
  const phone = await openPhone(STAFF);
  const pendingRoute = new Promise(resolve =>
    phone.page.route(`${API_URL}/members?*`, resolve),
  );
  await phone.openTab('Community');
  await phone.takeScreenshots('state-staff-loading', { isLoading: true });
  await phone.page.route(`${API_URL}/members?*`, route =>
    route.fulfill({ status: 500 }),
  );
  await (await pendingRoute).fulfill({ status: 500 });
  await phone.takeScreenshots('state-staff-error');
  await phone.page.context().setOffline(true);
  await phone.takeScreenshots('state-staff-offline');
});
