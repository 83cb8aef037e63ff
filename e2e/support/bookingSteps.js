/** Picks an ISO `date` of February 2027 through the calendar. */
async function chooseCalendarDate(phone, date) {
  await phone.tapButton('Choose a date');
  await phone.tapButton(new RegExp(` ${Number(date.slice(8))} February 2027`));
}

async function openRoomDay(phone, { roomName, date }) {
  await phone.openTab('Book');
  await chooseCalendarDate(phone, date);
  await phone.tapButton(roomName);
}

async function openDeskBookings(phone) {
  await phone.openTab('Desk');
  await phone.tapButton(/^\d+ Bookings$/);
}

/** Taps the rows of the times `start` and `end`. */
async function tapRange(phone, { start, end }) {
  await phone.tapButton(`${start}–`);
  await phone.tapButton(`Until ${end}`);
}

/** Taps `offsetY` below the button's top. Measuring and tapping are one task, so the layout cannot change between them. */
async function tapAtOffset(phone, name, offsetY) {
  const button = phone.getButton(name);
  await button.click({ trial: true, position: { x: 20, y: offsetY } });
  await button.evaluate((element, y) => {
    const clientY = element.getBoundingClientRect().top + y;
    for (const type of ['mousedown', 'mouseup', 'click'])
      element.dispatchEvent(
        new globalThis.MouseEvent(type, { bubbles: true, clientY }),
      );
  }, offsetY);
}

/** Returns the center of a selection handle on the line at `time`. */
async function getHandlePosition(phone, time) {
  // A slot's last child is the cell beside its time label.
  const cell = phone.getButton(`${time}–`).locator('> :last-child');
  await cell.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await cell.boundingBox();
  return { x: x + width / 2, y, slotHeight: height };
}

async function dragHandle(phone, { time, slotCount }) {
  const { x, y, slotHeight } = await getHandlePosition(phone, time);
  await phone.page.mouse.move(x, y);
  await phone.page.mouse.down();
  await phone.page.mouse.move(x, y + slotCount * slotHeight, { steps: 20 });
  await phone.page.mouse.up();
}

module.exports = {
  chooseCalendarDate,
  dragHandle,
  getHandlePosition,
  openDeskBookings,
  openRoomDay,
  tapAtOffset,
  tapRange,
};
