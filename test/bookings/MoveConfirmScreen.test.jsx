import { screen } from '@testing-library/react-native';
import MoveConfirmScreen from '../../src/screens/bookings/MoveConfirmScreen';
import { buildMemberSummary } from '../factories/accounts';
import { buildBooking, buildOverage, buildRange } from '../factories/bookings';
import { buildPage } from '../factories/page';
import { mockError, mockResponse } from '../support/mockApi';
import { mockRoom } from '../support/mockRecords';
import {
  renderLoadedDeskScreen,
  renderLoadedScreen,
  setOffline,
} from '../support/renderScreen';
import { pressButton } from '../support/userActions';

const MOVE_ROUTE = 'POST /bookings/{bookingId}/move';
const range = buildRange('10:00', '13:00', '2027-03-01');
const params = { bookingId: 'booking-1', roomId: 'room-1', range };
const preview = { ...buildOverage('2027-03'), hours: 4.5 };

beforeEach(() => {
  mockRoom();
  mockResponse('GET /bookings/{bookingId}', buildBooking());
  mockResponse(`${MOVE_ROUTE}/preview`, preview);
});

it('says when the overage of a later month is invoiced', async () => {
  await renderLoadedScreen(MoveConfirmScreen, { params });

  expect(
    await screen.findByText(
      '$20.00 plus tax goes on your first invoice from March.',
    ),
  ).toBeOnTheScreen();
});

it('sends the new range and returns to My bookings', async () => {
  const requests = mockResponse(MOVE_ROUTE, buildBooking(range));
  const { navigations } = await renderLoadedScreen(MoveConfirmScreen, {
    params,
  });

  await pressButton('Save change');

  await screen.findByText('Booking changed');
  expect(requests[0].body).toEqual({
    roomId: 'room-1',
    ...range,
    version: 1,
    expectedAmount: '20.00',
  });
  expect(navigations[0].name).toBe('MyBookings');
});

it('goes back when the new range was taken', async () => {
  mockError(MOVE_ROUTE, 409, 'booking_conflict');
  const { isScreenOpen } = await renderLoadedScreen(MoveConfirmScreen, {
    params,
  });

  await pressButton('Save change');

  await screen.findByText('That slot was just taken');
  expect(isScreenOpen()).toBe(false);
});

it('disables Save change when offline', async () => {
  await renderLoadedScreen(MoveConfirmScreen, { params });

  setOffline();

  expect(screen.getByRole('button', { name: 'Save change' })).toBeDisabled();
});

it('describes a change within an inactive room', async () => {
  mockResponse('GET /rooms', buildPage([]));

  await renderLoadedScreen(MoveConfirmScreen, {
    params: { ...params, range: buildRange('10:00', '11:00') },
  });

  expect(await screen.findByText('Studio · 4.5 room hours')).toBeOnTheScreen();
});

it("sends the member's shown charge from Desk", async () => {
  const deskRoute = 'POST /desk/bookings/{bookingId}/move';
  mockResponse(
    'GET /desk/bookings/{bookingId}',
    buildBooking({ member: buildMemberSummary() }),
  );
  mockResponse(`${deskRoute}/preview`, preview);
  const requests = mockResponse(deskRoute, buildBooking(range));
  await renderLoadedDeskScreen(MoveConfirmScreen, {
    params: { ...params, isDesk: true },
  });
  await screen.findByText('1 h over their March allowance');

  await pressButton('Save and notify');

  await screen.findByText('Booking changed');
  expect(requests[0].body.expectedAmount).toBe('20.00');
});
