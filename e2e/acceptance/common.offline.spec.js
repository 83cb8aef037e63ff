const {
  createBooking,
  createInvoice,
  createMember,
} = require('../support/api');
const { openInvoice } = require('../support/billingSteps');
const { openRoomDay, tapRange } = require('../support/bookingSteps');
const { test, expect } = require('../support/fixtures');
const { createPhoneMessage } = require('../support/inboxSteps');
const {
  enableAirplaneMode,
  waitUntilCached,
} = require('../support/offlineSteps');

const BANNER = /^Offline · updated/;
const ROOM_NAME = 'Boardroom';

async function restartOffline(phone, cachedText) {
  await waitUntilCached(phone, cachedText);
  await enableAirplaneMode(phone);
  await phone.page.reload();
  await expect(phone.getText(BANNER)).toBeVisible();
}

test('Check 12: Offline mode', async ({ openPhone }) => {
  const phone = await openPhone(await createMember());
  await openRoomDay(phone, { roomName: ROOM_NAME, date: '2027-02-26' });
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

test.describe('after a restart in airplane mode', () => {
  test('an opened invoice shows, with Pay disabled', async ({ openPhone }) => {
    const member = await createMember();
    const invoice = await createInvoice(member);
    const phone = await openPhone(member);
    await openInvoice(phone, invoice.number);

    await restartOffline(phone, 'Day office');

    await openInvoice(phone, invoice.number);
    await expect(phone.getText('Day office')).toBeVisible();
    await expect(phone.getButton('Pay')).toBeDisabled();
  });

  test('Inbox shows though it was never opened', async ({ openPhone }) => {
    const member = await createMember();
    await createPhoneMessage(member, 'Lena Fox');
    const phone = await openPhone(member);

    await restartOffline(phone, 'Lena Fox');

    await phone.openTab('Inbox');
    await expect(phone.getText('Lena Fox')).toBeVisible();
  });

  test('the directory shows though it was never opened', async ({
    openPhone,
  }) => {
    const phone = await openPhone(await createMember());

    await restartOffline(phone, 'Ana Díaz');

    await phone.openTab('Community');
    await expect(phone.getButton(/Ana Díaz/)).toBeVisible();
  });

  test('My bookings shows though it was never opened', async ({
    openPhone,
  }) => {
    const member = await createMember();
    await createBooking(member, {
      roomName: ROOM_NAME,
      date: '2027-02-27',
      start: '19:00',
      end: '20:00',
    });
    const phone = await openPhone(member);

    await restartOffline(phone, 'upcoming');

    await phone.tapButton('Next booking');
    await expect(phone.getText(/19:00–\u206020:00 · Boardroom/)).toBeVisible();
  });
});
