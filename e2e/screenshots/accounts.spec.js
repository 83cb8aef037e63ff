const {
  MAIN_MEMBER,
  NEW_MEMBER,
  STAFF,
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

test('guests', async ({ openPhone }) => {
  const phone = await openPhone(MAIN_MEMBER);
  await phone.tapButton('Your guests');
  await phone.takeScreenshots('guests');
  await phone.tapButton('Cancel Marcus');
  await phone.takeScreenshots('guests-cancel');
  await phone.tapButton('Keep visit');
  await phone.openTab('Past');
  await phone.takeScreenshots('guests-past');
});

test('announcing a guest', async ({ openPhone }) => {
  const phone = await openPhone(NEW_MEMBER);
  await phone.tapButton('Your guests');
  await phone.takeScreenshots('guests-empty');
  await phone.tapButton('Announce a guest');
  await phone.fillFields({ "Guest's name": 'Helen Park' });
  await phone.takeScreenshots('guests-announce');
  await phone.tapButton('Time:');
  await phone.chooseOption('08');
  await phone.takeScreenshots('guests-announce-time');
  await phone.chooseOption('08:15');
  await phone.tapButton('Tell reception');
  await phone.takeScreenshots('guests-announce-error');
});

test("today's guests", async ({ openPhone }) => {
  const phone = await openPhone(STAFF);
  await phone.openTab('Desk');
  await phone.tapButton('Guests');
  await phone.takeScreenshots('desk-guests');
});
