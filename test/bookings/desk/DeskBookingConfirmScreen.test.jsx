import { screen } from '@testing-library/react-native';
import DeskBookingConfirmScreen from '../../../src/screens/bookings/desk/DeskBookingConfirmScreen';
import {
  buildBooking,
  buildBookingPreview,
  buildOverage,
  buildRange,
} from '../../factories/bookings';
import { mockError, mockResponse } from '../../support/mockApi';
import { mockDeskMember, mockRoom } from '../../support/mockRecords';
import { renderLoadedDeskScreen } from '../../support/renderScreen';
import { fillFields, pressButton } from '../../support/userActions';

const memberId = 'member-2';
const range = buildRange('10:00', '12:00');

function renderForm(params) {
  mockResponse(
    'POST /desk/members/{memberId}/bookings/preview',
    buildBookingPreview(buildOverage('2027-02')),
  );
  return renderLoadedDeskScreen(DeskBookingConfirmScreen, {
    params: { roomId: 'room-1', range, ...params },
  });
}

beforeEach(() => {
  mockDeskMember();
  mockRoom();
});

it('requires a member', async () => {
  await renderForm();

  await pressButton('Save and notify');

  expect(
    await screen.findByRole('alert', { name: 'Choose a member' }),
  ).toBeOnTheScreen();
});

it("warns of the member's overage", async () => {
  await renderForm({ memberId });

  expect(
    await screen.findByText('1 h over their February allowance'),
  ).toBeOnTheScreen();
});

it('books for the member', async () => {
  const requests = mockResponse('POST /desk/bookings', buildBooking());
  await renderForm({ memberId });

  await pressButton('Save and notify Maya');

  await screen.findByText('Studio is reserved for Maya Okafor');
  expect(requests[0].body).toMatchObject({ memberId, ...range });
});

it('returns to the grid with the input when the slot was taken', async () => {
  mockError('POST /desk/bookings', 409, 'booking_conflict');
  const { navigations } = await renderForm({ memberId });
  fillFields({ Title: 'Review' });

  await pressButton('Save and notify Maya');

  await screen.findByText('That slot was just taken');
  expect(navigations[0].params).toEqual({ memberId, title: 'Review' });
});
