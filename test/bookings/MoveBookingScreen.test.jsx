import { screen } from '@testing-library/react-native';
import MoveBookingScreen from '../../src/screens/bookings/MoveBookingScreen';
import {
  buildAvailability,
  buildBooking,
  buildRange,
  buildRoom,
} from '../factories/bookings';
import { buildPage } from '../factories/page';
import { buildUsage } from '../factories/usage';
import { mockResponse } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';
import { pressButton } from '../support/userActions';

const params = { bookingId: 'booking-1' };
const range = buildRange('10:00', '12:00');
const availability = buildAvailability([
  { ...range, ownBookingId: 'booking-1', ownTitle: 'Planning' },
]);
const otherRoom = buildRoom({ id: 'room-2', name: 'Lounge' });

beforeEach(() => {
  mockResponse('GET /bookings/{bookingId}', buildBooking());
  mockResponse('GET /rooms', buildPage([otherRoom]));
  mockResponse('GET /usage', buildUsage());
  mockResponse('POST /bookings/{bookingId}/move/preview', {
    month: '2027-02',
    hours: 2,
    overageHours: 0,
    overageAmount: '0.00',
  });
  mockResponse('GET /availability', availability);
});

it('shows the loaded content', async () => {
  mockResponse('GET /availability', availability);

  renderScreen(MoveBookingScreen, { params });

  expect(
    await screen.findByText('Tomorrow, 10:00–\u206012:00'),
  ).toBeOnTheScreen();
});

it('states that a move adds no charge', async () => {
  renderScreen(MoveBookingScreen, { params });

  expect(
    await screen.findByText('Uses 2 h · no added charge'),
  ).toBeOnTheScreen();
});

it("treats the booking's own slots as free", async () => {
  const { navigations } = renderScreen(MoveBookingScreen, { params });

  await pressButton('11:00–11:30, free');
  await pressButton('Until 13:00');

  expect(navigations[0].params.range).toEqual(buildRange('11:00', '13:00'));
});

it('keeps the times when the room changes', async () => {
  const { navigations } = renderScreen(MoveBookingScreen, { params });
  await screen.findByText('08:00');
  await pressButton('Room: Studio');
  await pressButton(/^Lounge/);

  await pressButton('Continue');

  expect(navigations[0].params).toMatchObject({ roomId: otherRoom.id, range });
});

it('moves a 30-minute booking without stretching it', async () => {
  mockResponse(
    'GET /bookings/{bookingId}',
    buildBooking(buildRange('10:00', '10:30')),
  );
  const { navigations } = renderScreen(MoveBookingScreen, { params });
  await pressButton('14:00–14:30, free');

  await pressButton('Continue');

  expect(navigations[0].params.range).toEqual(buildRange('14:00', '14:30'));
});
