const { MAIN_MEMBER } = require('../support/api');
const { test } = require('../support/fixtures');

const TABLET_VIEWPORT = { width: 1024, height: 768 };

test('a tab, a sheet and a form on a tablet', async ({ openPhone }) => {
  const phone = await openPhone(MAIN_MEMBER, { viewport: TABLET_VIEWPORT });
  await phone.openTab('Home');
  await phone.takeScreenshots('tablet-home');
  await phone.tapButton(/^Reception$/);
  await phone.takeScreenshots('tablet-sheet');
  await phone.tapButton('Close');
  await phone.tapButton('Profile and settings');
  await phone.tapButton('Edit profile');
  await phone.takeScreenshots('tablet-form');
});
