import { screen } from '@testing-library/react-native';
import DeskRoomsScreen from '../../../src/screens/bookings/desk/DeskRoomsScreen';
import { buildRoom } from '../../factories/bookings';
import { buildPage } from '../../factories/page';
import { describeQueryStates } from '../../support/describeQueryStates';
import { mockResponse } from '../../support/mockApi';
import { renderScreen } from '../../support/renderScreen';

describeQueryStates(DeskRoomsScreen, {
  route: 'GET /desk/rooms',
  response: buildPage([buildRoom({ active: false })]),
  expectedText: 'Inactive',
});

it('asks for the first room', async () => {
  mockResponse('GET /desk/rooms', buildPage([]));

  renderScreen(DeskRoomsScreen);

  expect(await screen.findByText(/^Add your first room/)).toBeOnTheScreen();
});
