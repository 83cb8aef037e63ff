import { act, screen } from '@testing-library/react-native';
import MoveMemberScreen from '../../../src/screens/accounts/desk/MoveMemberScreen';
import { setServerStatus } from '../../../src/stores/connectivityStore';
import { buildMemberOverview } from '../../factories/accounts';
import {
  buildChangePreview,
  buildCompanyEffect,
  buildCompanyMember,
  buildCompanyPage,
  buildCompanyRow,
} from '../../factories/companies';
import { mockNetworkError, mockResponse } from '../../support/mockApi';
import { mockCompany, mockDeskMember } from '../../support/mockRecords';
import { renderLoadedDeskScreen } from '../../support/renderScreen';
import { fillFields, pressButton } from '../../support/userActions';

const faro = { id: 'company-2', name: 'Faro' };

const PREVIEW_ROUTE = 'POST /desk/members/{memberId}/preview';
const UPDATE_ROUTE = 'PATCH /desk/members/{memberId}';

function renderForm(members = [buildCompanyMember()]) {
  mockDeskMember({ isBillingContact: true });
  mockCompany({ members });
  return renderLoadedDeskScreen(MoveMemberScreen, {
    params: { memberId: 'member-2' },
  });
}

beforeEach(() => {
  mockResponse(
    PREVIEW_ROUTE,
    buildChangePreview([
      buildCompanyEffect({ company: faro }),
      buildCompanyEffect(),
    ]),
  );
  mockResponse(
    'GET /desk/companies',
    buildCompanyPage([buildCompanyRow(faro), buildCompanyRow()]),
  );
});

it('moves the member after showing the effect on both companies', async () => {
  const requests = mockResponse(
    UPDATE_ROUTE,
    buildMemberOverview({ company: faro.name }),
  );
  await renderForm();
  fillFields({ 'Move to': 'F' });
  await pressButton('Faro');
  await screen.findByText('Change for 2 companies');

  await pressButton('Move member');

  await screen.findByText('Maya Okafor moved to Faro');
  expect(requests[0].body).toEqual({ companyId: faro.id, version: 1 });
});

it('moves the member to a new company', async () => {
  const requests = mockResponse(
    UPDATE_ROUTE,
    buildMemberOverview({ company: 'Okafor Labs' }),
  );
  await renderForm();
  fillFields({ 'Move to': 'Okafor Labs' });
  await screen.findByText('Change for 2 companies');

  await pressButton('Move to a new company');

  await screen.findByText('Maya Okafor moved to Okafor Labs');
  expect(requests[0].body).toEqual({ newCompany: 'Okafor Labs', version: 1 });
});

it('creates no second company on a retry after a lost response', async () => {
  mockNetworkError(UPDATE_ROUTE);
  await renderForm();
  fillFields({ 'Move to': 'Okafor Labs' });
  await screen.findByText('Change for 2 companies');
  const movedMember = { company: 'Okafor Labs', companyId: 'company-3' };
  mockDeskMember(movedMember);
  await pressButton('Move to a new company');
  await screen.findByText(/^We can't reach/);
  act(() => setServerStatus('reachable'));
  await screen.findByText(/stay with Okafor Labs/);
  await screen.findByText('Change for 2 companies');
  const requests = mockResponse(UPDATE_ROUTE, buildMemberOverview(movedMember));

  await pressButton('Move to a new company');

  await screen.findByText('Maya Okafor moved to Okafor Labs');
  expect(requests[0].body).toEqual({ companyId: 'company-3', version: 1 });
});

it("refuses the member's own company", async () => {
  await renderForm();
  fillFields({ 'Move to': 'F' });
  await pressButton('Fieldnote');

  await pressButton('Move member');

  expect(
    await screen.findByText('They are already in this company'),
  ).toBeOnTheScreen();
});

it.each([
  ['nobody stays', [], /e-mailed to maya@example.com/],
  [
    'a colleague stays',
    [buildCompanyMember({ id: 'member-3', isBillingContact: false })],
    /on a colleague's page/,
  ],
])('says who gets the invoices if %s', async (_, colleagues, expectedText) => {
  await renderForm([buildCompanyMember(), ...colleagues]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
