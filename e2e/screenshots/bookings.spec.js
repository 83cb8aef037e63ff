const { MAIN_MEMBER, NEW_MEMBER, STAFF, callApi } = require('../support/api');
const { openDeskBookings, tapRange } = require('../support/bookingSteps');
const { test } = require('../support/fixtures');
const {
  openDeskSetting,
  openMemberPage,
  openPeopleList,
} = require('../support/memberSteps');
const { enableAirplaneMode } = require('../support/offlineSteps');

const LONG_NAME =
  'Maximiliane Featherstonehaugh-Cholmondeley Conference Center';

const BOARD_URL = /\/desk\/bookings\?/;

/** Overrides fields of every item in a list response, which leaves the demo center unchanged. */
function rewriteItems(phone, urlPattern, overrides) {
  return phone.page.route(urlPattern, async route => {
    const response = await route.fetch();
    const page = await response.json();
    const items = page.items.map(item => ({ ...item, ...overrides }));
    await route.fulfill({ response, json: { ...page, items } });
  });
}

function rewriteBoard(phone, transformBoard) {
  return phone.page.route(BOARD_URL, async route => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: transformBoard(await response.json()),
    });
  });
}

/** Books every slot of 20 rooms, the last of which has a long name. */
function fillBoard(board) {
  const rooms = Array.from({ length: 20 }, (_, index) => ({
    id: `room-${index}`,
    name: index === 19 ? LONG_NAME : `Room ${index + 1}`,
    isBookable: true,
  }));
  const items = rooms.flatMap((room, roomIndex) =>
    board.slots.map((slot, slotIndex) => ({
      ...board.items[(roomIndex + slotIndex) % board.items.length],
      ...slot,
      id: `${room.id}-${slotIndex}`,
      roomId: room.id,
      room,
    })),
  );
  return { ...board, rooms, items };
}

test('booking a room', async ({ openPhone }) => {
  const phone = await openPhone(MAIN_MEMBER);
  await phone.openTab('Book');
  await phone.takeScreenshots('booking-rooms');
  await phone.tapButton('Choose a date');
  await phone.takeScreenshots('booking-calendar');
  await phone.tapButton('Close');
  await phone.tapButton('Boardroom');
  await phone.takeScreenshots('booking-grid-open');
  await tapRange(phone, { start: '14:00', end: '16:00' });
  await phone.takeScreenshots('booking-confirm');
  await phone.goBack();
  await phone.takeScreenshots('booking-grid');
});

test('finding a room', async ({ openPhone }) => {
  const phone = await openPhone(MAIN_MEMBER);
  await phone.openTab('Book');
  await phone.tapButton('Length:');
  await phone.chooseOption('2 hours');
  await phone.tapButton('People:');
  await phone.chooseOption('6+');
  await phone.takeScreenshots('booking-rooms-filtered');
  await phone.tapButton('Start:');
  await phone.takeScreenshots('booking-rooms-start');
  await phone.chooseOption('16:00');
  await phone.takeScreenshots('booking-rooms-no-match');
  await phone.tapButton('Choose a date');
  await phone.tapButton(/ 14 February 2027/);
  await phone.takeScreenshots('booking-rooms-closed');
});

test('repeating a booking', async ({ openPhone }) => {
  const phone = await openPhone(MAIN_MEMBER);
  await phone.openTab('Book');
  await phone.tapButton('Boardroom');
  await tapRange(phone, { start: '13:30', end: '16:30' });
  await phone.tapButton('Repeat:');
  await phone.takeScreenshots('booking-repeat-options');
  await phone.chooseOption('Weekly until Mar 24');
  await phone.takeScreenshots('booking-repeat');
});

test('my bookings', async ({ openPhone }) => {
  const phone = await openPhone(MAIN_MEMBER);
  await phone.tapButton('Next booking');
  await phone.takeScreenshots('booking-upcoming');
  await phone.chooseMenuAction('Cancel this booking', 'Interview');
  await phone.takeScreenshots('booking-cancel');
  await phone.tapButton('Keep booking');
  await phone.chooseMenuAction('Cancel this booking', 'Partner meeting');
  await phone.takeScreenshots('booking-cancel-series');
  await phone.tapButton('Keep booking');
  await phone.openTab('Past');
  await phone.takeScreenshots('booking-past');
});

test('no bookings', async ({ openPhone }) => {
  const phone = await openPhone(NEW_MEMBER);
  await phone.openTab('Book');
  await phone.tapButton('My bookings');
  await phone.takeScreenshots('booking-empty');
});

test('moving a booking', async ({ openPhone }) => {
  const phone = await openPhone(MAIN_MEMBER);
  await phone.tapButton('Next booking');
  await phone.tapButton('Change Client kickoff');
  await phone.takeScreenshots('booking-move');
  await tapRange(phone, { start: '11:00', end: '14:30' });
  await phone.takeScreenshots('booking-move-confirm');
});

test('extending a running booking', async ({ openPhone }) => {
  const phone = await openPhone(MAIN_MEMBER);
  await phone.page.clock.setSystemTime('2027-02-10T12:10:00-05:00');
  await phone.page.reload();
  await phone.tapButton('Next booking');
  await phone.takeScreenshots('booking-running');
  await phone.tapButton('Extend');
  await phone.takeScreenshots('booking-extend');
});

test('bookings on Desk', async ({ openPhone }) => {
  const phone = await openPhone(STAFF);
  await openDeskBookings(phone);
  await phone.takeScreenshots('booking-desk-day');
  await phone.tapButton('Studio, 11:00–12:30');
  await phone.takeScreenshots('booking-desk-actions');
  await phone.tapButton('Cancel booking');
  await phone.takeScreenshots('booking-desk-cancel');
  await phone.tapButton('Keep booking');
  await phone.tapButton('Huddle, 14:30–16:30');
  await phone.takeScreenshots('booking-desk-unblock');
  await phone.tapButton('Keep blocked');
  await phone.tapButton('New booking');
  await phone.takeScreenshots('booking-desk-room-sheet');
  await phone.tapButton('Huddle 4 people');
  await phone.takeScreenshots('booking-desk-grid');
  await tapRange(phone, { start: '11:00', end: '13:00' });
  await phone.chooseMember({ name: 'Ana Díaz' });
  await phone.takeScreenshots('booking-desk-confirm');
});

test('changing a booking on the board', async ({ openPhone }) => {
  const phone = await openPhone(STAFF);
  await openDeskBookings(phone);
  await phone.tapButton('Studio, 09:30–11:00');
  await phone.takeScreenshots('booking-desk-running');
  await phone.tapButton('Close');
  await phone.tapButton('Studio, 11:00–12:30');
  await phone.tapButton('Move');
  await phone.takeScreenshots('booking-desk-move');
  await tapRange(phone, { start: '11:00', end: '14:30' });
  await phone.takeScreenshots('booking-desk-move-confirm');
});

test('the board on a closed day', async ({ openPhone }) => {
  const phone = await openPhone(STAFF);
  await openDeskBookings(phone);
  await phone.tapButton('Choose a date');
  await phone.tapButton(/ 14 February 2027/);
  await phone.takeScreenshots('booking-desk-closed');
});

test('the states of the board', async ({ openPhone }) => {
  const phone = await openPhone(STAFF);
  const pendingRoutes = [];
  await phone.page.route(BOARD_URL, route => pendingRoutes.push(route));
  await openDeskBookings(phone);
  await phone.takeScreenshots('booking-desk-loading', { isLoading: true });
  await phone.page.route(BOARD_URL, route => route.fulfill({ status: 500 }));
  await Promise.all(pendingRoutes.map(route => route.fulfill({ status: 500 })));
  await phone.getButton('Retry').waitFor();
  await phone.takeScreenshots('booking-desk-error');
  await rewriteBoard(phone, board => ({ ...board, rooms: [], items: [] }));
  await phone.tapButton('Retry');
  await phone.takeScreenshots('booking-desk-no-rooms');
  await phone.page.unroute(BOARD_URL);
  await phone.chooseOption('Thursday');
  await phone.getButton('Boardroom').waitFor();
  await enableAirplaneMode(phone);
  await phone.takeScreenshots('booking-desk-offline');
});

test('a board of 20 full rooms', async ({ openPhone }) => {
  const phone = await openPhone(STAFF);
  await rewriteBoard(phone, fillBoard);
  await openDeskBookings(phone);
  await phone.getButton('Room 1, 09:00').hover();
  await phone.page.mouse.wheel(2000, 0);
  await phone.getButton(`${LONG_NAME}, 19:30`).scrollIntoViewIfNeeded();
  await phone.takeScreenshots('booking-desk-full');
});

test('blocking a room', async ({ openPhone }) => {
  const phone = await openPhone(STAFF);
  await openDeskBookings(phone);
  await phone.tapButton('Block a room');
  await phone.takeScreenshots('booking-desk-block');
  await phone.tapButton('Room:');
  await phone.chooseOption('All rooms');
  await phone.chooseOption('Part of a day');
  await phone.fillFields({ Reason: 'Fire drill' });
  await phone.getText("That time isn't free").scrollIntoViewIfNeeded();
  await phone.takeScreenshots('booking-desk-block-conflict');
});

test('a past day and an all-rooms block on Desk', async ({ openPhone }) => {
  const phone = await openPhone(STAFF);
  await rewriteItems(phone, BOARD_URL, { seriesId: 'series-1' });
  await openDeskBookings(phone);
  await phone.tapButton('Huddle, 14:30–16:30');
  await phone.takeScreenshots('booking-desk-unblock-all');
  await phone.tapButton('Keep blocked');
  await phone.tapButton('Choose a date');
  await phone.tapButton(/ 8 February 2027/);
  await phone.takeScreenshots('booking-desk-past');
});

test('a room with a long name and no photo', async ({ openPhone }) => {
  const phone = await openPhone(STAFF);
  await rewriteItems(phone, /\/rooms$/, {
    name: LONG_NAME,
    capacity: 999,
    amenities: ['Screen', 'Video calls', 'Whiteboard', 'Daylight', 'Catering'],
    photoUrl: null,
  });
  // Saving a room makes the app fetch the list again.
  await phone.openTab('Desk');
  const { items } = await callApi(STAFF, 'GET /rooms');
  const { id, name, capacity, amenities } = items[0];
  await callApi(STAFF, `PUT /desk/rooms/${id}`, { name, capacity, amenities });
  await phone.openTab('Book');
  await phone.getText(LONG_NAME).waitFor();
  await phone.takeScreenshots('booking-long-rooms');
  await phone.tapButton(LONG_NAME);
  await phone.tapButton('14:00–');
  await phone.takeScreenshots('booking-long-grid');
  await phone.tapButton('Continue');
  await phone.takeScreenshots('booking-long-confirm');
});

test('editing rooms', async ({ openPhone }) => {
  const phone = await openDeskSetting(openPhone, 'Rooms');
  await phone.takeScreenshots('booking-desk-rooms');
  await phone.tapButton('Add room');
  await phone.tapButton('Save room');
  await phone.takeScreenshots('booking-desk-room-new');
  await phone.goBack();
  await phone.tapButton('Boardroom');
  await phone.takeScreenshots('booking-desk-room-editor');
  await phone.chooseMenuAction('Delete room');
  await phone.tapButton('Delete for good');
  await phone.takeScreenshots('booking-desk-room-delete');
});

test("a member's bookings on Desk", async ({ openPhone }) => {
  const phone = await openPeopleList(openPhone);
  await openMemberPage(phone, { ...MAIN_MEMBER, company: 'Northlight' });
  await phone.tapButton('Bookings');
  await phone.takeScreenshots('booking-desk-member');
});
