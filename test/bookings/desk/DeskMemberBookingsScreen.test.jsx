import { screen } from '@testing-library/react-native';
import DeskMemberBookingsScreen from '../../../src/screens/bookings/desk/DeskMemberBookingsScreen';
import { buildBooking, buildRoom } from '../../factories/bookings';
import { buildPage } from '../../factories/page';
import { mockResponse } from '../../support/mockApi';
import { mockDeskMember } from '../../support/mockRecords';
import { renderDeskScreen } from '../../support/renderScreen';
import { pressButton } from '../../support/userActions';

const route = 'GET /desk/members/{memberId}/bookings';
const params = { memberId: 'member-2' };

beforeEach(() => {
  mockDeskMember();
  mockResponse('GET /rooms', buildPage([buildRoom()]));
  mockResponse(route, buildPage([]));
});

it('shows the loaded content', async () => {
  mockResponse(route, buildPage([buildBooking()]));

  renderDeskScreen(DeskMemberBookingsScreen, { params });

  expect(await screen.findByText('Planning')).toBeOnTheScreen();
});

it('names the member in the empty state', async () => {
  renderDeskScreen(DeskMemberBookingsScreen, { params });

  expect(await screen.findByText(/by or for Maya Okafor/)).toBeOnTheScreen();
});

it('starts a booking for the member', async () => {
  const { navigations } = renderDeskScreen(DeskMemberBookingsScreen, {
    params,
  });
  await pressButton('New booking');

  await pressButton(/^Studio/);

  expect(navigations).toEqual([
    { name: 'DeskRoomDay', params: { ...params, roomId: 'room-1' } },
  ]);
});

it('omits New booking for a deactivated member', async () => {
  mockDeskMember({ active: false });

  renderDeskScreen(DeskMemberBookingsScreen, { params });

  await screen.findByText('No upcoming bookings');
  expect(screen.queryByText('New booking')).not.toBeOnTheScreen();
});
