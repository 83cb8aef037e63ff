const testCards = require('../../dev/testCards.json');
const { createInvoice, createMember } = require('../support/api');
const { openInvoice, submitCard } = require('../support/billingSteps');
const { test, expect } = require('../support/fixtures');

test('Check 2: Empty billing', async ({ openPhone }) => {
  const phone = await openPhone(await createMember());

  await phone.openTab('Billing');

  await expect(phone.getText('No invoices yet.')).toBeVisible();
  await expect(phone.getText('$0.00')).toBeVisible();
});

test.describe('with an unpaid invoice of 150.80', () => {
  let phone;

  test.beforeEach(async ({ openPhone }) => {
    const member = await createMember();
    await createInvoice(member);
    phone = await openPhone(member);
    await openInvoice(phone);
    await phone.tapButton('Pay $150.80');
  });

  test('Check 4: Successful payment', async () => {
    await submitCard(phone, testCards.approved);

    await expect(phone.getText('Payment received')).toBeVisible();
    await phone.tapButton('Done');
    await expect(phone.getText('Paid')).toBeVisible();
    await expect(phone.getButton('Pay $')).toBeHidden();
  });

  test('Check 5: Declined payment', async () => {
    await submitCard(phone, testCards.declined);

    await expect(phone.getText(/Insufficient funds/)).toBeVisible();
    await phone.goBack();
    await expect(phone.getText('Unpaid')).toBeVisible();
  });

  test('a retry after a decline pays the invoice', async () => {
    await submitCard(phone, testCards.declined);
    await expect(phone.getText('Your card was declined')).toBeVisible();

    await submitCard(phone, testCards.approved);

    await expect(phone.getText('Payment received')).toBeVisible();
  });
});
