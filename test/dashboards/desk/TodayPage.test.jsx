import { screen } from '@testing-library/react-native';
import TodayPage from '../../../src/components/dashboards/desk/TodayPage';
import { buildMemberSummary } from '../../factories/accounts';
import { buildBooking } from '../../factories/bookings';
import { buildDeskTodo } from '../../factories/deskTodos';
import { buildDeskGuest, buildGuest } from '../../factories/guests';
import { mockError, mockResponse } from '../../support/mockApi';
import { mockDeskHub } from '../../support/mockDeskHub';
import { renderDeskScreen, setOffline } from '../../support/renderScreen';
import { pressButton } from '../../support/userActions';

beforeEach(() => mockDeskHub());

it.each([
  ['Walk-in', 'WalkIn'],
  ['Help requests', 'DeskTickets'],
  ['7', 'DeskMailNotices'],
  ['12', 'DeskPhoneMessages'],
  ['4', 'DeskGuests'],
  ['9', 'DeskBookings'],
])('opens the screen behind %s', async (buttonName, name) => {
  const { navigations } = renderDeskScreen(TodayPage);

  await pressButton(buttonName);

  expect(navigations).toEqual([{ name }]);
});

it('continues a long to-do list on its own screen', async () => {
  mockDeskHub({
    todos: Array.from({ length: 5 }, (_, index) =>
      buildDeskTodo({ recordId: `record-${index}` }),
    ),
  });
  const { navigations } = renderDeskScreen(TodayPage);

  await pressButton('Show all 5');

  expect(navigations).toEqual([{ name: 'DeskTodos' }]);
});

it('orders guests and bookings by time', async () => {
  const booking = buildBooking({
    start: '2027-02-10T11:00:00-05:00',
    member: buildMemberSummary(),
  });
  mockDeskHub({ guests: [buildDeskGuest()], bookings: [booking] });

  renderDeskScreen(TodayPage);

  const times = await screen.findAllByText(/^\d\d:\d\d$/);
  expect(times.map(time => time.props.children)).toEqual(['11:00', '14:30']);
});

it('checks the next guest in', async () => {
  mockDeskHub({ guests: [buildDeskGuest()] });
  mockResponse(
    'POST /desk/guests/{guestId}/check-in',
    buildGuest({ status: 'arrived' }),
  );
  renderDeskScreen(TodayPage);

  await pressButton('Check in Marcus Webb');

  expect(
    await screen.findByText('Marcus Webb is checked in'),
  ).toBeOnTheScreen();
});

it('keeps Log call usable when the to-dos fail to load', async () => {
  mockError('GET /desk/todos', 500, 'server_error');
  const { navigations } = renderDeskScreen(TodayPage);
  await screen.findByText("We couldn't load this");

  await pressButton('Log call');

  expect(navigations).toEqual([{ name: 'LogPhoneMessage' }]);
});

it('keeps the to-dos when the agenda fails to load', async () => {
  mockError('GET /desk/agenda', 500, 'server_error');

  renderDeskScreen(TodayPage);

  expect(await screen.findByText("We couldn't refresh this")).toBeOnTheScreen();
  expect(screen.getByText('All caught up')).toBeOnTheScreen();
});

it.each(['Log call', 'Walk-in'])('disables %s when offline', name => {
  setOffline();

  renderDeskScreen(TodayPage);

  expect(screen.getByRole('button', { name })).toBeDisabled();
});
