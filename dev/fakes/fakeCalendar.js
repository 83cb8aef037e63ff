/** A browser alert stands in for the calendar's event dialog. */
export const fakeCalendar = {
  async openEventDialog({ title, location, start, end }) {
    window.alert(`New event: ${title}\n${location}\n${start} to ${end}`);
  },
};
