import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import PaymentScreen from '../../src/screens/billing/PaymentScreen';
import { buildInvoice, buildPayment } from '../factories/billing';
import FakeCardFormView from '../fakes/FakeCardFormView';
import FakePaymentActionView from '../fakes/FakePaymentActionView';
import { mockError, mockResponse } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';
import { pressButton } from '../support/userActions';

const TOKEN_MESSAGE = '{"type":"token","token":"tok_1"}';
const pendingPayment = buildPayment({ status: 'pending', settledAt: null });
const renderOptions = {
  params: { invoiceId: 'invoice-1' },
  deviceServices: {
    CardFormView: FakeCardFormView,
    PaymentActionView: FakePaymentActionView,
  },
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

function postFormMessage(data) {
  fireEvent(screen.getByLabelText('Card details'), 'message', data);
}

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
  postFormMessage(TOKEN_MESSAGE);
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

it('scrolls the card form to the top when the keyboard opens', async () => {
  mockResponse('GET /invoices/{invoiceId}', buildInvoice());
  renderScreen(PaymentScreen, renderOptions);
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
    renderScreen(PaymentScreen, renderOptions);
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

describe('with an action URL', () => {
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
    const { navigations } = renderScreen(PaymentScreen, renderOptions);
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
    mockError(
      'POST /payments/{paymentId}/cancel',
      409,
      'payment_not_cancelled',
    );

    await pressButton('Cancel payment');

    expect(await screen.findByText(/still pending/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your bank')).toBeOnTheScreen();
  });

  it('reports an action that is requested after Back', async () => {
    const { goBack } = await submitCard(pendingPayment);
    goBack();

    mockResponse('GET /payments/{paymentId}', actionPayment);

    expect(
      await screen.findByText(/needs your confirmation/),
    ).toBeOnTheScreen();
  });
});
