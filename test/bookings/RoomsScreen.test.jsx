import { screen } from '@testing-library/react-native';
import RoomsScreen from '../../src/screens/bookings/RoomsScreen';
import {
  TODAY,
  buildAvailability,
  buildRange,
  buildRoom,
} from '../factories/bookings';
import { buildPage } from '../factories/page';
import { mockResponse } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';

const rooms = buildPage([buildRoom()]);

beforeEach(() => {
  mockResponse(
    'GET /availability',
    buildAvailability([buildRange('10:00', '11:00', TODAY)], TODAY),
  );
});

it('shows the loaded content', async () => {
  mockResponse('GET /rooms', rooms);

  renderScreen(RoomsScreen);

  expect(await screen.findByText('Studio')).toBeOnTheScreen();
});

it('shows the first time that is neither past nor booked', async () => {
  mockResponse('GET /rooms', rooms);

  renderScreen(RoomsScreen);

  expect(await screen.findByText('Free at 11:00')).toBeOnTheScreen();
});

it('explains an empty room list', async () => {
  mockResponse('GET /rooms', buildPage([]));

  renderScreen(RoomsScreen);

  expect(await screen.findByText('No rooms yet')).toBeOnTheScreen();
});
