const { createMember } = require('../support/api');
const { signInByCode } = require('../support/authSteps');
const { test, expect } = require('../support/fixtures');
const { createPhoneMessage } = require('../support/inboxSteps');
const {
  waitForPushRegistration,
  waitForPushes,
} = require('../support/pushSteps');

test("after an offline sign-out, the phone gets only the next member's push", async ({
  openPhone,
}) => {
  const firstMember = await createMember();
  const secondMember = await createMember();
  const phone = await openPhone(firstMember);
  await waitForPushRegistration(phone);
  await phone.tapButton('Profile and settings');
  await phone.page.context().setOffline(true);
  await phone.tapButton('Sign out');
  await phone.tapButton(/^Sign out$/);
  await phone.page.context().setOffline(false);
  await signInByCode(phone, secondMember);
  await expect(phone.getText('Nothing to pay')).toBeVisible();
  await waitForPushRegistration(phone);

  for (const member of [firstMember, secondMember])
    await createPhoneMessage(member, member.company);

  expect(await waitForPushes(phone)).toMatchObject([
    { body: `New phone message from ${secondMember.company}` },
  ]);
});
