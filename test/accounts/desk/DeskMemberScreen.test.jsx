import { fireEvent, screen } from '@testing-library/react-native';
import DeskMemberScreen from '../../../src/screens/accounts/desk/DeskMemberScreen';
import { buildMemberOverview } from '../../factories/accounts';
import { buildChangePreview } from '../../factories/companies';
import {
  mockError,
  mockPendingResponse,
  mockResponse,
} from '../../support/mockApi';
import { renderDeskScreen, setOffline } from '../../support/renderScreen';
import { chooseMenuAction, pressButton } from '../../support/userActions';

const ROUTE = 'GET /desk/members/{memberId}';
const UPDATE_ROUTE = 'PATCH /desk/members/{memberId}';
const PREVIEW_ROUTE = 'POST /desk/members/{memberId}/preview';
const params = { memberId: 'member-2' };

function renderMember(overrides) {
  mockResponse(ROUTE, buildMemberOverview(overrides));
  return renderDeskScreen(DeskMemberScreen, { params });
}

beforeEach(() => {
  mockResponse(PREVIEW_ROUTE, buildChangePreview());
});

it('shows the loaded content', async () => {
  mockResponse(ROUTE, buildMemberOverview());

  renderDeskScreen(DeskMemberScreen, { params });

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
  ['Last day', 'MemberEndDate'],
])('%s opens %s for the member', async (buttonName, routeName) => {
  const { navigations } = renderMember();

  await pressButton(buttonName);

  expect(navigations).toEqual([
    { name: routeName, params: { memberId: 'member-2' } },
  ]);
});

it('says that a member has left with their company', async () => {
  renderMember({ lastDay: '2027-02-05', endDate: null });

  expect(await screen.findByText('Left Feb 5')).toBeOnTheScreen();
  expect(screen.getByText('Feb 5, 2027, with the company')).toBeOnTheScreen();
});

it('opens Move member from the menu', async () => {
  const { navigations } = renderMember();

  await chooseMenuAction('Move to another company');

  expect(navigations).toEqual([{ name: 'MoveMember', params }]);
});

it('names the bookings that deactivation cancels', async () => {
  renderMember();

  await chooseMenuAction('Deactivate account');

  expect(screen.getByText(/cancels 2 upcoming bookings/)).toBeOnTheScreen();
});

it.each([
  ['Deactivate', true, 'Maya Okafor is deactivated'],
  ['Reactivate', false, 'Maya Okafor is active'],
])('%s is sent once confirmed', async (title, active, expectedToast) => {
  const requests = mockResponse(UPDATE_ROUTE, buildMemberOverview());
  renderMember({ active });
  await chooseMenuAction(`${title} account`);
  await screen.findByText('Effect on Fieldnote');

  await pressButton(title);

  expect(await screen.findByText(expectedToast)).toBeOnTheScreen();
  expect(requests[0].body).toEqual({ active: !active, version: 1 });
});

it('explains why the last admin stays', async () => {
  mockError(PREVIEW_ROUTE, 409, 'last_staff');
  renderMember({ role: 'staff' });

  await chooseMenuAction('Deactivate account');

  expect(await screen.findByText(/one active admin/)).toBeOnTheScreen();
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
  await pressButton('More actions');

  setOffline();

  expect(
    screen.getByRole('button', { name: 'Deactivate account' }),
  ).toBeDisabled();
});

it('says what is owed before deactivating', async () => {
  renderMember({ balance: '545.20' });

  await chooseMenuAction('Deactivate account');

  expect(screen.getByText(/Fieldnote still owes \$545\.20/)).toBeOnTheScreen();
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

it('cannot deactivate before the effect is shown', async () => {
  mockPendingResponse(PREVIEW_ROUTE);
  renderMember();

  await chooseMenuAction('Deactivate account');

  expect(screen.getByRole('button', { name: 'Deactivate' })).toBeDisabled();
});

it('closes the deactivation sheet after a version conflict', async () => {
  mockError(UPDATE_ROUTE, 409, 'version_conflict');
  renderMember();
  await chooseMenuAction('Deactivate account');
  await screen.findByText('Effect on Fieldnote');

  await pressButton('Deactivate');

  await screen.findByText(/Someone else just changed this/);
  expect(screen.queryByText('Deactivate Maya Okafor?')).not.toBeOnTheScreen();
});

it("opens the member's company", async () => {
  const { navigations } = renderMember();

  await pressButton('Company page');

  expect(navigations).toEqual([
    { name: 'DeskCompany', params: { companyId: 'company-1' } },
  ]);
});

it('can undo making the member a billing contact', async () => {
  const requests = mockResponse(UPDATE_ROUTE, buildMemberOverview());
  renderMember({ isBillingContact: false });
  fireEvent(
    await screen.findByLabelText('Billing contact'),
    'valueChange',
    true,
  );
  await screen.findByText('Maya is now a billing contact');

  await pressButton('Undo');

  await screen.findByText('Undone');
  expect(requests.map(({ body }) => body)).toEqual([
    { isBillingContact: true },
    { isBillingContact: false },
  ]);
});
