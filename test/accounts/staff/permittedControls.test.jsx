import { screen } from '@testing-library/react-native';
import openApi from '../../../server/openapi.json';
import ClientsPage from '../../../src/components/accounts/companies/ClientsPage';
import CompanyMembersScreen from '../../../src/screens/accounts/desk/CompanyMembersScreen';
import DeskCompanyScreen from '../../../src/screens/accounts/desk/DeskCompanyScreen';
import DeskMemberScreen from '../../../src/screens/accounts/desk/DeskMemberScreen';
import DeskSettingsScreen from '../../../src/screens/accounts/desk/DeskSettingsScreen';
import EditCompanyScreen from '../../../src/screens/accounts/desk/EditCompanyScreen';
import EditMemberScreen from '../../../src/screens/accounts/desk/EditMemberScreen';
import InviteMemberScreen from '../../../src/screens/accounts/desk/InviteMemberScreen';
import PendingItemEditorScreen from '../../../src/screens/accounts/desk/PendingItemEditorScreen';
import DeskMemberUsageScreen from '../../../src/screens/usage/desk/DeskMemberUsageScreen';
import { buildCompanyPage, buildCompanyRow } from '../../factories/companies';
import { buildNextInvoice } from '../../factories/invoicing';
import { buildPage } from '../../factories/page';
import { buildUsage } from '../../factories/usage';
import { mockResponse } from '../../support/mockApi';
import { mockCompany, mockDeskMember } from '../../support/mockRecords';
import { renderLoadedDeskScreen } from '../../support/renderScreen';
import { fillFields, pressButton } from '../../support/userActions';

const COMPANY = { companyId: 'company-1' };
const MEMBER = { memberId: 'member-2' };

/** Returns a null for each field of the schema that the server withholds without `billing`. */
function buildWithheldFields(schemaName) {
  return Object.fromEntries(
    Object.entries(openApi.components.schemas[schemaName].properties)
      .filter(([, { description }]) =>
        description?.includes('`billing` permission'),
      )
      .map(([name]) => [name, null]),
  );
}

function renderAsReceptionist(Component, params) {
  return renderLoadedDeskScreen(Component, { params, permissions: [] });
}

beforeEach(() => {
  mockCompany(buildWithheldFields('CompanyResponse'));
  mockDeskMember(buildWithheldFields('DeskMemberOverview'));
  mockResponse(
    'GET /desk/companies',
    buildCompanyPage([buildCompanyRow(buildWithheldFields('CompanyRow'))]),
  );
  mockResponse('GET /desk/companies/{companyId}/audit-events', buildPage([]));
  mockResponse('GET /desk/plans', buildPage([]));
});

describe('a receptionist', () => {
  it.each([
    [
      'Desk settings',
      DeskSettingsScreen,
      {},
      'Rooms',
      /Plans|Staff|Activity|Center settings|Import/,
    ],
    ['Clients', ClientsPage, {}, 'Fieldnote', /Overdue|\$/],
    [
      'a company',
      DeskCompanyScreen,
      COMPANY,
      'Postage',
      /\$0\.00|^(Invoices|Payment|Every month|Preview|Edit)$/,
    ],
    [
      "a company's people",
      CompanyMembersScreen,
      COMPANY,
      'Maya Okafor',
      /Add person/,
    ],
    [
      'Edit company',
      EditCompanyScreen,
      COMPANY,
      /^Office number/,
      /Company name|Billing|Tax ID/,
    ],
    [
      'a member',
      DeskMemberScreen,
      MEMBER,
      'Edit details',
      /balance|invoice|Change plan|Sign out|Staff rights/i,
    ],
    ['Edit member', EditMemberScreen, MEMBER, 'Name', /E-mail|Company/],
    ['an invitation', InviteMemberScreen, {}, 'Plan', /colleague/],
  ])(
    'gets only the permitted parts of %s',
    async (_, Component, params, expectedText, omittedPattern) => {
      await renderAsReceptionist(Component, params);

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
      expect(screen.queryAllByText(omittedPattern)).toHaveLength(0);
    },
  );

  it('is told who can add someone to an existing company', async () => {
    await renderAsReceptionist(InviteMemberScreen);

    fillFields({ Company: 'Fieldnote' });

    expect(
      await screen.findByText('Are they joining Fieldnote?'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Or add them to')).not.toBeOnTheScreen();
  });

  it('cannot enter a discount', async () => {
    await renderAsReceptionist(PendingItemEditorScreen, COMPANY);
    fillFields({ Description: 'Goodwill', 'Unit price': '-20' });

    await pressButton('Add to next invoice');

    expect(
      await screen.findByText('Only billing staff can give a discount'),
    ).toBeOnTheScreen();
  });

  it("does not request a member's next invoice", async () => {
    mockDeskMember();
    mockResponse('GET /desk/members/{memberId}/usage', buildUsage());
    const requests = mockResponse(
      'GET /desk/members/{memberId}/usage/next-invoice',
      buildNextInvoice(),
    );

    await renderAsReceptionist(DeskMemberUsageScreen, MEMBER);

    expect(requests).toEqual([]);
  });
});

it.each([
  ['member', []],
  ['staff', ['billing']],
])(
  'offers no menu on a %s account with permissions %j',
  async (role, permissions) => {
    mockDeskMember({ role });

    await renderLoadedDeskScreen(DeskMemberScreen, {
      params: MEMBER,
      permissions,
    });

    expect(screen.queryByLabelText('More actions')).not.toBeOnTheScreen();
  },
);

it('offers billing staff no change of a staff account', async () => {
  mockDeskMember({ role: 'staff', isSignInLocked: true });

  await renderLoadedDeskScreen(DeskMemberScreen, {
    params: MEMBER,
    permissions: ['billing'],
  });

  expect(screen.getByText('Invoices')).toBeOnTheScreen();
  expect(
    screen.queryAllByText(/Edit details|Unlock|Billing contact|Staff rights/),
  ).toHaveLength(0);
});

it.each([
  ['company', DeskCompanyScreen, COMPANY],
  ['member', DeskMemberScreen, MEMBER],
])(
  "shows no zero for a %s's withheld balance before the member has reloaded",
  async (_, Component, params) => {
    await renderLoadedDeskScreen(Component, { params });

    expect(screen.getAllByText('Fieldnote')).not.toHaveLength(0);
    expect(screen.queryAllByText(/\$0\.00/)).toHaveLength(0);
  },
);
