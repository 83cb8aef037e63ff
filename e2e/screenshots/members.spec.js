const { STAFF } = require('../support/api');
const { test } = require('../support/fixtures');

test('invitation', async ({ openPhone }) => {
  const phone = await openPhone(STAFF);
  await phone.openTab('Desk');
  await phone.tapButton('Invite');
  await phone.takeScreenshots('members-invite');
  await phone.tapButton('Plan:');
  await phone.takeScreenshots('members-plan-picker');
});
