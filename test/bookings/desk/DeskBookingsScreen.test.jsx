import { act, fireEvent, screen } from '@testing-library/react-native';
import { BOOKINGS_KEY } from '../../../src/api/bookings/queryKeys';
import DeskBookingsScreen from '../../../src/screens/bookings/desk/DeskBookingsScreen';
import { useClockStore } from '../../../src/stores/clockStore';
import { sizes } from '../../../src/theme/metrics';
import { buildMemberSummary } from '../../factories/accounts';
import {
  TODAY,
  TOMORROW,
  buildAvailability,
  buildBooking,
  buildFollowingBookings,
  buildRange,
  buildRoomBoard,
} from '../../factories/bookings';
import { mockResponse } from '../../support/mockApi';
import { mockRoom } from '../../support/mockRecords';
import {
  renderDeskScreen,
  setOffline,
  waitUntilLoaded,
} from '../../support/renderScreen';
import { pressButton } from '../../support/userActions';

const booking = buildBooking({ member: buildMemberSummary() });
const block = { ...booking, id: 'block-1', status: 'blocked' };
const moveParams = {
  bookingId: booking.id,
  isDesk: true,
  returnRouteName: 'Tested',
};

function renderBoard(bookings, { date = TOMORROW, ...overrides } = {}) {
  mockResponse(
    'GET /desk/bookings',
    buildRoomBoard(bookings, { date, ...overrides }),
  );
  return renderDeskScreen(DeskBookingsScreen, { params: { date } });
}

beforeEach(() => {
  mockRoom();
});

it('shows the loaded content', async () => {
  renderBoard([booking]);

  expect(await screen.findByText('Maya Okafor')).toBeOnTheScreen();
});

it("reads a room's day in order, with each entry's state", async () => {
  renderBoard(
    [
      { ...booking, ...buildRange('08:00', '08:30', TODAY) },
      { ...booking, id: 'booking-2', ...buildRange('09:00', '11:00', TODAY) },
      { ...block, start: `${TODAY}T15:00:00-05:00` },
    ],
    { date: TODAY },
  );

  const buttons = await screen.findAllByRole('button', { name: /^Studio, / });

  expect(buttons.map(button => button.props.accessibilityLabel)).toEqual([
    'Studio, 08:00–08:30, Maya Okafor, Planning, ended',
    'Studio, 09:00–11:00, Maya Okafor, Planning, now',
    'Studio, 11:00–15:00, free',
    'Studio, 15:00–20:00, Blocked, Planning',
  ]);
});

it('starts a booking at the slot under the finger', async () => {
  const { navigations } = renderBoard([booking]);
  const button = await screen.findByRole('button', {
    name: 'Studio, 12:00–20:00, free',
  });

  fireEvent(button, 'pressIn', {
    nativeEvent: { locationY: 2.5 * sizes.slot },
  });
  fireEvent.press(button);

  expect(navigations).toEqual([
    {
      name: 'DeskRoomDay',
      params: {
        roomId: 'room-1',
        date: TOMORROW,
        range: buildRange('13:00', '13:30'),
      },
    },
  ]);
});

it('turns to the new day at midnight', async () => {
  const requests = mockResponse('GET /desk/bookings', buildRoomBoard([]));
  renderDeskScreen(DeskBookingsScreen);
  await waitUntilLoaded();

  act(() =>
    useClockStore.setState({ now: Date.parse(`${TOMORROW}T00:01:00-05:00`) }),
  );

  await waitUntilLoaded();
  expect(requests.map(request => request.query.date)).toEqual([
    TODAY,
    TOMORROW,
  ]);
});

it("shows a colleague's change in the open sheet", async () => {
  const { queryClient } = renderBoard([booking]);
  await pressButton(/Maya Okafor/);
  const movedBooking = { ...booking, ...buildRange('14:00', '15:00') };
  mockResponse(
    'GET /desk/bookings',
    buildRoomBoard([movedBooking], { date: TOMORROW }),
  );

  await act(() => queryClient.refetchQueries({ queryKey: BOOKINGS_KEY }));

  expect(await screen.findByText(/14:00–15:00/)).toBeOnTheScreen();
});

it('mounts only the first columns of 20 rooms', async () => {
  const rooms = Array.from({ length: 20 }, (_, index) => ({
    id: `room-${index}`,
    name: `Room ${index}`,
    isBookable: true,
  }));

  renderBoard([], { rooms });

  expect(
    await screen.findAllByRole('button', { name: /, free$/ }),
  ).toHaveLength(5);
});

it('offers no slot in an inactive room', async () => {
  renderBoard([booking], {
    rooms: [{ id: 'room-1', name: 'Studio', isBookable: false }],
  });

  await screen.findByText('Maya Okafor');
  expect(
    screen.queryByRole('button', { name: /, free$/ }),
  ).not.toBeOnTheScreen();
});

it("opens the grid to move a member's booking", async () => {
  const { navigations } = renderBoard([booking]);
  await pressButton(/Maya Okafor/);

  await pressButton('Move');

  expect(navigations).toEqual([{ name: 'MoveBooking', params: moveParams }]);
});

it('confirms an extension before saving it', async () => {
  mockResponse('GET /availability', buildAvailability());
  const { navigations } = renderBoard([booking]);
  await pressButton(/Maya Okafor/);
  await pressButton('Extend');

  await pressButton(/^Until 13:00/);

  expect(navigations).toEqual([
    {
      name: 'MoveConfirm',
      params: {
        ...moveParams,
        roomId: 'room-1',
        range: buildRange('10:00', '13:00'),
      },
    },
  ]);
});

it("cancels on a member's behalf", async () => {
  const requests = mockResponse(
    'POST /desk/bookings/{bookingId}/cancel',
    booking,
  );
  renderBoard([booking]);
  await pressButton(/Maya Okafor/);
  await pressButton('Cancel booking');

  await pressButton('Cancel booking');

  await screen.findByText('Booking cancelled');
  expect(requests[0].params).toEqual({ bookingId: booking.id });
});

it('names the count, dates and hours of all that follow', async () => {
  mockResponse(
    'GET /desk/bookings/{bookingId}/following',
    buildFollowingBookings(),
  );
  renderBoard([{ ...booking, seriesId: 'series-1' }]);
  await pressButton(/Maya Okafor/);

  await pressButton('Cancel booking');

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
  renderBoard([{ ...booking, ...buildRange('09:00', '12:00', TODAY) }], {
    date: TODAY,
  });
  await pressButton(/Maya Okafor/);
  await pressButton('End early');

  await pressButton('End booking');

  expect(
    await screen.findByText('The booking ends at 10:00'),
  ).toBeOnTheScreen();
});

it('offers only blocks after the last bookable date', async () => {
  renderBoard([], { lastBookableDate: TODAY });

  await screen.findByText(/^Rooms can be booked until Feb 10/);
  expect(
    screen.queryByRole('button', { name: /, free$/ }),
  ).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New booking' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Block a room' })).toBeEnabled();
});

it('loads a past day', async () => {
  const requests = mockResponse('GET /desk/bookings', buildRoomBoard([]));
  renderDeskScreen(DeskBookingsScreen);
  await pressButton('Choose a date');

  await pressButton(/ 3 February 2027/);

  await screen.findByText('No room was booked on this day.');
  expect(requests.at(-1).query).toEqual({ date: '2027-02-03' });
});

it('explains a center without rooms', async () => {
  renderBoard([], { rooms: [] });

  expect(await screen.findByText('No rooms to book')).toBeOnTheScreen();
  expect(screen.queryByText('New booking')).not.toBeOnTheScreen();
});

it.each([
  ['Unblock only this room', 'single'],
  ['Unblock all rooms', 'all'],
])('sends the scope of "%s"', async (buttonTitle, expectedScope) => {
  const requests = mockResponse('DELETE /desk/room-blocks/{blockId}');
  renderBoard([{ ...block, seriesId: 'series-1' }]);
  await pressButton(/Blocked/);

  await pressButton(buttonTitle);

  await screen.findByText(/ unblocked$/);
  expect(requests[0].query).toEqual({ scope: expectedScope });
});

it('unblocks a room', async () => {
  const requests = mockResponse('DELETE /desk/room-blocks/{blockId}');
  renderBoard([block]);
  await pressButton(/Blocked/);

  await pressButton('Unblock room');

  await screen.findByText('Studio is unblocked');
  expect(requests[0].params).toEqual({ blockId: block.id });
});

it.each(['New booking', 'Block a room', 'Studio, 08:00–10:00, free'])(
  'disables %s when offline',
  async name => {
    renderBoard([booking]);
    await screen.findByText('Maya Okafor');

    setOffline();

    expect(screen.getByRole('button', { name })).toBeDisabled();
  },
);
