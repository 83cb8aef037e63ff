import { screen } from '@testing-library/react-native';
import DeskInvoiceScreen from '../../../src/screens/billing/desk/DeskInvoiceScreen';
import {
  buildCreditNote,
  buildDeskInvoice,
  buildPayment,
} from '../../factories/billing';
import { buildInvoiceLine, buildOverageLine } from '../../factories/invoicing';
import { buildPage } from '../../factories/page';
import { mockResponse } from '../../support/mockApi';
import { renderDeskScreen, setOffline } from '../../support/renderScreen';
import { pressButton } from '../../support/userActions';

const route = 'GET /desk/invoices/{invoiceId}';
const params = { invoiceId: 'invoice-1' };

async function renderInvoice(overrides) {
  mockResponse(route, buildDeskInvoice(overrides));
  const result = renderDeskScreen(DeskInvoiceScreen, { params });
  await screen.findByText('Charges');
  return result;
}

async function openMenu(overrides) {
  const result = await renderInvoice(overrides);
  await pressButton('More actions');
  return result;
}

beforeEach(() => {
  mockResponse('GET /desk/invoices/{invoiceId}/audit-events', buildPage([]));
});

it('shows the loaded content', async () => {
  mockResponse(route, buildDeskInvoice());

  renderDeskScreen(DeskInvoiceScreen, { params });

  expect(await screen.findByText('Addressed to Maya Okafor')).toBeOnTheScreen();
});

describe.each([
  ['Record payment', 'RecordPayment', renderInvoice],
  ['Void invoice', 'VoidInvoice', openMenu],
])('%s', (name, routeName, showAction) => {
  it('opens its form', async () => {
    const { navigations } = await showAction();

    await pressButton(name);

    expect(navigations).toMatchObject([
      { name: routeName, params: { invoiceId: 'invoice-1' } },
    ]);
  });

  it('is hidden on a void invoice', async () => {
    await showAction({ status: 'void', isVoidable: false });

    expect(screen.queryByRole('button', { name })).not.toBeOnTheScreen();
  });

  it('is disabled while a card payment is pending', async () => {
    await showAction({ hasPendingPayment: true });

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  it('is disabled offline', async () => {
    await showAction();

    setOffline();

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });
});

it.each([
  ['View receipt', 'Receipt', { movementId: 'movement-1' }],
  ['CN-00007', 'CreditNote', { creditNoteId: 'credit-note-1' }],
])('navigates from %s to %s', async (buttonName, name, expectedParams) => {
  const { navigations } = await renderInvoice({
    payments: [buildPayment()],
    creditNotes: [buildCreditNote()],
  });

  await pressButton(buttonName);

  expect(navigations).toEqual([{ name, params: expectedParams }]);
});

it('offers a credit note on a paid invoice', async () => {
  const { navigations } = await openMenu({ status: 'paid', isVoidable: false });

  await pressButton('Credit note');

  expect(navigations).toEqual([{ name: 'NewCreditNote', params }]);
});

it.each([
  ['Fieldnote', 'DeskCompany', { companyId: 'company-1' }],
  [/See usage/, 'DeskUsageEntries', { companyId: 'company-1' }],
])(
  'navigates from %s on a void invoice to %s',
  async (buttonName, name, expectedParams) => {
    const { navigations } = await renderInvoice({
      status: 'void',
      lines: [buildOverageLine()],
    });

    await pressButton(buttonName);

    expect(navigations).toMatchObject([{ name, params: expectedParams }]);
  },
);

it('offers to reissue a void invoice', async () => {
  const { navigations } = await openMenu({ status: 'void' });

  await pressButton('Correct and reissue');

  expect(navigations).toEqual([{ name: 'ReissueInvoice', params }]);
});

it('offers no reissue of an opening balance', async () => {
  await openMenu({
    status: 'void',
    lines: [buildInvoiceLine({ kind: 'opening_balance' })],
  });

  expect(screen.queryByText('Correct and reissue')).not.toBeOnTheScreen();
});
