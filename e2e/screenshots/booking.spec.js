const { BUSY_MEMBER } = require('../support/api');
const { tapRange } = require('../support/bookingSteps');
const { test } = require('../support/fixtures');

test('booking a room', async ({ openPhone }) => {
  const phone = await openPhone(BUSY_MEMBER);
  await phone.openTab('Book');
  await phone.takeScreenshots('booking-rooms');
  await phone.tapButton('Choose a date');
  await phone.takeScreenshots('booking-calendar');
  await phone.tapButton('Close');
  await phone.tapButton('Boardroom');
  await tapRange(phone, { start: '14:00', end: '16:00' });
  await phone.takeScreenshots('booking-confirm');
  await phone.goBack();
  await phone.takeScreenshots('booking-grid');
});

test('my bookings', async ({ openPhone }) => {
  const phone = await openPhone(BUSY_MEMBER);
  await phone.tapButton('Next booking');
  await phone.takeScreenshots('booking-upcoming');
  await phone.tapButton('Cancel Interview');
  await phone.takeScreenshots('booking-cancel');
});
