const { MAIN_MEMBER, STAFF } = require('../support/api');
const { test, expect } = require('../support/fixtures');
const {
  confirmBillingRun,
  openNextMonthBilling,
} = require('../support/invoicingSteps');

test('Billing the month twice bills each company once and picks up one that was left out', async ({
  openPhone,
}) => {
  const staffPhone = await openPhone(STAFF);
  await openNextMonthBilling(staffPhone);
  await staffPhone.scrollToButton(/^Osei Law.*in extras/);
  await staffPhone.tapButton('Osei Law');
  await staffPhone.tapButton('Leave out of this run');
  await confirmBillingRun(staffPhone);
  await expect(staffPhone.getText(/^\d\d+ invoices.* issued$/)).toBeVisible();
  await staffPhone.tapButton('Done');

  await openNextMonthBilling(staffPhone);
  await expect(staffPhone.getButton('Osei Law')).toBeVisible();
  await confirmBillingRun(staffPhone);
  await expect(staffPhone.getText('1 invoice issued')).toBeVisible();

  const memberPhone = await openPhone(MAIN_MEMBER);
  await memberPhone.openTab('Billing');
  await expect(
    memberPhone.page.getByRole('button', { name: /^March 2027/ }),
  ).toHaveCount(1);
  await memberPhone.tapButton('March 2027');
  await memberPhone.tapButton(/^Extra copies, February 2027.*\$6\.00/);
  await memberPhone.tapButton('See usage');
  await expect(memberPhone.getText(/Recorded by Rosa Marín/)).toBeVisible();
});
