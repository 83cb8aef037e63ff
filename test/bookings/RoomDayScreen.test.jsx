import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import RoomDayScreen from '../../src/screens/bookings/RoomDayScreen';
import { TOMORROW, buildAvailability, buildRange } from '../factories/bookings';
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
  mockResponse('GET /availability', availability);
});

it('shows the loaded content', async () => {
  mockResponse('GET /availability', availability);

  renderScreen(RoomDayScreen, { params });

  expect(await screen.findByText('Booked · 12:00–13:30')).toBeOnTheScreen();
});

it('opens Booking confirm after taps on a start and an end', async () => {
  const { navigations } = renderScreen(RoomDayScreen, { params });

  await pressButton('10:00–10:30, free');
  await pressButton('11:30–12:00, free');

  expect(navigations[0].params.range).toEqual(buildRange('10:00', '12:00'));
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

  expect(await screen.findByText('Painting · 08:00–20:00')).toBeOnTheScreen();
});
