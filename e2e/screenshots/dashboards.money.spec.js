const { STAFF, createInvoice, createMember } = require('../support/api');
const { openDeskInvoice } = require('../support/billingSteps');
const { test } = require('../support/fixtures');
const { openDeskPage } = require('../support/memberSteps');
const { patchResponses } = require('../support/networkSteps');
const { enableAirplaneMode } = require('../support/offlineSteps');

const OVERVIEW_URL = /\/desk\/money\?/;
const DEBTORS_URL = /\/desk\/money\/debtors/;
const LARGE_AMOUNT = '1432098.75';
const LONG_NAME =
  'Intercontinental Maritime Insurance and Reinsurance Partners';

test('Money and the rows behind it', async ({ openPhone }) => {
  const phone = await openDeskPage(openPhone, 'Money');
  await phone.takeScreenshots('money');
  await phone.chooseOption('January 2027');
  await phone.getButton('All rooms').scrollIntoViewIfNeeded();
  await phone.takeScreenshots('money-month');
  for (const [buttonName, name] of [
    ['All rooms', 'room-use'],
    ['Plans', 'lines'],
    ['Collected', 'collected'],
    ['Owed to you', 'debtors'],
  ]) {
    await phone.tapButton(buttonName);
    await phone.takeScreenshots(`money-${name}`);
    await phone.goBack();
  }
  await enableAirplaneMode(phone);
  await phone.chooseOption('October 2026');
  await phone.getText("You're offline").scrollIntoViewIfNeeded();
  await phone.takeScreenshots('money-offline');
});

test('Money while loading and after an error', async ({ openPhone }) => {
  const phone = await openPhone(STAFF);
  let failRequests;
  const failure = new Promise(resolve => (failRequests = resolve));
  await phone.page.route(OVERVIEW_URL, route =>
    failure.then(() =>
      route.fulfill({ status: 500, json: { code: 'server_error' } }),
    ),
  );
  await phone.openTab('Money');
  await phone.takeScreenshots('money-loading', { isLoading: true });
  failRequests();
  await phone.takeScreenshots('money-error');
});

test('Money with extreme values', async ({ openPhone }) => {
  const phone = await openPhone(STAFF);
  await patchResponses(phone, OVERVIEW_URL, ({ owedByAge, months }) => ({
    owed: '5728395.00',
    owedByAge: owedByAge.map(({ age }) => ({ age, amount: LARGE_AMOUNT })),
    months: months.map((totals, index) => ({
      ...totals,
      billed: LARGE_AMOUNT,
      collected: index === 2 ? '-400000.00' : '1234567.89',
    })),
    hasEarlierMonths: true,
  }));
  await patchResponses(phone, DEBTORS_URL, ({ items }) => ({
    items: items.with(0, {
      ...items[0],
      name: LONG_NAME,
      amount: LARGE_AMOUNT,
      contactName: null,
      contactPhone: null,
    }),
  }));
  await phone.openTab('Money');
  await phone.takeScreenshots('money-extreme');
  await phone.getButton('Earlier months').scrollIntoViewIfNeeded();
  await phone.takeScreenshots('money-extreme-chart');
  await phone.tapButton('Owed to you');
  await phone.takeScreenshots('money-extreme-debtors');
});

test('Money before the first invoice', async ({ openPhone }) => {
  const phone = await openPhone(STAFF);
  await patchResponses(phone, OVERVIEW_URL, ({ months }) => ({
    owed: '0.00',
    months: months.map(({ month }) => ({
      month,
      billed: '0.00',
      collected: '0.00',
    })),
    hasEarlierMonths: false,
  }));
  await patchResponses(phone, /\/desk\/money\/breakdown/, () => ({
    billedFigures: [],
    moneyFigures: [],
  }));
  await patchResponses(phone, DEBTORS_URL, () => ({
    items: [],
    itemCount: 0,
    nextCursor: null,
  }));
  await phone.openTab('Money');
  await phone.takeScreenshots('money-empty');
  await phone.tapButton('Owed to you');
  await phone.takeScreenshots('money-empty-debtors');
});

test('Remind and Resend', async ({ openPhone }) => {
  const invoice = await createInvoice(await createMember());
  const phone = await openPhone(STAFF);
  await openDeskInvoice(phone, invoice);
  await phone.tapButton('More actions');
  await phone.tapButton('Remind');
  await phone.getText('Reminder sent').waitFor();
  await phone.tapButton('More actions');
  await phone.getText('Reminded today').waitFor();
  await phone.takeScreenshots('money-invoice-menu');
});
