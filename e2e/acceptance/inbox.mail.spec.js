const { STAFF, callApi, createMember } = require('../support/api');
const { test, expect } = require('../support/fixtures');
const {
  createMailNotice,
  openMailLog,
  searchMailLog,
  searchRecipients,
} = require('../support/inboxSteps');
const { delayResponses, dropNextResponse } = require('../support/networkSteps');
const { startTapCounter } = require('../support/tapCounter');

const PARCEL_COUNT = 10;
const MAX_TAP_COUNT = 15;
const RESPONSE_DELAY_MS = 2000;

async function listMailTypes(member) {
  const { items } = await callApi(member, 'GET /mail-notices');
  return items.map(notice => notice.type);
}

test('ten parcels take at most 15 taps on a slow network', async ({
  openPhone,
}) => {
  const members = await Promise.all(
    Array.from({ length: PARCEL_COUNT }, () => createMember()),
  );
  const phone = await openPhone(STAFF);
  await delayResponses(phone, '**/desk/mail-notices', RESPONSE_DELAY_MS);
  const getTapCount = await startTapCounter(phone);
  const searchInput = phone.page.getByRole('searchbox');

  await phone.tapButton('Log mail');
  await phone.openTab('Package');
  for (const { name, company } of members) {
    if (!(await searchInput.evaluate(input => input.matches(':focus'))))
      await searchInput.click();
    await phone.page.keyboard.type(company);
    await phone.tapButton(`Log package for ${name} · ${company}`);
  }
  await expect(phone.getText('10 logged.')).toBeVisible();
  await phone.tapButton('Done');

  expect(await getTapCount()).toBeLessThanOrEqual(MAX_TAP_COUNT);
  for (const member of members)
    expect(await listMailTypes(member)).toEqual(['package']);
});

test('a retry after a lost response logs the mail once', async ({
  openPhone,
}) => {
  const member = await createMember();
  const phone = await openPhone(STAFF);
  await phone.tapButton('Log mail');
  await searchRecipients(phone, member.company);
  await dropNextResponse(phone, '/desk/mail-notices');
  await phone.tapButton(`Log letter for ${member.company}`);

  await phone.tapButton(`Retry letter for ${member.company}`);

  await expect(phone.getText('1 logged.')).toBeVisible();
  expect(await listMailTypes(member)).toEqual(['letter']);
});

test('a standing instruction forwards two letters as one parcel with postage', async ({
  openPhone,
}) => {
  const member = await createMember();
  const memberPhone = await openPhone(member);
  await memberPhone.openTab('Inbox');
  await memberPhone.openTab('Mail');
  await memberPhone.tapButton('Mail instructions');
  await memberPhone.chooseOption('Forward');
  await memberPhone.fillFields({ Address: '7 Elm Street, Dover' });
  await memberPhone.tapButton('Save instructions');
  await memberPhone.getText('Mail instructions saved').waitFor();
  await createMailNotice(member, 'Dover Clinic');
  await createMailNotice(member, 'Dover Bank');
  const staffPhone = await openPhone(STAFF);
  await openMailLog(staffPhone);
  await searchMailLog(staffPhone, member.company);
  await staffPhone.getText('2 items for 1 member').waitFor();

  await staffPhone.tapButton(/Dover Clinic/);
  await staffPhone.tapButton('Mark forwarded');
  await staffPhone.fillFields({ 'Postage in USD': '4.20' });
  await staffPhone.tapButton('Save and notify');

  await expect(
    memberPhone.page.getByRole('button', { name: /Forwarded/ }),
  ).toHaveCount(2);
  const company = await callApi(
    STAFF,
    `GET /desk/companies/${member.companyId}`,
  );
  expect(company.pendingItems).toMatchObject([
    {
      description: 'Postage for 2 items forwarded Feb 10, 2027',
      amount: '4.20',
    },
  ]);
});
