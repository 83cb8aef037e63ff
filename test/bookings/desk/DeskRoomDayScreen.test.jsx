import DeskRoomDayScreen from '../../../src/screens/bookings/desk/DeskRoomDayScreen';
import { buildMemberSummary } from '../../factories/accounts';
import {
  TOMORROW,
  buildAvailability,
  buildRange,
  buildRoom,
} from '../../factories/bookings';
import { describeQueryStates } from '../../support/describeQueryStates';
import { mockResponse } from '../../support/mockApi';
import { renderScreen } from '../../support/renderScreen';
import { pressButton } from '../../support/userActions';

const member = buildMemberSummary();
const params = { room: buildRoom(), date: TOMORROW, member };

describeQueryStates(DeskRoomDayScreen, {
  route: 'GET /availability',
  params,
  response: buildAvailability(),
  expectedText: '08:00',
});

it('continues with the member and a single slot', async () => {
  mockResponse('GET /availability', buildAvailability());
  const { navigations } = renderScreen(DeskRoomDayScreen, { params });
  await pressButton('10:00–10:30, free');

  await pressButton('Continue');

  expect(navigations[0]).toMatchObject({
    name: 'DeskBookingConfirm',
    params: { member, range: buildRange('10:00', '10:30') },
  });
});
