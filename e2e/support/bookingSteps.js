/** Opens a room's grid on a day of February 2027, through the calendar. */
async function openRoomDay(phone, { roomName, date }) {
  await phone.openTab('Book');
  await phone.tapButton('Choose a date');
  await phone.tapButton(new RegExp(` ${Number(date.slice(8))} February 2027`));
  await phone.tapButton(roomName);
}

/** Taps the slots that start at `start` and end at `end`. */
async function tapRange(phone, { start, end }) {
  await phone.tapButton(`${start}–`);
  await phone.tapButton(new RegExp(`–${end}, free`));
}

module.exports = { openRoomDay, tapRange };
