import { screen, waitFor } from '@testing-library/react-native';
import RecordPaymentScreen from '../../../src/screens/billing/desk/RecordPaymentScreen';
import { buildDeskInvoice, buildPayment } from '../../factories/billing';
import { mockError, mockResponse } from '../../support/mockApi';
import { renderLoadedDeskScreen, setOffline } from '../../support/renderScreen';
import {
  fillFields,
  pressButton,
  pressControl,
} from '../../support/userActions';

const route = 'POST /desk/invoices/{invoiceId}/payments';
const params = { invoiceId: 'invoice-1' };
const SUBMIT_TITLE = 'Save and send receipt';

beforeEach(() => {
  mockResponse('GET /desk/invoices/{invoiceId}', buildDeskInvoice());
});

it('records the full balance as of today by default', async () => {
  const requests = mockResponse(route, buildPayment());
  const { isScreenOpen } = await renderLoadedDeskScreen(RecordPaymentScreen, {
    params,
  });

  await pressButton(SUBMIT_TITLE);

  await waitFor(() => expect(isScreenOpen()).toBe(false));
  expect(requests[0].body).toEqual({
    method: 'transfer',
    amount: '150.80',
    receivedOn: '2027-02-10',
    reference: '',
  });
});

it('records a partial check typed with a decimal comma', async () => {
  const requests = mockResponse(route, buildPayment());
  const { isScreenOpen } = await renderLoadedDeskScreen(RecordPaymentScreen, {
    params,
  });
  await pressControl('radio', 'Check');
  fillFields({ Amount: '50,5', Reference: '1042' });

  await pressButton(SUBMIT_TITLE);

  await waitFor(() => expect(isScreenOpen()).toBe(false));
  expect(requests[0].body).toMatchObject({
    method: 'check',
    amount: '50.5',
    reference: '1042',
  });
});

it.each([
  ['0', 'Must be above 0'],
  ['200', "That's more than the amount due"],
])('keeps the amount %s and shows its error', async (amount, expectedError) => {
  mockError(route, 422, 'amount_exceeds_balance', 'amount');
  await renderLoadedDeskScreen(RecordPaymentScreen, { params });
  fillFields({ Amount: amount });

  await pressButton(SUBMIT_TITLE);

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue(amount);
});

it('cannot be submitted offline', async () => {
  await renderLoadedDeskScreen(RecordPaymentScreen, { params });

  setOffline();

  expect(
    await screen.findByRole('button', { name: SUBMIT_TITLE }),
  ).toBeDisabled();
});
