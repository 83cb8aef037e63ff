import { screen } from '@testing-library/react-native';
import CardPaymentCallout from '../../../src/components/billing/payments/CardPaymentCallout';
import { buildDeskInvoice } from '../../factories/billing';
import { renderDeskScreen } from '../../support/renderScreen';
import { pressButton } from '../../support/userActions';

function renderCallout(overrides) {
  const invoice = buildDeskInvoice(overrides);
  return renderDeskScreen(() => <CardPaymentCallout invoice={invoice} />);
}

it('offers no result for a payment that is not stalled', async () => {
  renderCallout({ hasPendingPayment: true });

  await screen.findByText('A card payment is being confirmed');

  expect(screen.queryByText('Record result')).not.toBeOnTheScreen();
});

it('opens the form for a stalled payment', async () => {
  const { navigations } = renderCallout({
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
  renderCallout({ hasContradictedPayment: true });

  expect(await screen.findByText(/and reverse it/)).toBeOnTheScreen();
});
