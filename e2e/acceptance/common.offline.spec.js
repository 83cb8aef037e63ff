const {
  STAFF,
  callApi,
  createBooking,
  createInvoice,
  createMember,
} = require('../support/api');
const { openInvoice } = require('../support/billingSteps');
const { openRoomDay, tapRange } = require('../support/bookingSteps');
const { test, expect } = require('../support/fixtures');
const {
  enableAirplaneMode,
  waitUntilCached,
} = require('../support/offlineSteps');

const BANNER = /^Offline · updated/;
const ROOM_NAME = 'Boardroom';

test('Check 12: Offline mode', async ({ openPhone }) => {
  const phone = await openPhone(await createMember());
  await openRoomDay(phone, { roomName: ROOM_NAME, date: '2027-02-28' });
  await expect(phone.getButton('19:00–')).toBeAttached();
  await phone.goBack();
  await phone.openTab('Home');

  await enableAirplaneMode(phone);
  await phone.openTab('Book');

  await expect(phone.getText(BANNER)).toBeVisible();
  await phone.tapButton(ROOM_NAME);
  await tapRange(phone, { start: '19:00', end: '20:00' });
  await expect(phone.getButton('Reserve')).toBeDisabled();

  await phone.page.context().setOffline(false);
  await expect(phone.getButton('Reserve')).toBeEnabled();
});

test('a member who restarts in airplane mode still sees their data', async ({
  openPhone,
}) => {
  const member = await createMember();
  const invoice = await createInvoice(member);
  await createBooking(member, {
    roomName: ROOM_NAME,
    date: '2027-02-27',
    start: '19:00',
    end: '20:00',
  });
  await callApi(STAFF, 'POST /desk/phone-messages', {
    memberId: member.id,
    callerName: 'Lena Fox',
    text: 'Please call back',
  });
  const phone = await openPhone(member);
  await openInvoice(phone, invoice.number);
  await waitUntilCached(phone, [
    'Day office',
    'Lena Fox',
    'upcoming',
    'amenities',
    'Ana Díaz',
  ]);

  await enableAirplaneMode(phone);
  await phone.page.reload();

  await expect(phone.getText('Good morning, Zoe')).toBeVisible();
  await expect(phone.getText(BANNER)).toBeVisible();
  await openInvoice(phone, invoice.number);
  await expect(phone.getText('Day office')).toBeVisible();
  await expect(phone.getButton('Pay')).toBeDisabled();
  await phone.goBack();
  await phone.openTab('Inbox');
  await expect(phone.getText('Lena Fox')).toBeVisible();
  await phone.openTab('Community');
  await expect(phone.getButton(/Ana Díaz/)).toBeVisible();
  await phone.openTab('Book');
  await expect(phone.getButton(ROOM_NAME)).toBeVisible();
  await phone.tapButton('My bookings');
  await expect(phone.getText(/Planning/)).toBeVisible();
});
