import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import RoomDayScreen from '../../src/screens/bookings/RoomDayScreen';
import {
  TOMORROW,
  buildAvailability,
  buildBookingPreview,
  buildRange,
} from '../factories/bookings';
import { buildPage } from '../factories/page';
import { buildUsage } from '../factories/usage';
import { mockResponse } from '../support/mockApi';
import { mockRoom } from '../support/mockRecords';
import { renderScreen } from '../support/renderScreen';
import { pressButton } from '../support/userActions';

const params = { roomId: 'room-1', date: TOMORROW };
const availability = buildAvailability([buildRange('12:00', '13:30')]);

beforeEach(() => {
  mockRoom();
  mockResponse('GET /usage', buildUsage());
  mockResponse('POST /bookings/preview', buildBookingPreview());
  mockResponse('GET /availability', availability);
});

it('shows the loaded content', async () => {
  mockResponse('GET /availability', availability);

  renderScreen(RoomDayScreen, { params });

  expect(
    await screen.findByText('Booked · 12:00–\u206013:30'),
  ).toBeOnTheScreen();
});

it.each([
  ['a free slot', '09:00', '11:00'],
  ['a booked slot', '10:00', '12:00'],
  ['closing time', '19:00', '20:00'],
])(
  'ends the range at the time of the second tap, on %s',
  async (_, start, end) => {
    const { navigations } = renderScreen(RoomDayScreen, { params });
    await pressButton(new RegExp(`^${start}–`));

    await pressButton(`Until ${end}`);

    expect(navigations[0].params.range).toEqual(buildRange(start, end));
  },
);

it('stops a longer range at 8 hours and says so', async () => {
  mockResponse('GET /availability', buildAvailability());
  const { navigations } = renderScreen(RoomDayScreen, { params });
  await pressButton('08:00–08:30, free');

  await pressButton('18:00–18:30, free');

  expect(screen.getByText('Tomorrow, 08:00–\u206016:00')).toBeOnTheScreen();
  expect(screen.getByText('8 hours is the longest booking')).toBeOnTheScreen();
  expect(navigations).toEqual([]);
});

it('opens on the last bookable date instead of a later one', async () => {
  renderScreen(RoomDayScreen, { params: { ...params, date: '2027-05-01' } });

  expect(
    await screen.findByRole('radio', { name: 'Sunday, April 11' }),
  ).toBeChecked();
});

it.each([
  [{ hours: 2 }, 'Uses 2 h of 8 h left in February'],
  [{ hours: 10, overageHours: 2 }, 'Uses 10 h · 2 h over allowance'],
])(
  'describes a selection with the preview %j',
  async (preview, expectedText) => {
    mockResponse('POST /bookings/preview', buildBookingPreview(preview));

    renderScreen(RoomDayScreen, {
      params: { ...params, range: buildRange('14:00', '16:00') },
    });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it('names the month once in the date strip', async () => {
  renderScreen(RoomDayScreen, { params });
  await screen.findByText('08:00');

  expect(screen.getAllByText('Feb')).toHaveLength(1);
});

it('names a new month on its first day in the date strip', async () => {
  renderScreen(RoomDayScreen, { params: { ...params, date: '2027-03-01' } });
  await screen.findByText('08:00');

  expect(
    screen.getByRole('radio', { name: 'Monday, March 1' }),
  ).toHaveTextContent(/Mar/);
});

it('opens Booking confirm after a drag', async () => {
  const { navigations } = renderScreen(RoomDayScreen, { params });
  await screen.findByText('08:00');

  act(() =>
    fireGestureHandler(getByGestureTestId('grid-drag'), [
      { state: State.BEGAN, y: 10 },
      { state: State.ACTIVE, y: 10 },
      { state: State.END, y: 100, translationY: 90 },
    ]),
  );

  expect(navigations[0].params.range).toEqual(buildRange('08:00', '09:30'));
});

it('disables a booked slot', async () => {
  renderScreen(RoomDayScreen, { params });

  expect(
    await screen.findByRole('button', { name: '12:00–12:30, booked' }),
  ).toBeDisabled();
});

it("labels a block of several days with its reason and this day's hours", async () => {
  const block = {
    start: '2027-02-10T14:00:00-05:00',
    end: '2027-02-12T20:00:00-05:00',
    blockReason: 'Painting',
  };
  mockResponse('GET /availability', buildAvailability([block]));

  renderScreen(RoomDayScreen, { params });

  expect(
    await screen.findByText('Painting · 08:00–\u206020:00'),
  ).toBeOnTheScreen();
});

it("shows a block's whole reason on a tap", async () => {
  const blockReason = 'The screen is being replaced, so please use the Lounge';
  mockResponse(
    'GET /availability',
    buildAvailability([{ ...buildRange('09:00', '09:30'), blockReason }]),
  );
  renderScreen(RoomDayScreen, { params });

  await pressButton(/^The screen is being replaced/);

  expect(screen.getByText(blockReason)).toBeOnTheScreen();
});

it('opens with a tapped time as the start', async () => {
  const { navigations } = renderScreen(RoomDayScreen, {
    params: { ...params, range: buildRange('13:30', '14:00') },
  });

  await pressButton('Until 15:00');

  expect(navigations[0].params.range).toEqual(buildRange('13:30', '15:00'));
});

it('replaces the grid of a room that is no longer active', async () => {
  mockResponse('GET /rooms', buildPage([]));

  renderScreen(RoomDayScreen, { params });

  expect(await screen.findByText('Nothing here now')).toBeOnTheScreen();
});
