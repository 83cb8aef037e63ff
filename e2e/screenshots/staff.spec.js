const {
  RECEPTIONIST,
  STAFF,
  callApi,
  createInvoice,
  createMember,
} = require('../support/api');
const { test } = require('../support/fixtures');
const {
  openCompanyPage,
  openDeskPage,
  openDeskSetting,
} = require('../support/memberSteps');

const NORTHLIGHT = { company: 'Northlight Consulting' };

test('activity', async ({ openPhone }) => {
  const phone = await openDeskSetting(openPhone, 'Activity');
  await phone.takeScreenshots('staff-activity');
  await phone.tapButton('Activity of');
  await phone.takeScreenshots('staff-activity-actors');
  await phone.chooseOption(RECEPTIONIST.name);
  await phone.chooseOption('Settings');
  await phone.takeScreenshots('staff-activity-empty');
});

test('activity with long names and a large amount @last', async ({
  openPhone,
}) => {
  const phone = await openDeskSetting(openPhone, 'Activity');
  const member = await createMember({
    name: 'Bartholomew-Alexander Montgomery-Featherstone de la Fontaine',
    company: 'Montgomery-Featherstone Transatlantic Shipping and Salvage Co',
  });
  const invoice = await createInvoice(member, {
    lines: [{ description: 'Fit-out', quantity: '1', unitPrice: '1234567.00' }],
  });
  await callApi(STAFF, `POST /desk/invoices/${invoice.id}/void`, {
    reason: 'Wrong period',
  });
  const voidedRow = phone.getButton(
    `${STAFF.name} voided ${invoice.number.replace('-', '\u2011')}`,
  );
  await voidedRow.waitFor();
  await phone.takeScreenshots('staff-activity-long');
  await voidedRow.click();
  await phone.getText(/^Rosa Marín issued/).scrollIntoViewIfNeeded();
  await phone.takeScreenshots('staff-history-invoice');
});

test("a company's history", async ({ openPhone }) => {
  const phone = await openDeskPage(openPhone, 'Clients');
  await openCompanyPage(phone, NORTHLIGHT);
  await phone.tapButton('See all history');
  await phone.takeScreenshots('staff-history-company');
});

test('staff and their rights', async ({ openPhone }) => {
  const phone = await openPhone(STAFF);
  await phone.tapButton('Desk settings');
  await phone.takeScreenshots('staff-settings');
  await phone.tapButton('Staff');
  await phone.takeScreenshots('staff-list');
  await phone.tapButton(RECEPTIONIST.name);
  await phone.takeScreenshots('staff-rights');
  await phone.goBack();
  await phone.tapButton(STAFF.name);
  await phone.takeScreenshots('staff-rights-only-admin');
  await phone.goBack();
  await phone.tapButton('Invite staff');
  await phone.takeScreenshots('staff-invite');
});

test('the Desk of a receptionist', async ({ openPhone }) => {
  const phone = await openPhone(RECEPTIONIST);
  await phone.takeScreenshots('staff-reception-desk');
  await phone.openTab('Clients');
  await phone.takeScreenshots('staff-reception-clients');
  await phone.tapButton('Invite a member');
  await phone.fillFields({ Company: 'Northlight' });
  await phone.getText(/^Are they joining/).waitFor();
  await phone.takeScreenshots('staff-reception-invite');
  await phone.goBack();
  await phone.tapButton('Discard');
  await openCompanyPage(phone, NORTHLIGHT);
  await phone.takeScreenshots('staff-reception-company');
  await phone.tapButton(/gets the invoices/);
  await phone.tapButton('Ana Díaz');
  await phone.takeScreenshots('staff-reception-member');
  await phone.getButton('Resend invitation').scrollIntoViewIfNeeded();
  await phone.takeScreenshots('staff-reception-member-account');
});
