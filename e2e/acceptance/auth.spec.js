const { UNINVITED, createMember } = require('../support/api');
const { signInByCode } = require('../support/authSteps');
const { test, expect } = require('../support/fixtures');
const { waitUntilCached } = require('../support/offlineSteps');

const NOT_REGISTERED_MESSAGE =
  "Your account isn't registered with the center; ask reception";

test('Check 1: Uninvited sign-in', async ({ openPhone }) => {
  const phone = await openPhone();

  await phone.tapButton('Continue with Google');
  await phone.tapButton(UNINVITED.name);

  await expect(phone.getText(NOT_REGISTERED_MESSAGE)).toBeVisible();
  await expect(phone.page.getByRole('tab')).toHaveCount(0);
});

test('an uninvited address is refused after a correct code', async ({
  openPhone,
}) => {
  const phone = await openPhone();

  await signInByCode(phone, UNINVITED);

  await expect(phone.getText(NOT_REGISTERED_MESSAGE)).toBeVisible();
});

test('a member who signs in by code stays signed in after a restart', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await signInByCode(phone, await createMember());
  await expect(phone.getText('Good morning, Zoe')).toBeVisible();

  await phone.page.reload();

  await expect(phone.getText('Good morning, Zoe')).toBeVisible();
});

test("signing out erases the member's data from the phone", async ({
  openPhone,
}) => {
  const member = await createMember();
  const phone = await openPhone(member);
  await waitUntilCached(phone, member.company);

  await phone.tapButton('Profile and settings');
  await phone.tapButton('Sign out');
  await phone.page
    .getByRole('alertdialog')
    .getByRole('button', { name: 'Sign out' })
    .click();

  await expect(phone.getButton('Send me a code')).toBeVisible();
  expect(await phone.readStorage()).not.toContain(member.id);
});
