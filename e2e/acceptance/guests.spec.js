const {
  RECEPTIONIST,
  STAFF,
  callApi,
  createMember,
  readLastEmail,
} = require('../support/api');
const { test, expect } = require('../support/fixtures');
const { tapPush, waitForPushes } = require('../support/pushSteps');

test('checking a guest in notifies the host and uses a pass', async ({
  openPhone,
}) => {
  const member = await createMember();
  const guestName = `Guest of ${member.company}`;
  const memberPhone = await openPhone(member);
  await memberPhone.tapButton('Guests');
  await memberPhone.tapButton('Announce a guest');
  await memberPhone.fillFields({ "Guest's name": guestName });
  await memberPhone.tapButton('Tell reception');
  await expect(memberPhone.getText(guestName)).toBeVisible();
  await memberPhone.goBack();
  const staffPhone = await openPhone(STAFF);
  await staffPhone.tapButton(/^\d+ Guests$/);

  await staffPhone.tapButton(`Check in ${guestName}`);

  const [push] = await waitForPushes(memberPhone);
  expect(push.body).toBe(`Your guest ${guestName} has arrived`);
  await tapPush(memberPhone, push);
  await expect(memberPhone.getText('Arrived')).toBeVisible();
  const { services } = await callApi(member, 'GET /usage?month=2027-02');
  expect(services).toContainEqual(
    expect.objectContaining({ serviceCode: 'guest_passes', used: 1 }),
  );
});

test('a walk-in guest is checked in, and the host is notified', async ({
  openPhone,
}) => {
  const member = await createMember();
  const phone = await openPhone(RECEPTIONIST);
  await phone.tapButton('Walk-in');
  await expect(phone.page.locator('body')).toHaveJSProperty(
    'scrollHeight',
    phone.page.viewportSize().height,
  );
  await phone.fillFields({ "Guest's name": 'Lena Fox' });
  await phone.tapButton('Visiting:');
  await phone.chooseSearchResult(member.company);

  await phone.tapButton('Check in and notify Zoe');

  await expect(phone.getText('Lena Fox is checked in')).toBeVisible();
  await expect
    .poll(() => readLastEmail(member))
    .toContain('Your guest Lena Fox has arrived');
});
