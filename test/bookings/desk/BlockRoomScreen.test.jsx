import { screen, waitFor } from '@testing-library/react-native';
import BlockRoomScreen from '../../../src/screens/bookings/desk/BlockRoomScreen';
import { buildMemberSummary } from '../../factories/accounts';
import {
  TOMORROW,
  buildAvailability,
  buildBooking,
  buildRoom,
} from '../../factories/bookings';
import { buildPage } from '../../factories/page';
import { mockError, mockResponse } from '../../support/mockApi';
import { renderDeskScreen } from '../../support/renderScreen';
import {
  fillFields,
  pressButton,
  pressControl,
} from '../../support/userActions';

const BLOCK_ROUTE = 'POST /desk/room-blocks';
const params = { date: TOMORROW };
const booking = buildBooking({ member: buildMemberSummary() });
const blocks = buildPage([buildBooking({ status: 'blocked' })]);

async function fillForm(roomTitle) {
  renderDeskScreen(BlockRoomScreen, { params });
  await pressButton(/^Room:/);
  await pressControl('radio', roomTitle);
  fillFields({ Reason: 'Painting' });
}

function mockPreview(overrides) {
  mockResponse(`${BLOCK_ROUTE}/preview`, {
    conflicts: [],
    conflictCount: 0,
    runningBookings: [],
    ...overrides,
  });
}

async function chooseTime(label, time) {
  await pressButton(new RegExp(`^${label}:`));
  await pressControl('radio', time);
}

beforeEach(() => {
  mockPreview();
  mockResponse('GET /rooms', buildPage([buildRoom()]));
  mockResponse('GET /availability', buildAvailability());
});

it('shows the loaded content', async () => {
  mockResponse('GET /rooms', buildPage([buildRoom()]));

  renderDeskScreen(BlockRoomScreen, { params });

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
  await chooseTime('Until', '10:30');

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

it('names the bookings in that time', async () => {
  mockPreview({ conflicts: [booking], conflictCount: 3 });

  await fillForm('Studio');

  expect(await screen.findByText('Maya Okafor')).toBeOnTheScreen();
  expect(screen.getByText('Tomorrow')).toBeOnTheScreen();
  expect(screen.getByText('10:00–12:00 · Studio')).toBeOnTheScreen();
  expect(screen.getByText('And 2 more')).toBeOnTheScreen();
});

it('cancels a conflicting booking without leaving the form', async () => {
  mockPreview({ conflicts: [booking], conflictCount: 1 });
  mockResponse('POST /desk/bookings/{bookingId}/cancel', booking);
  await fillForm('Studio');
  await pressButton(/Maya Okafor/);
  await pressButton('Cancel booking');
  mockPreview();

  await pressButton('Cancel booking');

  await waitFor(() =>
    expect(screen.queryByText('Maya Okafor')).not.toBeOnTheScreen(),
  );
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Painting');
});

it('says that a running booking delays the block', async () => {
  mockPreview({ runningBookings: [booking] });

  await fillForm('Studio');

  expect(
    await screen.findByText('Studio will be blocked from 12:00'),
  ).toBeOnTheScreen();
});

it('clears the error of the end once the start is corrected', async () => {
  await fillForm('Studio');
  await pressControl('radio', 'Part of a day');
  await chooseTime('From', '12:00');
  await chooseTime('Until', '10:30');
  await pressButton('Block this time');
  await screen.findByText('Must be after the start');

  await chooseTime('From', '09:00');

  expect(screen.queryByText('Must be after the start')).not.toBeOnTheScreen();
});
