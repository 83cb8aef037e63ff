const testCards = require('../../dev/testCards.json');
const {
  MAIN_MEMBER,
  NEW_MEMBER,
  createInvoice,
  createMember,
} = require('../support/api');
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
