import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildInvoice, buildPayment } from '../factories/billing';
import { mockError, mockResponse } from '../support/mockApi';
import { pressButton } from '../support/userActions';
import {
  pendingPayment,
  renderPaymentScreen,
  submitCard,
} from './paymentSteps';

const actionPayment = {
  ...pendingPayment,
  actionUrl: 'https://provider.test/3ds',
};
const receiptNavigation = {
  name: 'Receipt',
  params: { paymentId: 'payment-1' },
};

async function resumeAction() {
  mockResponse(
    'GET /invoices/{invoiceId}',
    buildInvoice({ hasPendingPayment: true, actionPaymentId: 'payment-1' }),
  );
  mockResponse('GET /payments/{paymentId}', actionPayment);
  const { navigations } = renderPaymentScreen();
  return { navigations, bankPage: await screen.findByLabelText('Your bank') };
}

async function cancelPayment(resultingPayment) {
  const requests = mockResponse(
    'POST /payments/{paymentId}/cancel',
    resultingPayment,
  );
  await pressButton('Cancel payment');
  await waitFor(() => expect(requests).toHaveLength(1));
  mockResponse('GET /payments/{paymentId}', resultingPayment);
  mockResponse('GET /invoices/{invoiceId}', buildInvoice());
  await act(() => jest.advanceTimersByTimeAsync(3000));
}

it('opens the receipt after an approval that takes 60 s', async () => {
  const { navigations, paymentRequests } = await submitCard(actionPayment);
  const bankPage = await screen.findByLabelText('Your bank');
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  mockResponse('POST /payments/{paymentId}/refresh', buildPayment());

  fireEvent(bankPage, 'return');

  await waitFor(() => expect(navigations).toEqual([receiptNavigation]));
  expect(paymentRequests).toHaveLength(1);
});

it('resumes the action after a restart', async () => {
  const { bankPage } = await resumeAction();

  expect(bankPage).toHaveProp('actionUrl', actionPayment.actionUrl);
});

it('does not take the return for a result', async () => {
  const { navigations, bankPage } = await resumeAction();
  const requests = mockResponse(
    'POST /payments/{paymentId}/refresh',
    actionPayment,
  );

  fireEvent(bankPage, 'return');

  await waitFor(() => expect(requests).not.toHaveLength(0));
  expect(screen.getByText('Waiting for your bank')).toBeOnTheScreen();
  expect(navigations).toEqual([]);
});

it("reopens the bank's page after it fails", async () => {
  const { bankPage } = await resumeAction();
  mockResponse('POST /payments/{paymentId}/refresh', actionPayment);
  fireEvent(bankPage, 'failure');

  await pressButton("Open the bank's page");

  expect(screen.getByLabelText('Your bank')).toBeOnTheScreen();
});

it('offers a retry after a cancel', async () => {
  await resumeAction();

  await cancelPayment(
    buildPayment({ status: 'failed', failureKind: 'cancelled' }),
  );

  expect(await screen.findByText('Payment cancelled')).toBeOnTheScreen();
  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled(),
  );
});

it('opens the receipt if the approval precedes the cancel', async () => {
  const { navigations } = await resumeAction();

  await cancelPayment(buildPayment());

  await waitFor(() => expect(navigations).toEqual([receiptNavigation]));
});

it("keeps the bank's page if the cancel fails", async () => {
  await resumeAction();
  mockError('POST /payments/{paymentId}/cancel', 503, 'payment_not_cancelled');

  await pressButton('Cancel payment');

  expect(await screen.findByText(/still pending/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your bank')).toBeOnTheScreen();
});

it('reports an action that is requested after Back', async () => {
  const { goBack } = await submitCard(pendingPayment);
  goBack();

  mockResponse('GET /payments/{paymentId}', actionPayment);

  expect(await screen.findByText(/needs your confirmation/)).toBeOnTheScreen();
});
