const { STAFF, createMember } = require('../support/api');
const {
  createLeavingMember,
  recordCopies,
} = require('../support/billingRecords');
const { test, expect } = require('../support/fixtures');
const {
  confirmBillingRun,
  fillInvoiceForm,
  openInvoiceForm,
  openNextMonthBilling,
} = require('../support/invoicingSteps');
const { openDeskPage } = require('../support/memberSteps');

/** A real run would invoice the members in the other screenshots. */
function stubBillingRun(phone, progress) {
  const json = {
    id: 'run-1',
    memberCount: 240,
    invoiceCount: 238,
    creditNoteCount: 2,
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
  await phone.tapButton('Change the due date');
  await phone.takeScreenshots('invoicing-run-due-date');
  await phone.tapButton('Close');
  await phone.tapButton('Dismiss ');
  await phone.takeScreenshots('invoicing-run-dismiss');
  await phone.tapButton('Keep it');
  await phone.tapButton('Brightwell Audio');
  await phone.takeScreenshots('invoicing-run-company');
  await phone.tapButton('Leave out of this run');
  await phone.takeScreenshots('invoicing-run-left-out');
  await phone.tapButton(/with the same fees as/);
  await phone.takeScreenshots('invoicing-run-unchanged');
  await stubBillingRun(phone, { processedMemberCount: 100 });
  await confirmBillingRun(phone);
  await phone.takeScreenshots('invoicing-run-progress');
  await stubBillingRun(phone, { finishedAt: '2027-02-10T09:42:00-05:00' });
  await expect(phone.getButton('Done')).toBeVisible();
  await phone.takeScreenshots('invoicing-run-finished');
});

test('a month that is already billed', async ({ openPhone }) => {
  const phone = await openDeskPage(openPhone, 'Money');
  await phone.tapButton('Bill month');
  await phone.tapButton('Previous month');
  await phone.takeScreenshots('invoicing-run-empty');
});

test('new invoice', async ({ openPhone }) => {
  const member = await createMember();
  await recordCopies(member, 260);
  const phone = await openPhone(STAFF);
  await fillInvoiceForm(phone, member);
  await phone.takeScreenshots('invoicing-form');
  await phone.getText('Total').scrollIntoViewIfNeeded();
  await phone.takeScreenshots('invoicing-form-totals');
  await phone.goBack();
  await phone.takeScreenshots('state-discard-prompt');
});

test('new invoice that becomes a credit note', async ({ openPhone }) => {
  const member = await createLeavingMember();
  const phone = await openPhone(STAFF);
  await openInvoiceForm(phone, member);
  await phone.getControl('switch', 'Add the unbilled fees').click();
  await phone.getText('This becomes a credit note').scrollIntoViewIfNeeded();
  await phone.takeScreenshots('invoicing-form-credit-note');
  await phone.tapButton('Issue credit note');
  await phone.takeScreenshots('invoicing-form-credit-note-confirm');
});
