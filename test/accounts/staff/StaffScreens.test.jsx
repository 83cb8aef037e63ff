import { screen } from '@testing-library/react-native';
import InviteStaffScreen from '../../../src/screens/accounts/desk/InviteStaffScreen';
import StaffRightsScreen from '../../../src/screens/accounts/desk/StaffRightsScreen';
import StaffScreen from '../../../src/screens/accounts/desk/StaffScreen';
import {
  buildDeskMember,
  buildMemberOverview,
  buildMemberPage,
} from '../../factories/accounts';
import {
  buildCenter,
  buildProfile,
  buildStaffHome,
} from '../../factories/home';
import { mockError, mockResponse } from '../../support/mockApi';
import { mockDeskMember } from '../../support/mockRecords';
import { renderDeskScreen } from '../../support/renderScreen';
import {
  fillFields,
  pressButton,
  pressControl,
} from '../../support/userActions';

const UPDATE_ROUTE = 'PATCH /desk/members/{memberId}';
const ADMIN = { role: 'staff', permissions: ['billing', 'admin'] };
const OWN_ACCOUNT = { ...ADMIN, id: 'member-1', name: 'Ana Díaz' };

function mockStaff(...accounts) {
  mockResponse(
    'GET /desk/members',
    buildMemberPage(accounts.map(buildDeskMember)),
  );
}

function renderRights(account) {
  mockDeskMember(account);
  return renderDeskScreen(StaffRightsScreen, {
    params: { memberId: buildDeskMember(account).id },
  });
}

beforeEach(() => {
  mockStaff(OWN_ACCOUNT, ADMIN);
});

it('opens the rights of a listed staff member', async () => {
  mockStaff(OWN_ACCOUNT, { role: 'staff' });
  const { navigations } = renderDeskScreen(StaffScreen);

  await pressButton(/The front desk, without invoices/);

  expect(navigations).toEqual([
    { name: 'StaffRights', params: { memberId: 'member-2' } },
  ]);
});

it.each([
  ['Reception', 'Maya is a receptionist', { role: 'staff', permissions: [] }],
  [
    'Billing',
    'Maya is billing staff',
    { role: 'staff', permissions: ['billing'] },
  ],
  ['Not staff', 'Maya is not staff', { role: 'member', permissions: [] }],
])('saves the level %s', async (label, expectedMessage, expectedRights) => {
  const requests = mockResponse(UPDATE_ROUTE, buildMemberOverview());
  renderRights(ADMIN);
  await pressControl('radio', new RegExp(`^${label}`));

  await pressButton('Save rights');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(requests[0].body).toEqual({ ...expectedRights, version: 1 });
});

describe("an admin's own rights", () => {
  async function submitOwnDemotion() {
    renderRights(OWN_ACCOUNT);
    await pressControl('radio', /^Billing/);
    await pressButton('Save rights');
  }

  it('are not reduced without a confirmation', async () => {
    const requests = mockResponse(UPDATE_ROUTE, buildMemberOverview());

    await submitOwnDemotion();

    expect(screen.getByText('Give up your admin rights?')).toBeOnTheScreen();
    expect(requests).toEqual([]);
  });

  it('stay if the other admin has just been removed', async () => {
    mockError(UPDATE_ROUTE, 409, 'last_staff');
    await submitOwnDemotion();

    await pressButton('Give them up');

    expect(await screen.findByText(/needs one active admin/)).toBeOnTheScreen();
  });

  it('cannot be edited by the only admin', async () => {
    mockStaff(OWN_ACCOUNT, { role: 'staff', permissions: ['billing'] });

    renderRights(OWN_ACCOUNT);

    expect(await screen.findByText("You're the only admin")).toBeOnTheScreen();
    expect(screen.queryByText('Save rights')).not.toBeOnTheScreen();
  });
});

it.each([
  [
    "the admin's company if it is the center's",
    'Northlight',
    { companyId: 'company-1' },
  ],
  [
    "a new company if the admin's is a client",
    'Harbor Point',
    { company: 'Harbor Point' },
  ],
])('invites staff into %s', async (_, centerName, expectedCompany) => {
  const requests = mockResponse('POST /desk/members', buildProfile());
  renderDeskScreen(InviteStaffScreen, {
    home: buildStaffHome({ center: buildCenter({ name: centerName }) }),
  });
  fillFields({ 'E-mail': 'ben@example.com', Name: 'Ben Ortiz' });
  await pressControl('radio', /^Reception/);

  await pressButton('Invite as a receptionist');

  await screen.findByText('Ben Ortiz is invited');
  expect(requests[0].body).toEqual({
    email: 'ben@example.com',
    name: 'Ben Ortiz',
    phone: '',
    role: 'staff',
    permissions: [],
    ...expectedCompany,
  });
});
