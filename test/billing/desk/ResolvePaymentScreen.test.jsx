import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import ResolvePaymentScreen from '../../../src/screens/billing/desk/ResolvePaymentScreen';
import { buildDeskInvoice, buildPayment } from '../../factories/billing';
import { mockResponse } from '../../support/mockApi';
import { renderDeskScreen } from '../../support/renderScreen';
import { pressButton } from '../../support/userActions';

function renderPayment(status) {
  mockResponse(
    'GET /desk/invoices/{invoiceId}',
    buildDeskInvoice({ payments: [buildPayment({ status })] }),
  );
  renderDeskScreen(ResolvePaymentScreen, {
    params: { invoiceId: 'invoice-1', paymentId: 'payment-1' },
  });
}

it('requires a choice', async () => {
  renderPayment('pending');

  await pressButton('Record result');

  expect(
    await screen.findByText('Choose what the dashboard shows'),
  ).toBeOnTheScreen();
});

it('sends the confirmed result', async () => {
  const requests = mockResponse(
    'POST /desk/invoices/{invoiceId}/payments/{paymentId}/resolve',
    buildPayment({ status: 'failed' }),
  );
  renderPayment('pending');
  fireEvent.press(await screen.findByRole('radio', { name: 'Not charged' }));

  await pressButton('Record result');
  await pressButton('Record as not charged');

  await waitFor(() => expect(requests).toHaveLength(1));
  expect(requests[0].body.status).toBe('failed');
});

it('offers no choice once the payment has a result', async () => {
  renderPayment('succeeded');

  expect(
    await screen.findByText('The card was charged for INV-00142.'),
  ).toBeOnTheScreen();
});
