import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { buildInvoice, buildPayment } from '../factories/billing';
import { mockResponse } from '../support/mockApi';
import { pressButton } from '../support/userActions';
import {
  TOKEN_MESSAGE,
  pendingPayment,
  postFormMessage,
  renderPaymentScreen,
  submitCard,
} from './paymentSteps';

it('shows the loaded content', async () => {
  mockResponse('GET /invoices/{invoiceId}', buildInvoice());

  renderPaymentScreen();

  expect(await screen.findByText('$150.80')).toBeOnTheScreen();
});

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

it('shows no toast when the receipt opens', async () => {
  const { navigations } = await submitCard(buildPayment());

  await waitFor(() => expect(navigations).toHaveLength(1));
  expect(screen.queryByText('INV-00142 is paid')).not.toBeOnTheScreen();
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
    await screen.findByText('A payment is being confirmed'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay $150.80' })).toBeDisabled();
});

it("reports a colleague's pending payment after a decline", async () => {
  await submitCard(pendingPayment);
  const payments = [{ ...pendingPayment, id: 'payment-2' }];

  mockResponse(
    'GET /invoices/{invoiceId}',
    buildInvoice({ hasPendingPayment: true, payments }),
  );
  mockResponse(
    'GET /payments/{paymentId}',
    buildPayment({ status: 'failed', failureKind: 'declined' }),
  );

  expect(await screen.findByText(/is being confirmed/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeDisabled();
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

it('scrolls the card form to the top when the keyboard opens', async () => {
  mockResponse('GET /invoices/{invoiceId}', buildInvoice());
  renderPaymentScreen();
  fireEvent(await screen.findByLabelText('Card details'), 'layout', {
    nativeEvent: { layout: { y: 120 } },
  });
  const [, handleShow] = KeyboardEvents.addListener.mock.calls.findLast(
    ([eventName]) => eventName === 'keyboardDidShow',
  );

  handleShow();

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 120 });
});

describe('while the form makes a token', () => {
  let paymentRequests;

  beforeEach(async () => {
    mockResponse('GET /invoices/{invoiceId}', buildInvoice());
    mockResponse('GET /payments/{paymentId}', buildPayment());
    paymentRequests = mockResponse(
      'POST /invoices/{invoiceId}/payments',
      pendingPayment,
    );
    renderPaymentScreen();
    await pressButton('Pay $150.80');
  });

  const getPayButton = () =>
    screen.getByRole('button', { name: 'Pay $150.80' });

  it('ignores a token after 15 s', () => {
    act(() => jest.advanceTimersByTime(15_000));

    postFormMessage(TOKEN_MESSAGE);

    expect(getPayButton()).toBeEnabled();
  });

  it('accepts a token 60 s into a challenge', async () => {
    postFormMessage('{"type":"challenge"}');
    act(() => jest.advanceTimersByTime(60_000));

    postFormMessage(TOKEN_MESSAGE);

    await waitFor(() => expect(paymentRequests).toHaveLength(1));
  });

  it.each(['ready', 'null', '{"type":"token"}'])(
    'ignores the message %s',
    data => {
      postFormMessage(data);

      expect(getPayButton()).toBeDisabled();
    },
  );

  it('asks for the card again if the content process is killed', () => {
    fireEvent(screen.getByLabelText('Card details'), 'terminate');

    expect(screen.getByText(/Enter your card again/)).toBeOnTheScreen();
    expect(getPayButton()).toBeEnabled();
  });
});
