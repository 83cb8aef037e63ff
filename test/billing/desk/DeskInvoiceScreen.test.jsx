import { screen } from '@testing-library/react-native';
import DeskInvoiceScreen from '../../../src/screens/billing/desk/DeskInvoiceScreen';
import { buildDeskInvoice, buildPayment } from '../../factories/billing';
import { buildInvoiceLine, buildOverageLine } from '../../factories/invoicing';
import { buildPage } from '../../factories/page';
import { mockError, mockResponse } from '../../support/mockApi';
import { renderDeskScreen, setOffline } from '../../support/renderScreen';
import { pressButton } from '../../support/userActions';

const route = 'GET /desk/invoices/{invoiceId}';
const reverseRoute =
  'POST /desk/invoices/{invoiceId}/payments/{paymentId}/reverse';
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

async function openReverseDialog(method) {
  await renderInvoice({
    payments: [buildPayment({ method })],
    reversiblePaymentIds: ['payment-1'],
  });
  await pressButton(/^Reverse:/);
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

it('reverses a payment after confirmation', async () => {
  const requests = mockResponse(reverseRoute, buildPayment());
  await openReverseDialog('cash');

  await pressButton('Reverse payment');

  expect(await screen.findByText('Payment reversed')).toBeOnTheScreen();
  expect(requests[0].params).toEqual({
    invoiceId: 'invoice-1',
    paymentId: 'payment-1',
  });
});

it('explains a refused reversal', async () => {
  mockError(reverseRoute, 409, 'payment_not_reversible');
  await openReverseDialog('cash');

  await pressButton('Reverse payment');

  expect(
    await screen.findByText('This has already been reversed.'),
  ).toBeOnTheScreen();
});

it('warns that reversing a card payment refunds nothing', async () => {
  await openReverseDialog('card');

  expect(await screen.findByText(/This sends no money/)).toBeOnTheScreen();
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
