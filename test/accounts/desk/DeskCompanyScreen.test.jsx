import { screen } from '@testing-library/react-native';
import DeskCompanyScreen from '../../../src/screens/accounts/desk/DeskCompanyScreen';
import { buildCreditNote } from '../../factories/billing';
import { buildSubscription } from '../../factories/companies';
import { buildPage } from '../../factories/page';
import { mockResponse } from '../../support/mockApi';
import { mockCompany } from '../../support/mockRecords';
import { renderDeskScreen } from '../../support/renderScreen';
import { pressButton } from '../../support/userActions';

const params = { companyId: 'company-1' };
const creditNote = buildCreditNote({ number: 'CN-00001' });

function renderCompany(overrides) {
  mockCompany({ creditNotes: [creditNote], ...overrides });
  return renderDeskScreen(DeskCompanyScreen, { params });
}

beforeEach(() => {
  mockResponse('GET /desk/companies/{companyId}/audit-events', buildPage([]));
});

it.each([
  ['Office 204 · Since March 2025', {}],
  ['$25.00', { credit: '25.00' }],
  ['$940.00', { deposit: '940.00' }],
  ['Feb 8 · Added by Rosa Marín', {}],
  ['Maya Okafor gets the invoices', {}],
  ['No active billing contact', { members: [], memberCount: 0 }],
  ['2 × $30.00 · Since Feb 3', {}],
  [
    '2 × $30.00 · Until Mar 10',
    { subscriptions: [buildSubscription({ effectiveEndDate: '2027-03-10' })] },
  ],
  ['No plan or monthly item', { subscriptions: [] }],
  ['Nothing extra so far', { pendingItems: [] }],
  ['PO-77', { purchaseOrder: 'PO-77' }],
  ['Renews in June', { note: 'Renews in June' }],
])('shows %s', async (expectedText, overrides) => {
  renderCompany(overrides);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['Add charge', 'PendingItemEditor', params],
  ['Payment', 'RecordPayment', params],
  ['Nothing due', 'DeskInvoices', { ...params, status: 'open' }],
  ['Credit', 'DeskLedger', { ...params, group: 'credit' }],
  ['Deposit', 'DeskLedger', { ...params, group: 'deposit' }],
  ['Invoices', 'DeskInvoices', params],
  ['Usage', 'DeskMemberUsage', { memberId: 'member-2' }],
  ['1 person', 'CompanyMembers', params],
  ['Add a monthly item', 'NewMonthlyItem', params],
  [
    'Parking',
    'EditSubscription',
    { ...params, subscriptionId: 'subscription-1' },
  ],
  ['Postage', 'PendingItemEditor', { ...params, itemId: 'item-1' }],
  ['CN-00001', 'CreditNote', { creditNoteId: creditNote.id }],
  ['Edit billing details', 'EditCompany', params],
])('%s opens %s', async (buttonName, name, expectedParams) => {
  const { navigations } = renderCompany();

  await pressButton(buttonName);

  expect(navigations).toEqual([{ name, params: expectedParams }]);
});

it('offers a last day in its menu', async () => {
  const { navigations } = renderCompany();
  await pressButton('More actions');

  await pressButton('Set a last day');

  expect(navigations).toEqual([{ name: 'CompanyEndDate', params }]);
});

it('previews the next invoice', async () => {
  renderCompany();

  await pressButton('Preview');

  expect(screen.getByText('Day office')).toBeOnTheScreen();
});
