import { screen } from '@testing-library/react-native';
import ClientsPage from '../../../src/components/accounts/companies/ClientsPage';
import { buildCompanyPage, buildCompanyRow } from '../../factories/companies';
import { mockResponse } from '../../support/mockApi';
import { renderDeskScreen } from '../../support/renderScreen';
import {
  fillFields,
  pressButton,
  pressControl,
} from '../../support/userActions';

const ROUTE = 'GET /desk/companies';

function renderList(overrides) {
  mockResponse(ROUTE, buildCompanyPage([buildCompanyRow(overrides)]));
  return renderDeskScreen(ClientsPage);
}

it.each([
  ['All 1', {}],
  ['3 people · Office 204', { memberCount: 3 }],
  ['Maya Okafor · Private Office', { officeNumber: null }],
  ['Due Feb 15', { balance: '600.88', nextDueDate: '2027-02-15' }],
  [
    '$200.00 late',
    { balance: '545.20', overdueAmount: '200.00', nextDueDate: '2027-01-16' },
  ],
  [
    '25 days late',
    { balance: '545.20', overdueAmount: '545.20', nextDueDate: '2027-01-16' },
  ],
  ['Leaves Mar 10', { endDate: '2027-03-10' }],
  ['Starts Feb 18', { startDate: '2027-02-18' }],
  ['Nobody active · Office 204', { memberCount: 0 }],
])('shows %s', async (expectedText, overrides) => {
  renderList(overrides);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['Fieldnote', { name: 'DeskCompany', params: { companyId: 'company-1' } }],
  ['Invite a member', { name: 'InviteMember' }],
])('opens the screen behind %s', async (buttonName, expectedNavigation) => {
  const { navigations } = renderList();

  await pressButton(buttonName);

  expect(navigations).toEqual([expectedNavigation]);
});

it('says when a search finds nothing', async () => {
  renderList();
  await screen.findByText('Fieldnote');
  const requests = mockResponse(ROUTE, buildCompanyPage([]));

  fillFields({ 'Company, person or office': '310' });

  expect(await screen.findByText('No company found')).toBeOnTheScreen();
  expect(requests[0].query).toEqual({ group: 'all', query: '310' });
});

it('says when a group is empty', async () => {
  renderList();
  await screen.findByText('Fieldnote');
  const requests = mockResponse(ROUTE, buildCompanyPage([]));

  await pressControl('radio', 'Overdue');

  expect(await screen.findByText('Nobody is overdue')).toBeOnTheScreen();
  expect(requests[0].query.group).toBe('overdue');
});
