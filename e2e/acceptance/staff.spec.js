const { MAIN_MEMBER, createMember } = require('../support/api');
const { expect, test } = require('../support/fixtures');
const { openCompanyPage, openDeskSetting } = require('../support/memberSteps');
const { waitUntilCached } = require('../support/offlineSteps');

test('a revoked permission applies at once on another phone, and is logged', async ({
  openPhone,
}) => {
  const bookkeeper = await createMember({
    name: 'Bea Ledger',
    role: 'staff',
    planId: null,
  });
  const phone = await openPhone(bookkeeper);
  await phone.openTab('Clients');
  await openCompanyPage(phone, { company: 'Northlight Consulting' });
  await phone.tapButton('Invoices');
  await waitUntilCached(phone, 'INV-');
  const adminPhone = await openDeskSetting(openPhone, 'Staff');

  await adminPhone.tapButton(bookkeeper.name);
  await adminPhone.chooseOption('Reception');
  await adminPhone.tapButton('Save rights');

  await expect(
    phone.getText(`${MAIN_MEMBER.name} gets the invoices`),
  ).toBeVisible();
  await expect(phone.getButton('Invoices')).toBeHidden();
  await expect.poll(() => phone.readStorage()).not.toContain('INV-');
  await adminPhone.getButton('Invite staff').waitFor();
  await adminPhone.goBack();
  await adminPhone.tapButton('Activity');
  await adminPhone.chooseOption('People');
  await expect(
    adminPhone.getButton('Rosa Marín made Bea Ledger a receptionist'),
  ).toBeAttached();
});
