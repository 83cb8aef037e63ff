const testCards = require('../../dev/testCards.json');
const {
  MAIN_MEMBER,
  NEW_MEMBER,
  STAFF,
  callApi,
  createInvoice,
  createMember,
} = require('../support/api');
const {
  createColleague,
  createLeavingMember,
  issueFees,
} = require('../support/billingRecords');
const { openInvoice, submitCard } = require('../support/billingSteps');
const { test } = require('../support/fixtures');

test('statement and invoice', async ({ openPhone }) => {
  const phone = await openPhone(MAIN_MEMBER);
  await phone.openTab('Billing');
  await phone.takeScreenshots('billing-statement');
  await openInvoice(phone);
  await phone.takeScreenshots('billing-invoice');
});

test('empty statement', async ({ openPhone }) => {
  const phone = await openPhone(NEW_MEMBER);
  await phone.openTab('Billing');
  await phone.takeScreenshots('billing-empty');
});

test('payment', async ({ openPhone }) => {
  const member = await createMember();
  await createInvoice(member);
  const phone = await openPhone(member);
  await phone.tapButton('Pay now');
  await phone.takeScreenshots('billing-payment');
  await submitCard(phone, testCards.declined);
  await phone.getButton('Try again').waitFor();
  await phone.takeScreenshots('billing-payment-declined');
  await submitCard(phone, testCards.approved);
  await phone.getButton('Done').waitFor();
  await phone.takeScreenshots('billing-receipt');
});

test('credit', async ({ openPhone }) => {
  const member = await createLeavingMember();
  const [invoice] = (await callApi(member, 'GET /invoices')).items;
  await callApi(STAFF, `POST /desk/invoices/${invoice.id}/payments`, {
    amount: invoice.total,
    method: 'transfer',
  });
  await callApi(STAFF, `PATCH /desk/companies/${member.companyId}`, {
    purchaseOrder: 'PO-2027-014',
  });
  await issueFees(member);
  const { number } = await createInvoice(member);
  const phone = await openPhone(member);
  await phone.openTab('Billing');
  await phone.takeScreenshots('billing-statement-credit');
  await phone.tapButton('CN-');
  await phone.takeScreenshots('billing-credit-note');
  await phone.goBack();
  await openInvoice(phone, number);
  await phone.takeScreenshots('billing-invoice-purchase-order');
  await phone.getText('From credit').scrollIntoViewIfNeeded();
  await phone.takeScreenshots('billing-invoice-paid-from-credit');
});

test('a member who is no billing contact', async ({ openPhone }) => {
  const phone = await openPhone(await createColleague(await createMember()));
  await phone.getText('See who handles the invoices').waitFor();
  await phone.takeScreenshots('billing-colleague-home');
  await phone.openTab('Billing');
  await phone.takeScreenshots('billing-colleague');
});
