const { MAIN_MEMBER, NEW_MEMBER, STAFF } = require('../support/api');
const { test } = require('../support/fixtures');

test('guests', async ({ openPhone }) => {
  const phone = await openPhone(MAIN_MEMBER);
  await phone.tapButton('Guests');
  await phone.takeScreenshots('guests');
  await phone.chooseMenuAction('Cancel this visit', 'Marcus');
  await phone.takeScreenshots('guests-cancel');
  await phone.tapButton('Keep visit');
  await phone.openTab('Past');
  await phone.takeScreenshots('guests-past');
});

test('announcing a guest', async ({ openPhone }) => {
  const phone = await openPhone(NEW_MEMBER);
  await phone.tapButton('Guests');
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

test("the Desk's guests", async ({ openPhone }) => {
  const phone = await openPhone(STAFF);
  await phone.tapButton(/^\d+ Guests$/);
  await phone.takeScreenshots('desk-guests');
  await phone.chooseOption('Thursday');
  await phone.takeScreenshots('desk-guests-empty');
  await phone.chooseOption('Friday');
  await phone.takeScreenshots('desk-guests-other-day');
});

test('walk-in', async ({ openPhone }) => {
  const phone = await openPhone(STAFF);
  await phone.tapButton('Walk-in');
  await phone.tapButton(/^Check in$/);
  await phone.takeScreenshots('desk-walk-in-errors');
  await phone.fillFields({ "Guest's name": 'Lena Fox' });
  await phone.tapButton('Visiting:');
  await phone.chooseSearchResult(MAIN_MEMBER.name);
  await phone.getButton('Check in and notify').waitFor();
  await phone.takeScreenshots('desk-walk-in');
});
