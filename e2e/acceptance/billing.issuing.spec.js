const { STAFF, createMember } = require('../support/api');
const { test, expect } = require('../support/fixtures');
const { fillInvoiceForm } = require('../support/invoicingSteps');

test('Check 3: Invoice totals', async ({ openPhone }) => {
  const member = await createMember();
  const memberPhone = await openPhone(member);
  await memberPhone.openTab('Billing');
  const staffPhone = await openPhone(STAFF);
  await fillInvoiceForm(staffPhone, member);
  await staffPhone.tapButton('Issue invoice');
  await staffPhone.tapButton('Issue and send');

  await memberPhone.tapButton(/INV-/);

  for (const amount of ['$130.00', '$20.80', '$150.80']) {
    await expect(memberPhone.getText(amount)).toBeVisible();
  }
});

for (const { unitPrices, expectedAmounts } of [
  {
    unitPrices: ['10,03', '10,03'],
    expectedAmounts: ['$30.10', '$4.82', '$34.92'],
  },
  { unitPrices: ['14,99'], expectedAmounts: ['$22.49', '$3.60', '$26.09'] },
]) {
  test(`the form rounds lines of 1,5 × ${unitPrices[0]} as the invoice does`, async ({
    openPhone,
  }) => {
    const phone = await openPhone(STAFF);
    await phone.openTab('Money');
    await phone.tapButton('Invoices');
    await phone.tapButton('New invoice');

    for (const unitPrice of unitPrices) {
      await phone.fillFields({ Quantity: '1,5', 'Unit price': unitPrice });
      await phone.tapButton('Add a line');
    }

    for (const amount of expectedAmounts) {
      await expect(phone.getText(amount)).toBeVisible();
    }
  });
}
