import { screen } from '@testing-library/react-native';
import DeskMemberBookingsScreen from '../../../src/screens/bookings/desk/DeskMemberBookingsScreen';
import { buildMemberSummary } from '../../factories/accounts';
import { buildBooking, buildRoom } from '../../factories/bookings';
import { buildPage } from '../../factories/page';
import { describeQueryStates } from '../../support/describeQueryStates';
import { mockResponse } from '../../support/mockApi';
import { renderScreen } from '../../support/renderScreen';
import { pressButton } from '../../support/userActions';

const route = 'GET /desk/members/{memberId}/bookings';
const params = { member: buildMemberSummary() };

beforeEach(() => {
  mockResponse('GET /rooms', buildPage([buildRoom()]));
  mockResponse(route, buildPage([]));
});

describeQueryStates(DeskMemberBookingsScreen, {
  route,
  params,
  response: buildPage([buildBooking()]),
  expectedText: 'Planning',
});

it('names the member in the empty state', async () => {
  renderScreen(DeskMemberBookingsScreen, { params });

  expect(await screen.findByText(/by or for Maya Okafor/)).toBeOnTheScreen();
});

it('starts a booking for the member', async () => {
  const { navigations } = renderScreen(DeskMemberBookingsScreen, { params });
  await pressButton('New booking');

  await pressButton(/^Studio/);

  expect(navigations).toEqual([
    { name: 'DeskRoomDay', params: { ...params, room: buildRoom() } },
  ]);
});
