import { screen } from '@testing-library/react-native';
import DeskBookingsScreen from '../../../src/screens/bookings/desk/DeskBookingsScreen';
import { buildMemberSummary } from '../../factories/accounts';
import {
  TODAY,
  buildAvailability,
  buildBooking,
  buildFollowingBookings,
  buildRange,
  buildRoom,
} from '../../factories/bookings';
import { buildPage } from '../../factories/page';
import { mockResponse } from '../../support/mockApi';
import { renderDeskScreen, setOffline } from '../../support/renderScreen';
import { pressButton, pressControl } from '../../support/userActions';

const booking = buildBooking({ member: buildMemberSummary() });

function renderBookings(bookings) {
  mockResponse('GET /desk/bookings', buildPage(bookings));
  renderDeskScreen(DeskBookingsScreen);
}

beforeEach(() => {
  mockResponse('GET /rooms', buildPage([buildRoom()]));
  mockResponse('GET /availability', buildAvailability([], TODAY));
});

it('shows the loaded content', async () => {
  mockResponse('GET /desk/bookings', buildPage([booking]));

  renderDeskScreen(DeskBookingsScreen);

  expect(await screen.findByText('Maya Okafor')).toBeOnTheScreen();
});

it('explains a day without bookings', async () => {
  renderBookings([]);

  expect(await screen.findByText('No bookings')).toBeOnTheScreen();
});

it("cancels on a member's behalf", async () => {
  const requests = mockResponse(
    'POST /desk/bookings/{bookingId}/cancel',
    booking,
  );
  renderBookings([booking]);
  await pressButton('Cancel Planning for Maya Okafor');

  await pressButton('Cancel booking');

  await screen.findByText('Booking cancelled');
  expect(requests[0].params).toEqual({ bookingId: booking.id });
});

it('names the count, dates and hours of all that follow', async () => {
  mockResponse(
    'GET /desk/bookings/{bookingId}/following',
    buildFollowingBookings(),
  );
  renderBookings([{ ...booking, seriesId: 'series-1' }]);

  await pressButton('Cancel Planning for Maya Okafor');

  expect(
    await screen.findByText(
      /4 bookings, on Feb 11, .* Mar 4. Maya Okafor is notified and gets 8 room hours back/,
    ),
  ).toBeOnTheScreen();
});

it('ends a running booking early', async () => {
  mockResponse(
    'POST /desk/bookings/{bookingId}/end',
    buildBooking(buildRange('09:00', '10:00', TODAY)),
  );
  renderBookings([{ ...booking, ...buildRange('09:00', '12:00', TODAY) }]);
  await pressButton('End Planning early for Maya Okafor');

  await pressButton('End booking');

  expect(
    await screen.findByText('The booking ends at 10:00'),
  ).toBeOnTheScreen();
});

it('offers only blocks after the last bookable date', async () => {
  mockResponse('GET /availability', {
    ...buildAvailability([], TODAY),
    lastBookableDate: TODAY,
  });
  renderBookings([]);

  await pressControl('radio', 'Thursday, February 11');

  await screen.findByText(/^Rooms can be booked until Feb 10/);
  expect(screen.getByRole('button', { name: 'New booking' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Block a room' })).toBeEnabled();
});

it('lists the bookings of a past day', async () => {
  const requests = mockResponse('GET /desk/bookings', buildPage([]));
  renderDeskScreen(DeskBookingsScreen);
  await pressButton('Choose a date');

  await pressButton(/ 3 February 2027/);

  await screen.findByText('No room was booked on this day.');
  expect(requests.at(-1).query).toEqual({ date: '2027-02-03' });
});

it.each([
  ['Unblock only this room', 'single'],
  ['Unblock all rooms', 'all'],
])('sends the scope of "%s"', async (buttonTitle, expectedScope) => {
  const requests = mockResponse('DELETE /desk/room-blocks/{blockId}');
  renderBookings([{ ...booking, status: 'blocked', seriesId: 'series-1' }]);
  await pressButton('Unblock Studio');

  await pressButton(buttonTitle);

  await screen.findByText(/ unblocked$/);
  expect(requests[0].query).toEqual({ scope: expectedScope });
});

it('unblocks a room', async () => {
  const requests = mockResponse('DELETE /desk/room-blocks/{blockId}');
  renderBookings([{ ...booking, status: 'blocked' }]);
  await pressButton('Unblock Studio');

  await pressButton('Unblock room');

  await screen.findByText('Studio is unblocked');
  expect(requests[0].params).toEqual({ blockId: booking.id });
});

it.each([
  'New booking',
  'Block a room',
  'Cancel Planning for Maya Okafor',
  'Unblock Studio',
])('disables %s when offline', async name => {
  renderBookings([booking, { ...booking, id: 'block-1', status: 'blocked' }]);
  await screen.findByText('Studio blocked');

  setOffline();

  expect(screen.getByRole('button', { name })).toBeDisabled();
});
