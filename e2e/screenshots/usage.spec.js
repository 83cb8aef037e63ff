const { MAIN_MEMBER, NEW_MEMBER, createMember } = require('../support/api');
const { createColleague, recordCopies } = require('../support/billingRecords');
const { test } = require('../support/fixtures');
const {
  openCompanyPage,
  openDeskPage,
  openDeskScreen,
  openDeskSetting,
} = require('../support/memberSteps');

test('services', async ({ openPhone }) => {
  const phone = await openPhone(MAIN_MEMBER);
  await phone.openTab('Billing');
  await phone.tapButton('Services this month');
  await phone.takeScreenshots('invoicing-services');
  await phone.tapButton('Next invoice so far');
  await phone.takeScreenshots('invoicing-next-invoice');
  await phone.tapButton('Extra copies');
  await phone.takeScreenshots('invoicing-entries-copies');
  await phone.goBack();
  await phone.tapButton('Room hours');
  await phone.takeScreenshots('invoicing-entries-bookings');
  await phone.goBack();
  await phone.tapButton('Previous month');
  await phone.takeScreenshots('invoicing-services-past');
});

test('services of a new member', async ({ openPhone }) => {
  const phone = await openPhone(NEW_MEMBER);
  await phone.openTab('Billing');
  await phone.tapButton('Services this month');
  await phone.tapButton('Guest passes');
  await phone.takeScreenshots('invoicing-entries-empty');
});

test('pooled services', async ({ openPhone }) => {
  const contact = await createMember();
  const colleague = await createColleague(contact);
  await recordCopies(contact, 180, 'Board packs');
  await recordCopies(colleague, 60, 'Handouts');
  for (const [viewerName, member] of Object.entries({ contact, colleague })) {
    const phone = await openPhone(member);
    await phone.openTab('Billing');
    await phone.tapButton('Services this month');
    await phone.takeScreenshots(`invoicing-services-${viewerName}`);
    await phone.tapButton('Copies');
    await phone.takeScreenshots(`invoicing-entries-${viewerName}`);
  }
});

test("a company's services on Desk", async ({ openPhone }) => {
  const phone = await openDeskPage(openPhone, 'Clients');
  await openCompanyPage(phone, { company: 'Keel Capital' });
  await phone.tapButton('Usage');
  await phone.takeScreenshots('invoicing-services-staff');
});

test('record usage', async ({ openPhone }) => {
  const phone = await openDeskScreen(openPhone, 'Usage');
  await phone.chooseMember(MAIN_MEMBER);
  await phone.fillFields({ Quantity: '24' });
  await phone.takeScreenshots('invoicing-record-usage');
  await phone.tapButton('Copies');
  await phone.takeScreenshots('invoicing-entries-staff');
  await phone.chooseMenuAction('Delete this entry', 'Board packs');
  await phone.takeScreenshots('invoicing-entries-delete');
});

test('plans', async ({ openPhone }) => {
  const phone = await openDeskSetting(openPhone, 'Plans');
  await phone.takeScreenshots('invoicing-plans');
  await phone.tapButton('Private Office');
  await phone.takeScreenshots('invoicing-plan-editor');
});
