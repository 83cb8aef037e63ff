const {
  STAFF,
  callApi,
  createInvoice,
  createMember,
} = require('../support/api');
const { openDeskInvoice, openInvoice } = require('../support/billingSteps');
const { test } = require('../support/fixtures');

test('invoice list and export', async ({ openPhone }) => {
  const phone = await openPhone(STAFF);
  await phone.openTab('Money');
  await phone.tapButton('Invoices');
  await phone.takeScreenshots('billing-desk-invoices');
  await phone.page.getByRole('searchbox').last().fill('No such invoice');
  await phone.takeScreenshots('billing-desk-invoices-empty');
  await phone.goBack();
  await phone.tapButton('Export');
  await phone.takeScreenshots('billing-desk-export');
});

test('void and reissue', async ({ openPhone }) => {
  const invoice = await createInvoice(await createMember());
  const phone = await openPhone(STAFF);
  await openDeskInvoice(phone, invoice);
  await phone.takeScreenshots('billing-desk-invoice');
  await phone.tapButton('More actions');
  await phone.takeScreenshots('billing-desk-invoice-menu');
  await phone.tapButton('Void invoice');
  await phone.fillFields({ Reason: 'Billed to the wrong company' });
  await phone.takeScreenshots('billing-desk-void');
  await phone.tapButton('Void INV-');
  await phone.getText(/^Voided/).scrollIntoViewIfNeeded();
  await phone.takeScreenshots('billing-desk-invoice-void');
  await phone.tapButton('More actions');
  await phone.tapButton('Correct and reissue');
  await phone.takeScreenshots('billing-desk-reissue');
});

test('payment history with a pending payment', async ({ openPhone }) => {
  const member = await createMember();
  const { id } = await createInvoice(member);
  await callApi(STAFF, `POST /desk/invoices/${id}/payments`, {
    amount: '50',
    method: 'check',
    reference: 'No. 1042',
  });
  await callApi(member, `POST /invoices/${id}/payments`, {
    amount: '100.80',
    cardToken: 'tok_slow',
  });
  const phone = await openPhone(member);
  await openInvoice(phone);
  await phone.takeScreenshots('billing-invoice-pending');
  await phone.getButton(/View receipt/).scrollIntoViewIfNeeded();
  await phone.takeScreenshots('billing-invoice-history');
});
