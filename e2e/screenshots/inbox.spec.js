const { BUSY_MEMBER, NEW_MEMBER, STAFF } = require('../support/api');
const { test } = require('../support/fixtures');

test('inbox', async ({ openPhone }) => {
  const phone = await openPhone(BUSY_MEMBER);
  await phone.openTab('Inbox');
  await phone.takeScreenshots('inbox-calls');
  await phone.tapButton('Priya Raman');
  await phone.takeScreenshots('inbox-call');
  await phone.goBack();
  await phone.openTab('Mail');
  await phone.takeScreenshots('inbox-mail');
  await phone.tapButton('Certified');
  await phone.takeScreenshots('inbox-mail-notice');
});

test('empty inbox', async ({ openPhone }) => {
  const phone = await openPhone(NEW_MEMBER);
  await phone.openTab('Inbox');
  await phone.openTab('Mail');
  await phone.takeScreenshots('inbox-empty');
});

test('desk logs', async ({ openPhone }) => {
  const phone = await openPhone(STAFF);
  await phone.openTab('Desk');
  await phone.tapButton(/mail items waiting/);
  await phone.takeScreenshots('inbox-mail-log');
  await phone.goBack();
  await phone.tapButton('Log call');
  await phone.tapButton('Save and notify');
  await phone.takeScreenshots('inbox-log-call-errors');
  await phone.tapButton('Member:');
  await phone.takeScreenshots('inbox-member-picker');
  await phone.tapButton('Close');
  await phone.goBack();
  await phone.tapButton('Log mail');
  await phone.chooseMember(BUSY_MEMBER);
  await phone.takeScreenshots('inbox-log-mail');
});
