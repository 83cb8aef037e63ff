const {
  MAIN_MEMBER,

  createMember,
} = require('../support/api');
const { test, expect } = require('../support/fixtures');
const { pickPhoto } = require('../support/inboxSteps');
const { restartWithPushPermission } = require('../support/pushSteps');

test('profile', async ({ openPhone }) => {
  const phone = await openPhone(MAIN_MEMBER);
  await phone.tapButton('Profile and settings');
  await phone.takeScreenshots('profile');
  await phone.tapButton('Edit profile');
  await phone.takeScreenshots('profile-edit');
  await phone.goBack();
  await phone.getButton('Delete account').scrollIntoViewIfNeeded();
  await phone.takeScreenshots('profile-account');
  await phone.tapButton('Delete account');
  await phone.takeScreenshots('profile-delete');
  await phone.tapButton('Delete my account');
  await phone.takeScreenshots('profile-delete-confirm');
});

test('profile photo', async ({ openPhone }) => {
  const phone = await openPhone(await createMember());
  await phone.tapButton('Profile and settings');
  await phone.tapButton('Add a photo');
  await pickPhoto(phone, 'room-lounge.jpg');
  await expect(phone.getText('Photo updated')).toBeVisible();
  await phone.tapButton('Change photo');
  await phone.takeScreenshots('profile-photo');
});

test('push permission', async ({ openPhone }) => {
  const phone = await openPhone(MAIN_MEMBER);
  await restartWithPushPermission(phone, 'requestable');
  await expect(phone.getButton('Turn on')).toBeVisible();
  await phone.takeScreenshots('home-push-prompt');
  await restartWithPushPermission(phone, 'denied');
  await phone.tapButton('Profile and settings');
  await phone.takeScreenshots('profile-push-denied');
});
