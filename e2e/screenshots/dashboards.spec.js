const { MAIN_MEMBER, NEW_MEMBER } = require('../support/api');
const { API_URL } = require('../support/environment');
const { test } = require('../support/fixtures');
const { patchResponses } = require('../support/networkSteps');

const OVERDUE_HOME = {
  announcements: [],
  balance: '1183.20',
  overdueAmount: '1183.20',
  openInvoiceCount: 2,
  nextDueDate: '2027-01-16',
};
const LONG_NAME =
  'Featherstonehaugh-Cholmondeley International Consulting Ltd.';
const HOME_OVERRIDES = {
  overdue: () => OVERDUE_HOME,
  paid: () => ({ balance: '0.00', openInvoiceCount: 0 }),
  colleague: ({ member }) => ({
    announcements: [],
    member: { ...member, isBillingContact: false },
  }),
  extremes: ({ member, nextBooking }) => ({
    announcements: [],
    balance: '1234567.89',
    expectedGuestCount: 120,
    unreadTicketCount: 2,
    member: { ...member, company: LONG_NAME },
    nextBooking: { ...nextBooking, title: LONG_NAME },
  }),
};

test('home', async ({ openPhone }) => {
  const phone = await openPhone(MAIN_MEMBER);
  await phone.openTab('Home');
  await phone.takeScreenshots('home');
  await phone.tapButton(/^Reception$/);
  await phone.takeScreenshots('home-reception');
  await phone.tapButton('Close');
  await phone.page.context().setOffline(true);
  await phone.takeScreenshots('home-offline');
  await phone.openTab('Billing');
  await phone.takeScreenshots('state-offline-not-cached');
});

for (const [stateName, buildOverrides] of Object.entries(HOME_OVERRIDES)) {
  test(`home: ${stateName}`, async ({ openPhone }) => {
    const phone = await openPhone(MAIN_MEMBER);
    await patchResponses(phone, `${API_URL}/home`, buildOverrides);
    await phone.page.reload();
    await phone.openTab('Home');
    await phone.takeScreenshots(`home-${stateName}`);
  });
}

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
