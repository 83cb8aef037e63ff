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

  await memberPhone.tapButton(/INV-/);

  for (const amount of ['$130.00', '$20.80', '$150.80']) {
    await expect(memberPhone.getText(amount)).toBeVisible();
  }
});
