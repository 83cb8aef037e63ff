const { STAFF, createInvoice, createMember } = require('../support/api');
const {
  downloadFile,
  openDeskInvoice,
  openInvoice,
} = require('../support/billingSteps');
const { test, expect } = require('../support/fixtures');

test("a recorded transfer pays the member's invoice and is exported", async ({
  openPhone,
}) => {
  const member = await createMember();
  const invoice = await createInvoice(member);
  const memberPhone = await openPhone(member);
  await openInvoice(memberPhone);
  const staffPhone = await openPhone(STAFF);
  await openDeskInvoice(staffPhone, invoice);

  await staffPhone.tapButton('Record payment');
  await staffPhone.tapButton('Record $150.80');

  await expect(memberPhone.getText('Paid')).toBeVisible();
  await staffPhone.page.goto('/');
  await staffPhone.openTab('Money');
  await staffPhone.tapButton('Export');
  await staffPhone.tapButton('Records:');
  await staffPhone.chooseOption('Payments');
  await staffPhone.chooseOption('This month');
  const { content } = await downloadFile(staffPhone, 'Export CSV');
  expect(content).toContain(
    `${invoice.number},${member.name},${member.company},transfer,,USD,150.80`,
  );
});
