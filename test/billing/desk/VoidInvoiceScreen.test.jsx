import { screen, waitFor } from '@testing-library/react-native';
import VoidInvoiceScreen from '../../../src/screens/billing/desk/VoidInvoiceScreen';
import { buildDeskInvoice } from '../../factories/billing';
import { mockError, mockResponse } from '../../support/mockApi';
import { renderScreen, setOffline } from '../../support/renderScreen';
import { fillFields, pressButton } from '../../support/userActions';

const route = 'POST /desk/invoices/{invoiceId}/void';
const params = { invoice: buildDeskInvoice() };
const SUBMIT_TITLE = 'Void INV-00142';

it('voids the invoice with its reason', async () => {
  const requests = mockResponse(route, buildDeskInvoice({ status: 'void' }));
  const { isScreenOpen } = renderScreen(VoidInvoiceScreen, { params });
  fillFields({ Reason: 'Wrong period' });

  await pressButton(SUBMIT_TITLE);

  await waitFor(() => expect(isScreenOpen()).toBe(false));
  expect(requests[0].body).toEqual({ reason: 'Wrong period' });
});

it('requires a reason', async () => {
  renderScreen(VoidInvoiceScreen, { params });

  await pressButton(SUBMIT_TITLE);

  expect(await screen.findByText('Enter a reason')).toBeOnTheScreen();
});

it('explains a refusal', async () => {
  mockError(route, 409, 'invoice_not_voidable');
  renderScreen(VoidInvoiceScreen, { params });
  fillFields({ Reason: 'Wrong period' });

  await pressButton(SUBMIT_TITLE);

  expect(
    await screen.findByText('This invoice has a payment or is already void.'),
  ).toBeOnTheScreen();
});

it('cannot be submitted offline', async () => {
  setOffline();

  renderScreen(VoidInvoiceScreen, { params });

  expect(
    await screen.findByRole('button', { name: SUBMIT_TITLE }),
  ).toBeDisabled();
});
