const {
  STAFF,
  callApi,
  createBooking,
  createMember,
} = require('../support/api');
const {
  chooseCalendarDate,
  dragHandle,
  getHandlePosition,
  openDeskBookings,
  openRoomDay,
  tapAtOffset,
  tapRange,
} = require('../support/bookingSteps');
const { test, expect } = require('../support/fixtures');
const { pickPhoto } = require('../support/inboxSteps');
const { openDeskSetting } = require('../support/memberSteps');

const LONG_PRESS_MS = 500;

async function openServices(phone) {
  await phone.openTab('Home');
  await phone.tapButton('See all');
}

/** Opens My bookings for a new member who has booked the Lounge on Feb 18. */
async function openOwnBooking(openPhone, fields) {
  const member = await createMember();
  await createBooking(member, {
    roomName: 'Lounge',
    date: '2027-02-18',
    ...fields,
  });
  const phone = await openPhone(member);
  await phone.tapButton('Next booking');
  return phone;
}

test('Check 7: Room booking uses allowance', async ({ openPhone }) => {
  const phone = await openPhone(await createMember());
  await openRoomDay(phone, { roomName: 'Huddle', date: '2027-02-22' });

  await tapRange(phone, { start: '10:00', end: '12:00' });
  await phone.tapButton('Reserve');

  await expect(phone.getText(/10:00–\u206012:00 · Huddle/)).toBeVisible();
  await phone.goBack();
  await openServices(phone);
  await expect(phone.getText('2 h used')).toBeVisible();
  await expect(phone.getText('8 h remaining')).toBeVisible();
});

test('Check 8: Booking conflict', async ({ openPhone }) => {
  const roomDay = { roomName: 'Huddle', date: '2027-02-23' };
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
  await expect(phone.getText('Booked · 10:00–\u206011:00')).toBeVisible();
});

test('Check 9: Cancel booking', async ({ openPhone }) => {
  const roomDay = { roomName: 'Huddle', date: '2027-02-24' };
  const member = await createMember();
  await createBooking(member, { ...roomDay, start: '10:00', end: '12:00' });
  const phone = await openPhone(member);
  await expect(phone.getText('2 of 10 used')).toBeVisible();

  await phone.tapButton('Next booking');
  await phone.chooseMenuAction('Cancel this booking', 'Planning');
  await phone.tapButton('Cancel booking');

  await phone.goBack();
  await expect(phone.getText('0 of 10 used')).toBeVisible();
  await openRoomDay(phone, roomDay);
  await expect(phone.getButton('10:00–10:30, free')).toBeEnabled();
});

test('dragging over slots opens Booking confirm with that range', async ({
  openPhone,
}) => {
  const phone = await openPhone(await createMember());
  await openRoomDay(phone, { roomName: 'Huddle', date: '2027-02-25' });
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

test('a drag held at the edge scrolls the grid and stops at 8 hours', async ({
  openPhone,
}) => {
  const phone = await openPhone(await createMember());
  await openRoomDay(phone, { roomName: 'Studio', date: '2027-02-25' });
  await phone.getButton('11:00–').hover();
  const footerButton = await phone.getButton('Continue').boundingBox();

  await phone.page.mouse.down();
  await phone.page.waitForTimeout(LONG_PRESS_MS);
  await phone.page.mouse.move(footerButton.x, footerButton.y, { steps: 5 });
  await expect(phone.page.getByText('11:00–19:00')).toBeAttached();
  await phone.page.mouse.up();

  await expect(phone.getText('Uses 8 room hours')).toBeVisible();
});

test('a weekly booking skips a taken date', async ({ openPhone }) => {
  const roomName = 'Lounge';
  await createBooking(await createMember(), {
    roomName,
    date: '2027-02-26',
    start: '09:00',
    end: '10:00',
  });
  const phone = await openPhone(await createMember());
  await openRoomDay(phone, { roomName, date: '2027-02-19' });
  await tapRange(phone, { start: '09:00', end: '11:00' });

  await phone.tapButton('Repeat:');
  await phone.chooseOption('Weekly until Mar 12');
  await expect(phone.getText('Already taken: Feb 26')).toBeVisible();
  await phone.tapButton('Reserve');

  await expect(phone.getText(/Fri, Mar 12/)).toBeVisible();
  await expect(phone.getText(/Fri, Feb 26/)).toBeHidden();
});

test("a tap inside a handle's touch area reaches the row beneath", async ({
  openPhone,
}) => {
  const phone = await openPhone(await createMember());
  await openRoomDay(phone, { roomName: 'Studio', date: '2027-02-19' });
  await phone.tapButton('09:00–');
  const { x, y, slotHeight } = await getHandlePosition(phone, '09:00');

  await phone.page.mouse.click(x, y + 1.25 * slotHeight);

  await expect(phone.getText('Uses 0.5 room hours')).toBeVisible();
});

test('dragging a handle extends a booking', async ({ openPhone }) => {
  const phone = await openOwnBooking(openPhone, {
    start: '09:00',
    end: '10:00',
  });
  await phone.tapButton('Change Planning');

  await dragHandle(phone, { time: '10:00', slotCount: 2 });
  await phone.tapButton('Continue');
  await phone.tapButton('Save change');

  await expect(phone.getText(/09:00–\u206011:00 · Lounge/)).toBeVisible();
});

test('Add to calendar opens an event with the times of the booking', async ({
  openPhone,
}) => {
  const phone = await openOwnBooking(openPhone, {
    start: '12:00',
    end: '13:00',
  });
  let dialogText;
  phone.page.once('dialog', dialog => {
    dialogText = dialog.message();
    return dialog.accept();
  });

  await phone.tapButton('Add to calendar');

  await expect.poll(() => dialogText).toContain('to 2027-02-18T13:00:00-05:00');
});

test('cancelling all that follow keeps the earlier bookings of a series', async ({
  openPhone,
}) => {
  const phone = await openOwnBooking(openPhone, {
    start: '18:00',
    end: '19:00',
    lastDate: '2027-03-04',
  });
  const menuButtons = phone.page.getByRole('button', {
    name: 'More actions for Planning',
  });
  await menuButtons.nth(1).click();
  await phone.tapButton('Cancel this booking');
  await expect(phone.getText(/2 bookings, on Feb 25, Mar 4/)).toBeVisible();

  await phone.tapButton('Cancel this and all that follow');

  await expect(phone.getText('Bookings cancelled')).toBeVisible();
  await expect(menuButtons).toHaveCount(1);
});

test("a room added on Desk appears on a member's open Book tab", async ({
  openPhone,
}) => {
  const phone = await openPhone(await createMember());
  await phone.openTab('Book');
  const deskPhone = await openDeskSetting(openPhone, 'Rooms');

  await deskPhone.tapButton('Add room');
  await deskPhone.fillFields({ Name: 'Garden room', Capacity: '4' });
  await pickPhoto(deskPhone, 'room-lounge.jpg');
  await deskPhone.tapButton('Save room');

  await expect(deskPhone.getText('Garden room saved')).toBeVisible();
  await expect(phone.getButton('Garden room')).toBeAttached();
});

test("a phone in Tokyo books in the center's time", async ({ openPhone }) => {
  const member = await createMember();
  const phone = await openPhone(member, { timezoneId: 'Asia/Tokyo' });
  await openRoomDay(phone, { roomName: 'Lounge', date: '2027-02-20' });

  await tapRange(phone, { start: '10:00', end: '11:00' });
  await phone.tapButton('Reserve');

  await expect(phone.getText(/10:00–\u206011:00 · Lounge/)).toBeVisible();
  const { items } = await callApi(member, 'GET /bookings');
  expect(items[0].start).toBe('2027-02-20T10:00:00-05:00');
});

test('a filtered time books with the multiplied hours', async ({
  openPhone,
}) => {
  const member = await createMember();
  const phone = await openPhone(member);
  await phone.openTab('Book');
  await chooseCalendarDate(phone, '2027-02-22');
  await phone.tapButton('Length:');
  await phone.chooseOption('2 hours');

  await phone.tapButton('08:00–20:00 in Boardroom');
  await phone.tapButton('Continue');
  await expect(phone.getText('Uses 4 room hours')).toBeVisible();
  await phone.tapButton('Reserve');

  await expect(phone.getText(/08:00–\u206010:00 · Boardroom/)).toBeVisible();
  expect((await callApi(member, 'GET /bookings')).items[0].hours).toBe(4);
});

test('staff book the tapped slot of the board, then extend it', async ({
  openPhone,
}) => {
  const member = await createMember();
  const phone = await openPhone(STAFF);
  await openDeskBookings(phone);
  await chooseCalendarDate(phone, '2027-02-23');

  await tapAtOffset(phone, 'Boardroom, 08:00–20:00, free', 110);
  await phone.tapButton('Until 10:00');
  await phone.chooseMember(member);
  await phone.tapButton('Save');
  await phone.tapButton('Boardroom, 09:00–10:00');
  await phone.tapButton('Extend');
  await phone.tapButton('Until 11:00');
  await phone.tapButton('Save and notify');

  await expect(phone.getButton('Boardroom, 09:00–11:00')).toBeVisible();
});
