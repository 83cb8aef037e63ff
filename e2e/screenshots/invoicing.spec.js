const { BUSY_MEMBER, STAFF } = require('../support/api');
const { test } = require('../support/fixtures');
const { fillInvoiceForm } = require('../support/invoicingSteps');

test('services', async ({ openPhone }) => {
  const phone = await openPhone(BUSY_MEMBER);
  await phone.tapButton('See all');
  await phone.takeScreenshots('invoicing-services');
});

test('new invoice', async ({ openPhone }) => {
  const phone = await openPhone(STAFF);
  await fillInvoiceForm(phone, BUSY_MEMBER);
  await phone.takeScreenshots('invoicing-form');
  await phone.getText('Total').scrollIntoViewIfNeeded();
  await phone.takeScreenshots('invoicing-form-totals');
  await phone.goBack();
  await phone.takeScreenshots('state-discard-prompt');
});
