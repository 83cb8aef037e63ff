const { createBooking, createMember } = require('../support/api');
const { openRoomDay, tapRange } = require('../support/bookingSteps');
const { test, expect } = require('../support/fixtures');

const LONG_PRESS_MS = 500;

async function openServices(phone) {
  await phone.openTab('Home');
  await phone.tapButton('See all');
}

test('Check 7: Room booking uses allowance', async ({ openPhone }) => {
  const phone = await openPhone(await createMember());
  await openRoomDay(phone, { roomName: 'Boardroom', date: '2027-02-22' });

  await tapRange(phone, { start: '10:00', end: '12:00' });
  await phone.tapButton('Reserve');

  await expect(phone.getText('10:00–12:00 · Boardroom')).toBeVisible();
  await phone.goBack();
  await openServices(phone);
  await expect(phone.getText('2 h used')).toBeVisible();
  await expect(phone.getText('8 h remaining')).toBeVisible();
});

test('Check 8: Booking conflict', async ({ openPhone }) => {
  const roomDay = { roomName: 'Boardroom', date: '2027-02-23' };
  const phone = await openPhone(await createMember());
  await openRoomDay(phone, roomDay);
  await tapRange(phone, { start: '10:30', end: '11:30' });
  await createBooking(await createMember(), {
    ...roomDay,
    start: '10:00',
    end: '11:00',
  });

  await phone.tapButton('Reserve');

  await expect(phone.getText('That slot was just taken')).toBeVisible();
  await expect(phone.getText('Booked · 10:00–11:00')).toBeVisible();
});

test('Check 9: Cancel booking', async ({ openPhone }) => {
  const roomDay = { roomName: 'Boardroom', date: '2027-02-24' };
  const member = await createMember();
  await createBooking(member, { ...roomDay, start: '10:00', end: '12:00' });
  const phone = await openPhone(member);
  await expect(phone.getText('8 of 10 h left')).toBeVisible();

  await phone.tapButton('Next booking');
  await phone.tapButton('Cancel Planning');
  await phone.tapButton('Cancel booking');

  await phone.goBack();
  await expect(phone.getText('10 of 10 h left')).toBeVisible();
  await openRoomDay(phone, roomDay);
  await expect(phone.getButton('10:00–10:30, free')).toBeEnabled();
});

test('dragging over slots opens Booking confirm with that range', async ({
  openPhone,
}) => {
  const phone = await openPhone(await createMember());
  await openRoomDay(phone, { roomName: 'Boardroom', date: '2027-02-25' });
  await phone.getButton('09:00–').hover();
  const lastSlot = await phone.getButton('10:00–').boundingBox();

  await phone.page.mouse.down();
  await phone.page.waitForTimeout(LONG_PRESS_MS);
  await phone.page.mouse.move(
    lastSlot.x + lastSlot.width / 2,
    lastSlot.y + lastSlot.height / 2,
    { steps: 5 },
  );
  await phone.page.mouse.up();

  await expect(phone.getText('Uses 1.5 room hours')).toBeVisible();
  await expect(phone.getText('09:00–10:30')).toBeVisible();
});
