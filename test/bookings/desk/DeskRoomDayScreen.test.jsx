import { screen } from '@testing-library/react-native';
import DeskRoomDayScreen from '../../../src/screens/bookings/desk/DeskRoomDayScreen';
import {
  TOMORROW,
  buildAvailability,
  buildRange,
} from '../../factories/bookings';
import { mockResponse } from '../../support/mockApi';
import { mockRoom } from '../../support/mockRecords';
import { renderDeskScreen } from '../../support/renderScreen';
import { pressButton } from '../../support/userActions';

const params = { roomId: 'room-1', date: TOMORROW, memberId: 'member-2' };

beforeEach(() => {
  mockRoom();
});

it('shows the loaded content', async () => {
  mockResponse('GET /availability', buildAvailability());

  renderDeskScreen(DeskRoomDayScreen, { params });

  expect(await screen.findByText('08:00')).toBeOnTheScreen();
});

it('continues with the member and a single slot', async () => {
  mockResponse('GET /availability', buildAvailability());
  const { navigations } = renderDeskScreen(DeskRoomDayScreen, { params });
  await pressButton('10:00–10:30, free');

  await pressButton('Continue');

  expect(navigations[0]).toMatchObject({
    name: 'DeskBookingConfirm',
    params: { memberId: 'member-2', range: buildRange('10:00', '10:30') },
  });
});
