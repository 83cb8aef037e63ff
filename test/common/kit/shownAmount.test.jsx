import { screen } from '@testing-library/react-native';
import BookingConfirmScreen from '../../../src/screens/bookings/BookingConfirmScreen';
import {
  buildBooking,
  buildBookingPreview,
  buildRange,
  buildRoom,
} from '../../factories/bookings';
import {
  mockAmountChange,
  mockPendingResponse,
  mockResponse,
} from '../../support/mockApi';
import { mockRoom } from '../../support/mockRecords';
import { renderScreen } from '../../support/renderScreen';
import { pressButton } from '../../support/userActions';

const PREVIEW_ROUTE = 'POST /bookings/preview';

function renderConfirmation() {
  mockRoom();
  renderScreen(BookingConfirmScreen, {
    params: { roomId: buildRoom().id, range: buildRange('10:00', '12:00') },
  });
}

function mockPrice(overageAmount) {
  mockResponse(
    PREVIEW_ROUTE,
    buildBookingPreview({ overageHours: 1, overageAmount }),
  );
}

it('disables the button until the price has loaded', () => {
  mockPendingResponse(PREVIEW_ROUTE);

  renderConfirmation();

  expect(screen.getByText('Checking…')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Reserve' })).toBeDisabled();
});

it('sends the amount that is shown', async () => {
  mockPrice('20.00');
  const requests = mockResponse('POST /bookings', buildBooking());
  renderConfirmation();
  await screen.findByText('$20.00 plus tax');

  await pressButton('Reserve');

  await screen.findByText(/is reserved$/);
  expect(requests[0].body.expectedAmount).toBe('20.00');
});

it('shows the new amount after a refusal', async () => {
  mockPrice('20.00');
  renderConfirmation();
  await screen.findByText('$20.00 plus tax');
  mockPrice('40.00');
  mockAmountChange('POST /bookings', '40.00');

  await pressButton('Reserve');

  expect(await screen.findByText(/It is now \$40\.00/)).toBeOnTheScreen();
  expect(await screen.findByText('$40.00 plus tax')).toBeOnTheScreen();
});
