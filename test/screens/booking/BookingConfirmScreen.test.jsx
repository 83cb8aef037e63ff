import { screen } from '@testing-library/react-native';
import BookingConfirmScreen from '../../../src/screens/booking/BookingConfirmScreen';
import {
  buildBookingPreview,
  buildRange,
  buildRoom,
} from '../../factories/booking';
import {
  mockError,
  mockPendingResponse,
  mockResponse,
} from '../../support/mockApi';
import { renderScreen, setOffline } from '../../support/renderScreen';
import { fillFields, pressButton } from '../../support/userActions';

const params = { room: buildRoom(), range: buildRange('10:00', '12:00') };

beforeEach(() => {
  mockResponse('POST /bookings/preview', buildBookingPreview());
});

it('warns when the booking exceeds the allowance', async () => {
  mockResponse(
    'POST /bookings/preview',
    buildBookingPreview({ overageHours: 0.5, overageAmount: '10.00' }),
  );

  renderScreen(BookingConfirmScreen, { params });

  expect(
    await screen.findByText('0.5 h over your February allowance'),
  ).toBeOnTheScreen();
});

it('returns to the grid with the title when the slot was taken', async () => {
  mockError('POST /bookings', 409, 'booking_conflict');
  const { navigations } = renderScreen(BookingConfirmScreen, { params });
  fillFields({ Title: 'Review' });

  await pressButton('Reserve');

  expect(await screen.findByText('That slot was just taken')).toBeOnTheScreen();
  expect(navigations).toEqual([
    { name: 'RoomDay', params: { title: 'Review' } },
  ]);
});

it('ignores a second tap while reserving', async () => {
  const requests = mockPendingResponse('POST /bookings');
  renderScreen(BookingConfirmScreen, { params });

  await pressButton('Reserve');
  await pressButton('Reserve');

  expect(requests).toHaveLength(1);
});

it('disables Reserve when offline', () => {
  setOffline();

  renderScreen(BookingConfirmScreen, { params });

  expect(screen.getByRole('button', { name: 'Reserve' })).toBeDisabled();
});
