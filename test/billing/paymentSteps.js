import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import PaymentScreen from '../../src/screens/billing/PaymentScreen';
import { buildInvoice, buildPayment } from '../factories/billing';
import FakeCardFormView from '../fakes/FakeCardFormView';
import FakePaymentActionView from '../fakes/FakePaymentActionView';
import { mockResponse } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';
import { pressButton } from '../support/userActions';

export const TOKEN_MESSAGE = '{"type":"token","token":"tok_1"}';
export const pendingPayment = buildPayment({
  status: 'pending',
  settledAt: null,
});

export function renderPaymentScreen() {
  mockResponse('GET /invoices/{invoiceId}/card-form', {
    html: '<form></form>',
  });
  return renderScreen(PaymentScreen, {
    params: { invoiceId: 'invoice-1' },
    deviceServices: {
      CardFormView: FakeCardFormView,
      PaymentActionView: FakePaymentActionView,
    },
  });
}

export function postFormMessage(data) {
  fireEvent(screen.getByLabelText('Card details'), 'message', data);
}

export async function submitCard(resultingPayment) {
  mockResponse('GET /invoices/{invoiceId}', buildInvoice());
  const pollRequests = mockResponse(
    'GET /payments/{paymentId}',
    resultingPayment,
  );
  const paymentRequests = mockResponse(
    'POST /invoices/{invoiceId}/payments',
    pendingPayment,
  );
  const { navigations, goBack } = renderPaymentScreen();
  await pressButton('Pay $150.80');
  postFormMessage(TOKEN_MESSAGE);
  await waitFor(() => expect(pollRequests).not.toHaveLength(0));
  return { navigations, goBack, paymentRequests };
}
