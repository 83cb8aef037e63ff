import { screen } from '@testing-library/react-native';
import BlockRoomScreen from '../../../src/screens/bookings/desk/BlockRoomScreen';
import {
  TOMORROW,
  buildAvailability,
  buildBooking,
  buildRoom,
} from '../../factories/bookings';
import { buildPage } from '../../factories/page';
import { mockError, mockResponse } from '../../support/mockApi';
import { renderScreen } from '../../support/renderScreen';
import {
  fillFields,
  pressButton,
  pressControl,
} from '../../support/userActions';

const BLOCK_ROUTE = 'POST /desk/room-blocks';
const params = { date: TOMORROW };
const blocks = buildPage([buildBooking({ status: 'blocked' })]);

async function fillForm(roomTitle) {
  renderScreen(BlockRoomScreen, { params });
  await pressButton(/^Room:/);
  await pressControl('radio', roomTitle);
  fillFields({ Reason: 'Painting' });
}

beforeEach(() => {
  mockResponse('GET /rooms', buildPage([buildRoom()]));
  mockResponse('GET /availability', buildAvailability());
});

it('shows the loaded content', async () => {
  mockResponse('GET /rooms', buildPage([buildRoom()]));

  renderScreen(BlockRoomScreen, { params });

  expect(await screen.findByText('Whole days')).toBeOnTheScreen();
});

it('blocks every room for a whole day', async () => {
  const requests = mockResponse(BLOCK_ROUTE, blocks);
  await fillForm('All rooms');

  await pressButton('Block this time');

  await screen.findByText('1 room blocked');
  expect(requests[0].body).toEqual({
    roomId: null,
    reason: 'Painting',
    startDate: TOMORROW,
    endDate: TOMORROW,
  });
});

it('blocks one room for part of a day', async () => {
  const requests = mockResponse(BLOCK_ROUTE, blocks);
  await fillForm('Studio');
  await pressControl('radio', 'Part of a day');
  await pressButton(/^Until:/);
  await pressControl('radio', '10:30');

  await pressButton('Block this time');

  await screen.findByText('1 room blocked');
  expect(requests[0].body).toMatchObject({
    roomId: 'room-1',
    startTime: '08:00',
    endTime: '10:30',
  });
});

it('keeps the input when a booking is in that time', async () => {
  mockError(BLOCK_ROUTE, 409, 'room_block_conflict');
  await fillForm('Studio');

  await pressButton('Block this time');

  await screen.findByText(/^There is a booking or another block/);
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Painting');
});
