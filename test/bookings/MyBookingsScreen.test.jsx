import { act, screen, waitFor } from '@testing-library/react-native';
import MyBookingsScreen from '../../src/screens/bookings/MyBookingsScreen';
import { useClockStore } from '../../src/stores/clockStore';
import {
  TODAY,
  buildAvailability,
  buildBooking,
  buildFollowingBookings,
  buildRange,
} from '../factories/bookings';
import { buildPage } from '../factories/page';
import { mockError, mockResponse } from '../support/mockApi';
import { mockRoom } from '../support/mockRecords';
import { renderScreen, setOffline } from '../support/renderScreen';
import {
  chooseMenuAction,
  pressButton,
  pressControl,
} from '../support/userActions';

const CANCEL_ROUTE = 'POST /bookings/{bookingId}/cancel';
const FOLLOWING_ROUTE = 'GET /bookings/{bookingId}/following';

function renderBookings(bookings, options) {
  mockResponse('GET /bookings', buildPage(bookings));
  return renderScreen(MyBookingsScreen, options);
}

function renderRunningBooking({ nextStart }) {
  const range = buildRange('09:00', '10:00', TODAY);
  mockResponse(
    'GET /availability',
    buildAvailability([range, buildRange(nextStart, '12:00', TODAY)], TODAY),
  );
  return renderBookings([buildBooking(range)]);
}

beforeEach(() => {
  mockRoom();
  mockResponse(FOLLOWING_ROUTE, buildFollowingBookings());
});

it('shows the loaded content', async () => {
  mockResponse('GET /bookings', buildPage([buildBooking()]));

  renderScreen(MyBookingsScreen);

  expect(await screen.findByText('Planning')).toBeOnTheScreen();
});

describe('with a later booking', () => {
  const bookings = [
    buildBooking(),
    buildBooking({
      id: 'booking-2',
      title: 'Review',
      ...buildRange('14:00', '15:00', '2027-02-15'),
    }),
  ];

  it('states the count once', async () => {
    renderBookings(bookings);

    expect(await screen.findAllByText('2 bookings')).toHaveLength(1);
  });

  it('shows action buttons only for the next booking', async () => {
    renderBookings(bookings);

    expect(
      await screen.findByRole('button', { name: /^Change/ }),
    ).toHaveAccessibleName('Change Planning');
  });

  it('changes the later booking from its menu', async () => {
    const { navigations } = renderBookings(bookings);

    await chooseMenuAction('Change time or room', 'Review');

    expect(navigations).toEqual([
      { name: 'MoveBooking', params: { bookingId: 'booking-2' } },
    ]);
  });

  it('adds the later booking to the calendar from its menu, also offline', async () => {
    const calendar = { openEventDialog: jest.fn().mockResolvedValue() };
    renderBookings(bookings, { deviceServices: { calendar } });
    await screen.findByText('Review');
    setOffline();

    await chooseMenuAction('Add to my calendar', 'Review');

    await waitFor(() =>
      expect(screen.queryByText('Add to my calendar')).not.toBeOnTheScreen(),
    );
    expect(calendar.openEventDialog).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'Review' }),
    );
  });
});

it('explains an empty list', async () => {
  renderBookings([]);

  expect(await screen.findByText('No upcoming bookings')).toBeOnTheScreen();
});

it.each([
  ['Cancel only this one', 'single'],
  ['Cancel this and all that follow', 'following'],
])('sends the scope of "%s"', async (buttonTitle, expectedScope) => {
  const requests = mockResponse(CANCEL_ROUTE, buildBooking());
  renderBookings([buildBooking({ seriesId: 'series-1' })]);
  await chooseMenuAction('Cancel this booking', 'Planning');

  await pressButton(buttonTitle);

  await screen.findByText(/^Bookings? cancelled/);
  expect(requests[0].query).toEqual({ scope: expectedScope });
});

it('names the count, dates and hours of all that follow', async () => {
  renderBookings([buildBooking({ seriesId: 'series-1' })]);

  await chooseMenuAction('Cancel this booking', 'Planning');

  expect(
    await screen.findByText(
      /4 bookings, on Feb 11, Feb 18, Feb 25, Mar 4. You get 8 room hours back/,
    ),
  ).toBeOnTheScreen();
});

it('does not offer to cancel following bookings that it cannot name', async () => {
  mockError(FOLLOWING_ROUTE, 404, 'not_found');
  renderBookings([buildBooking({ seriesId: 'series-1' })]);

  await chooseMenuAction('Cancel this booking', 'Planning');

  await screen.findByText(/We couldn't load the bookings that follow/);
  expect(
    screen.queryByText('Cancel this and all that follow'),
  ).not.toBeOnTheScreen();
});

it('treats the last booking of a series as a single one', async () => {
  mockResponse(
    FOLLOWING_ROUTE,
    buildFollowingBookings({ dates: ['2027-02-11'], hours: 2 }),
  );
  renderBookings([buildBooking({ seriesId: 'series-1' })]);

  await chooseMenuAction('Cancel this booking', 'Planning');

  expect(await screen.findByText('Cancel this booking?')).toBeOnTheScreen();
});

it('removes a booking from Upcoming when it ends', async () => {
  const booking = buildBooking();
  renderBookings([booking]);
  await screen.findByText('Planning');

  act(() => useClockStore.setState({ now: Date.parse(booking.end) }));

  expect(screen.getByText('No upcoming bookings')).toBeOnTheScreen();
});

it('explains a refused cancellation', async () => {
  mockError(CANCEL_ROUTE, 409, 'booking_started');
  renderBookings([buildBooking()]);
  await chooseMenuAction('Cancel this booking', 'Planning');

  await pressButton('Cancel booking');

  expect(
    await screen.findByText(/^This booking has started/),
  ).toBeOnTheScreen();
});

it("opens the calendar's event dialog, also offline", async () => {
  const booking = buildBooking();
  const calendar = { openEventDialog: jest.fn().mockResolvedValue() };
  renderBookings([booking], { deviceServices: { calendar } });
  await screen.findByText('Planning');
  setOffline();

  await pressButton(/^Add to calendar/);

  expect(calendar.openEventDialog).toHaveBeenCalledWith({
    title: 'Planning',
    location: expect.stringContaining(booking.room.name),
    start: booking.start,
    end: booking.end,
  });
});

it('explains that the calendar did not open', async () => {
  const calendar = {
    openEventDialog: () => Promise.reject({ code: 'calendar_unavailable' }),
  };
  renderBookings([buildBooking()], { deviceServices: { calendar } });

  await pressButton(/^Add to calendar/);

  expect(await screen.findByText(/couldn't open a calendar/)).toBeOnTheScreen();
});

it('extends a running booking up to the next one', async () => {
  const { navigations } = renderRunningBooking({ nextStart: '11:00' });
  await pressButton('Extend Planning');
  expect(await screen.findAllByText(/^Until/)).toHaveLength(2);

  await pressButton(/^Until 11:00/);

  expect(navigations[0].params.range).toEqual(
    buildRange('09:00', '11:00', TODAY),
  );
});

it('explains that a running booking cannot be extended', async () => {
  renderRunningBooking({ nextStart: '10:00' });

  await pressButton('Extend Planning');

  expect(
    await screen.findByText('No more time in this room'),
  ).toBeOnTheScreen();
});

it('disables Change when offline', async () => {
  renderBookings([buildBooking()]);
  await screen.findByText('Planning');

  setOffline();

  expect(
    screen.getByRole('button', { name: 'Change Planning' }),
  ).toBeDisabled();
});

it('disables Cancel when offline', async () => {
  renderBookings([buildBooking()]);
  await pressButton('More actions for Planning');

  setOffline();

  expect(
    screen.getByRole('button', { name: 'Cancel this booking' }),
  ).toBeDisabled();
});

it('ends a running booking early', async () => {
  mockResponse(
    'POST /bookings/{bookingId}/end',
    buildBooking(buildRange('09:00', '10:00', TODAY)),
  );
  renderBookings([buildBooking(buildRange('09:00', '12:00', TODAY))]);
  await pressButton('End early Planning');

  await pressButton('End booking');

  expect(
    await screen.findByText('The booking ends at 10:00'),
  ).toBeOnTheScreen();
});

it.each([
  ['2027-01-29', '09:00', '2027-02-12'],
  ['2027-02-03', '14:00', TODAY],
  ['2027-02-03', '09:00', '2027-02-17'],
])('books %s at %s again on %s', async (date, start, expectedDate) => {
  const range = buildRange(start, '15:00', date);
  const { navigations } = renderBookings([buildBooking(range)]);
  await pressControl('tab', 'Past');

  await pressButton('Book again Planning');

  expect(navigations).toEqual([
    {
      name: 'RoomDay',
      params: {
        roomId: 'room-1',
        date: expectedDate,
        range,
        title: 'Planning',
      },
    },
  ]);
});

it('omits Book again for a room that is no longer active', async () => {
  renderBookings([buildBooking({ status: 'cancelled', roomId: 'room-2' })]);

  await pressControl('tab', 'Past');

  await screen.findByText('Planning');
  expect(screen.queryByText('Book again')).not.toBeOnTheScreen();
});
