import { screen } from '@testing-library/react-native';
import DeskInvoiceScreen from '../../../src/screens/billing/desk/DeskInvoiceScreen';
import { buildDeskInvoice } from '../../factories/billing';
import { buildPage } from '../../factories/page';
import { mockResponse } from '../../support/mockApi';
import { renderDeskScreen } from '../../support/renderScreen';
import { pressButton } from '../../support/userActions';

function renderInvoice(overrides) {
  mockResponse('GET /desk/invoices/{invoiceId}', buildDeskInvoice(overrides));
  mockResponse('GET /desk/invoices/{invoiceId}/audit-events', buildPage([]));
  return renderDeskScreen(DeskInvoiceScreen, {
    params: { invoiceId: 'invoice-1' },
  });
}

it('offers no result for a payment that is not stalled', async () => {
  renderInvoice({ hasPendingPayment: true });

  await screen.findByText('A card payment is being confirmed');

  expect(screen.queryByText('Record result')).not.toBeOnTheScreen();
});

it('opens the form for a stalled payment', async () => {
  const { navigations } = renderInvoice({
    hasPendingPayment: true,
    stalledPaymentId: 'payment-1',
  });

  await pressButton('Record result');

  expect(navigations).toEqual([
    {
      name: 'ResolvePayment',
      params: { invoiceId: 'invoice-1', paymentId: 'payment-1' },
    },
  ]);
});

it('asks for the reversal of a contradicted payment', async () => {
  renderInvoice({ hasContradictedPayment: true });

  expect(await screen.findByText(/and reverse it/)).toBeOnTheScreen();
});
