const { UNINVITED, createMember } = require('../support/api');
const { requestCode } = require('../support/authSteps');
const { test } = require('../support/fixtures');

test('sign-in', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.getButton('Send me a code').waitFor();
  await phone.takeScreenshots('auth-sign-in');
  await phone.tapButton('Continue with Google');
  await phone.tapButton(UNINVITED.name);
  await phone.takeScreenshots('auth-not-registered');
  await requestCode(phone, await createMember());
  await phone.fillFields({ '6-digit code': '4816' });
  await phone.takeScreenshots('auth-code');
  await phone.fillFields({ '6-digit code': '481600' });
  await phone.takeScreenshots('auth-code-incorrect');
});
