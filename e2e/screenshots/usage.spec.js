const { MAIN_MEMBER, NEW_MEMBER } = require('../support/api');
const { test } = require('../support/fixtures');
const { openDeskScreen } = require('../support/memberSteps');

test('services', async ({ openPhone }) => {
  const phone = await openPhone(MAIN_MEMBER);
  await phone.openTab('Billing');
  await phone.tapButton('Services this month');
  await phone.takeScreenshots('invoicing-services');
  await phone.tapButton('Next invoice so far');
  await phone.takeScreenshots('invoicing-next-invoice');
  await phone.tapButton('Extra copies');
  await phone.takeScreenshots('invoicing-entries-copies');
  await phone.goBack();
  await phone.tapButton('Room hours');
  await phone.takeScreenshots('invoicing-entries-bookings');
  await phone.goBack();
  await phone.tapButton('Previous month');
  await phone.takeScreenshots('invoicing-services-past');
});

test('services of a new member', async ({ openPhone }) => {
  const phone = await openPhone(NEW_MEMBER);
  await phone.openTab('Billing');
  await phone.tapButton('Services this month');
  await phone.tapButton('Guest passes');
  await phone.takeScreenshots('invoicing-entries-empty');
});

test('record usage', async ({ openPhone }) => {
  const phone = await openDeskScreen(openPhone, 'Usage');
  await phone.chooseMember(MAIN_MEMBER);
  await phone.fillFields({ Quantity: '24' });
  await phone.takeScreenshots('invoicing-record-usage');
  await phone.tapButton('Copies');
  await phone.takeScreenshots('invoicing-entries-staff');
  await phone.tapButton('Delete Board packs');
  await phone.takeScreenshots('invoicing-entries-delete');
});

test('plans', async ({ openPhone }) => {
  const phone = await openDeskScreen(openPhone, 'Plans');
  await phone.takeScreenshots('invoicing-plans');
  await phone.tapButton('Private Office');
  await phone.takeScreenshots('invoicing-plan-editor');
});
