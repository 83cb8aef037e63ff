import DeskRoomDayScreen from '../../../src/screens/desk/DeskRoomDayScreen';
import {
  buildAvailability,
  buildRange,
  buildRoom,
  TOMORROW,
} from '../../factories/booking';
import { buildMemberSummary } from '../../factories/members';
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
