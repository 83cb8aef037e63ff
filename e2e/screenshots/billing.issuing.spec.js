const { STAFF, callApi, createMember } = require('../support/api');
const { test, expect } = require('../support/fixtures');
const {
  confirmBillingRun,
  fillInvoiceForm,
  openNextMonthBilling,
} = require('../support/invoicingSteps');
const { openDeskScreen } = require('../support/memberSteps');

/** A real run would invoice the members in the other screenshots. */
function stubBillingRun(phone, progress) {
  const json = {
    id: 'run-1',
    memberCount: 240,
    invoiceCount: 238,
    total: '81268.40',
    ...progress,
  };
  return phone.page.route(/\/desk\/billing-runs(\/run-1)?$/, route =>
    route.fulfill({ json }),
  );
}

test('bill the month', async ({ openPhone }) => {
  const phone = await openPhone(STAFF);
  await openNextMonthBilling(phone);
  await phone.takeScreenshots('invoicing-run-preview');
  await phone.tapButton('Priya Raman');
  await phone.takeScreenshots('invoicing-services-staff');
  await phone.goBack();
  await phone.tapButton('Amara Osei');
  await phone.takeScreenshots('invoicing-run-member');
  await phone.tapButton('Leave out of this run');
  await phone.tapButton(/same as last month/);
  await phone.takeScreenshots('invoicing-run-unchanged');
  await phone.tapButton('Close');
  await phone.takeScreenshots('invoicing-run-left-out');
  await stubBillingRun(phone, { processedMemberCount: 100 });
  await confirmBillingRun(phone);
  await phone.takeScreenshots('invoicing-run-progress');
  await stubBillingRun(phone, { finishedAt: '2027-02-10T09:42:00-05:00' });
  await expect(phone.getButton('Done')).toBeVisible();
  await phone.takeScreenshots('invoicing-run-finished');
});

test('a month that is already billed', async ({ openPhone }) => {
  const phone = await openDeskScreen(openPhone, 'Bill month');
  await phone.tapButton('Previous month');
  await phone.takeScreenshots('invoicing-run-empty');
});

test('new invoice', async ({ openPhone }) => {
  const member = await createMember();
  await callApi(STAFF, 'POST /desk/usage-entries', {
    memberId: member.id,
    serviceCode: 'copies',
    quantity: 260,
  });
  const phone = await openPhone(STAFF);
  await fillInvoiceForm(phone, member);
  await phone.takeScreenshots('invoicing-form');
  await phone.getText('Total').scrollIntoViewIfNeeded();
  await phone.takeScreenshots('invoicing-form-totals');
  await phone.goBack();
  await phone.takeScreenshots('state-discard-prompt');
});
