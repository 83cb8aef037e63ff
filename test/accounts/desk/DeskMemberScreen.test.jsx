import { screen } from '@testing-library/react-native';
import DeskMemberScreen from '../../../src/screens/accounts/desk/DeskMemberScreen';
import { buildMemberOverview } from '../../factories/accounts';
import { mockError, mockResponse } from '../../support/mockApi';
import { renderScreen, setOffline } from '../../support/renderScreen';
import { pressButton } from '../../support/userActions';

const ROUTE = 'GET /desk/members/{memberId}';
const UPDATE_ROUTE = 'PATCH /desk/members/{memberId}';
const params = { memberId: 'member-2' };

function renderMember(overrides) {
  mockResponse(ROUTE, buildMemberOverview(overrides));
  return renderScreen(DeskMemberScreen, { params });
}

it('shows the loaded content', async () => {
  mockResponse(ROUTE, buildMemberOverview());

  renderScreen(DeskMemberScreen, { params });

  expect(
    await screen.findByText('2 open invoices · 1 overdue'),
  ).toBeOnTheScreen();
});

it.each([
  [/^Invoices/, 'DeskInvoices'],
  [/^Bookings/, 'DeskMemberBookings'],
  [/^Calls/, 'DeskPhoneMessages'],
  [/^Mail$/, 'DeskMailNotices'],
  ['See all', 'DeskMemberUsage'],
  ['Log call', 'LogPhoneMessage'],
  ['Log mail', 'LogMail'],
  ['New invoice', 'NewInvoice'],
  ['Add usage', 'RecordUsage'],
])('%s opens %s for the member', async (buttonName, routeName) => {
  const { navigations } = renderMember();

  await pressButton(buttonName);

  expect(navigations).toEqual([
    { name: routeName, params: { memberId: 'member-2' } },
  ]);
});

it('names the bookings that deactivation cancels', async () => {
  renderMember();

  await pressButton('Deactivate account');

  expect(screen.getByText(/cancels 2 upcoming bookings/)).toBeOnTheScreen();
});

it.each([
  ['Deactivate', true, 'Maya Okafor is deactivated'],
  ['Reactivate', false, 'Maya Okafor is active'],
])('%s is sent once confirmed', async (title, active, expectedToast) => {
  const requests = mockResponse(UPDATE_ROUTE, buildMemberOverview());
  renderMember({ active });
  await pressButton(`${title} account`);

  await pressButton(title);

  expect(await screen.findByText(expectedToast)).toBeOnTheScreen();
  expect(requests[0].body).toEqual({ active: !active, version: 1 });
});

it('explains why the last staff account stays', async () => {
  mockError(UPDATE_ROUTE, 409, 'last_staff');
  renderMember({ role: 'staff' });
  await pressButton('Deactivate account');

  await pressButton('Deactivate');

  expect(await screen.findByText(/one active staff account/)).toBeOnTheScreen();
});

it('unlocks sign-in', async () => {
  mockResponse('DELETE /desk/members/{memberId}/sign-in-lock');
  renderMember({ isSignInLocked: true });

  await pressButton('Unlock sign-in');

  expect(
    await screen.findByText('Maya can ask for a new code'),
  ).toBeOnTheScreen();
});

it('resends the invitation', async () => {
  mockResponse('POST /desk/members/{memberId}/invitation');
  renderMember();

  await pressButton(/^Resend invitation/);

  expect(
    await screen.findByText('Invitation sent to maya@example.com'),
  ).toBeOnTheScreen();
});

it('disables deactivation when offline', async () => {
  renderMember();
  await screen.findByText('Deactivate account');

  setOffline();

  expect(
    screen.getByRole('button', { name: 'Deactivate account' }),
  ).toBeDisabled();
});

it('says what is owed before deactivating', async () => {
  renderMember({ balance: '545.20' });

  await pressButton('Deactivate account');

  expect(screen.getByText(/They still owe \$545\.20/)).toBeOnTheScreen();
});

it('signs the member out everywhere', async () => {
  const requests = mockResponse('DELETE /desk/members/{memberId}/sessions');
  renderMember();
  await pressButton('Sign out everywhere');

  await pressButton('Sign out all phones');

  expect(
    await screen.findByText('Maya Okafor is signed out'),
  ).toBeOnTheScreen();
  expect(requests).toMatchObject([{ params }]);
});
