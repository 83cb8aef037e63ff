import { screen } from '@testing-library/react-native';
import DeskSearchScreen from '../../../src/screens/dashboards/desk/DeskSearchScreen';
import { buildDeskMember, buildMemberPage } from '../../factories/accounts';
import { buildDeskInvoice } from '../../factories/billing';
import { buildCompanyRow } from '../../factories/companies';
import { buildPage } from '../../factories/page';
import { mockResponse } from '../../support/mockApi';
import { renderDeskScreen } from '../../support/renderScreen';
import { fillFields, pressButton } from '../../support/userActions';

const member = buildDeskMember();
const company = buildCompanyRow();
const invoice = buildDeskInvoice();

function mockResults(results) {
  mockResponse('GET /desk/search', {
    members: buildMemberPage([]),
    companies: buildPage([]),
    invoices: null,
    ...results,
  });
}

function renderResults(results) {
  mockResults(results);
  const view = renderDeskScreen(DeskSearchScreen);
  fillFields({ 'Person, company or invoice': 'field' });
  return view;
}

it.each([
  [
    member.name,
    { members: buildMemberPage([member]) },
    { name: 'DeskMember', params: { memberId: member.id } },
  ],
  [
    company.name,
    { companies: buildPage([company]) },
    { name: 'DeskCompany', params: { companyId: company.id } },
  ],
  [
    /INV-/,
    { invoices: buildPage([invoice]) },
    { name: 'DeskInvoice', params: { invoiceId: invoice.id } },
  ],
])('opens the result %s', async (buttonName, results, expectedNavigation) => {
  const { navigations } = renderResults(results);

  await pressButton(buttonName);

  expect(navigations).toEqual([expectedNavigation]);
});

it('shows the rest of a section on request', async () => {
  const names = ['Ana', 'Luis', 'Mei', 'Tom'];
  renderResults({
    members: buildMemberPage(
      names.map(name => buildDeskMember({ id: name, name })),
    ),
  });

  await pressButton('More people');

  expect(screen.getByText('Tom')).toBeOnTheScreen();
});

it('says that nothing matches to staff without billing', async () => {
  mockResults();
  renderDeskScreen(DeskSearchScreen, { permissions: [] });

  fillFields({ 'Person or company': 'INV-1' });

  expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
});
