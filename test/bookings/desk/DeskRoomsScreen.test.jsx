import { screen } from '@testing-library/react-native';
import DeskRoomsScreen from '../../../src/screens/bookings/desk/DeskRoomsScreen';
import { buildRoom } from '../../factories/bookings';
import { buildPage } from '../../factories/page';
import { mockResponse } from '../../support/mockApi';
import { renderDeskScreen } from '../../support/renderScreen';

it('shows the loaded content', async () => {
  mockResponse('GET /desk/rooms', buildPage([buildRoom({ active: false })]));

  renderDeskScreen(DeskRoomsScreen);

  expect(await screen.findByText('Inactive')).toBeOnTheScreen();
});

it('asks for the first room', async () => {
  mockResponse('GET /desk/rooms', buildPage([]));

  renderDeskScreen(DeskRoomsScreen);

  expect(await screen.findByText(/^Add your first room/)).toBeOnTheScreen();
});
