import { screen } from '@testing-library/react-native';
import LedgerScreen from '../../src/screens/billing/LedgerScreen';
import { buildCreditEntry, buildMovement } from '../factories/billing';
import { buildPage } from '../factories/page';
import { mockResponse } from '../support/mockApi';
import { mockCompany } from '../support/mockRecords';
import { renderDeskScreen, renderScreen } from '../support/renderScreen';
import { pressButton } from '../support/userActions';

function mockLedger(path, items, total = '940.00') {
  return mockResponse(`GET ${path}`, {
    ...buildPage(items),
    itemCount: items.length,
    total,
  });
}

it.each([
  ['Feb 10 · Transfer · TR-88214', {}],
  ['-$150.80', { kind: 'refund' }],
  ['Reversed', { reversedAt: '2027-02-10T10:00:00-05:00' }],
])('shows "%s" for a movement with %j', async (expectedText, overrides) => {
  mockLedger('/money-movements', [buildMovement(overrides)]);

  renderScreen(LedgerScreen, { params: { group: 'payments' } });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it.each([
  [
    'Credit note CN-00007',
    'CreditNote',
    { creditNoteId: 'note-1' },
    { creditNoteNumber: 'CN-00007' },
  ],
  [
    'Used for INV-00142',
    'InvoiceDetail',
    { invoiceId: 'invoice-1' },
    { invoiceNumber: 'INV-00142', amount: '-46.40' },
  ],
  [
    'Refund reversed',
    'Receipt',
    { movementId: 'movement-1' },
    { movementKind: 'refund' },
  ],
])('navigates from "%s" to %s', async (title, name, params, overrides) => {
  mockLedger('/credit-entries', [
    buildCreditEntry({ ...params, ...overrides }),
  ]);
  const { navigations } = renderScreen(LedgerScreen, {
    params: { group: 'credit' },
  });

  await pressButton(title);

  expect(navigations).toEqual([{ name, params }]);
});

it('counts the rows', async () => {
  mockLedger('/money-movements', [buildMovement()]);

  renderScreen(LedgerScreen, { params: { group: 'payments' } });

  expect(await screen.findByText('1 entry')).toBeOnTheScreen();
});

it('offers a member no action', async () => {
  mockLedger('/money-movements', [], '0.00');

  renderScreen(LedgerScreen, { params: { group: 'deposit' } });

  expect(await screen.findByText('No deposit held')).toBeOnTheScreen();
  expect(screen.queryByText('Hold a deposit')).not.toBeOnTheScreen();
});

it.each([
  ['Hold a deposit', 'deposit', '0.00', 'deposit'],
  ['Release', 'deposit', '940.00', 'deposit_release'],
  ['Refund credit', 'credit', '46.40', 'refund'],
])('offers staff "%s" for a %s of %s', async (title, group, total, kind) => {
  const companyId = 'company-1';
  mockCompany();
  mockLedger('/desk/companies/{companyId}/money-movements', [], total);
  mockLedger('/desk/companies/{companyId}/credit-entries', [], total);
  const { navigations } = renderDeskScreen(LedgerScreen, {
    params: { companyId, group },
  });

  await pressButton(title);

  expect(navigations).toEqual([
    { name: 'RecordMovement', params: { companyId, kind } },
  ]);
});
