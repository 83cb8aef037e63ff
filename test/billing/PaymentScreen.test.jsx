import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import PaymentScreen from '../../src/screens/billing/PaymentScreen';
import { buildInvoice, buildPayment } from '../factories/billing';
import FakeCardFormView from '../fakes/FakeCardFormView';
import { mockResponse } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';
import { pressButton } from '../support/userActions';

const pendingPayment = buildPayment({ status: 'pending', settledAt: null });
const renderOptions = {
  params: { invoiceId: 'invoice-1' },
  deviceServices: { CardFormView: FakeCardFormView },
};

beforeEach(() => {
  mockResponse('GET /invoices/{invoiceId}/card-form', {
    html: '<form></form>',
  });
});

it('shows the loaded content', async () => {
  mockResponse('GET /invoices/{invoiceId}', buildInvoice());

  renderScreen(PaymentScreen, { ...renderOptions });

  expect(await screen.findByText('$150.80')).toBeOnTheScreen();
});

async function submitCard(resultingPayment) {
  mockResponse('GET /invoices/{invoiceId}', buildInvoice());
  const pollRequests = mockResponse(
    'GET /payments/{paymentId}',
    resultingPayment,
  );
  const paymentRequests = mockResponse(
    'POST /invoices/{invoiceId}/payments',
    pendingPayment,
  );
  const { navigations, goBack } = renderScreen(PaymentScreen, renderOptions);
  await pressButton('Pay $150.80');
  fireEvent(
    screen.getByLabelText('Card details'),
    'message',
    JSON.stringify({ type: 'token', token: 'tok_1' }),
  );
  await waitFor(() => expect(pollRequests).not.toHaveLength(0));
  return { navigations, goBack, paymentRequests };
}

it('sends the shown amount with the card token', async () => {
  const { paymentRequests } = await submitCard(pendingPayment);

  expect(paymentRequests[0].body).toEqual({
    amount: '150.80',
    cardToken: 'tok_1',
  });
});

it('opens the receipt when the charge succeeds', async () => {
  const { navigations } = await submitCard(buildPayment());

  await waitFor(() =>
    expect(navigations).toEqual([
      { name: 'Receipt', params: { paymentId: 'payment-1' } },
    ]),
  );
});

it('offers a retry with the reason when the card is declined', async () => {
  await submitCard(
    buildPayment({
      status: 'failed',
      failureKind: 'declined',
      failureReason: 'Insufficient funds',
    }),
  );

  expect(
    await screen.findByText("Insufficient funds. You weren't charged."),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
});

it('keeps Pay disabled and says so after 30 s without an answer', async () => {
  await submitCard(pendingPayment);

  act(() => jest.advanceTimersByTime(30_000));

  expect(
    await screen.findByText('Your payment is being confirmed'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay $150.80' })).toBeDisabled();
});

it('does not call an outage a decline', async () => {
  await submitCard(
    buildPayment({ status: 'failed', failureKind: 'provider_unavailable' }),
  );

  expect(
    await screen.findByText("The card provider didn't answer"),
  ).toBeOnTheScreen();
});

it('reports a decline that arrives after Back', async () => {
  const { goBack } = await submitCard(pendingPayment);
  goBack();

  mockResponse(
    'GET /payments/{paymentId}',
    buildPayment({ status: 'failed', failureKind: 'declined' }),
  );

  expect(await screen.findByText(/^The payment failed/)).toBeOnTheScreen();
});
