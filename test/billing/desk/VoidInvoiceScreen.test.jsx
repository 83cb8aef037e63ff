import { screen, waitFor } from '@testing-library/react-native';
import VoidInvoiceScreen from '../../../src/screens/billing/desk/VoidInvoiceScreen';
import { buildDeskInvoice } from '../../factories/billing';
import { mockError, mockResponse } from '../../support/mockApi';
import { renderLoadedDeskScreen, setOffline } from '../../support/renderScreen';
import { fillFields, pressButton } from '../../support/userActions';

const route = 'POST /desk/invoices/{invoiceId}/void';
const params = { invoiceId: 'invoice-1' };
const SUBMIT_TITLE = 'Void INV-00142';

beforeEach(() => {
  mockResponse('GET /desk/invoices/{invoiceId}', buildDeskInvoice());
});

it('voids the invoice with its reason', async () => {
  const requests = mockResponse(route, buildDeskInvoice({ status: 'void' }));
  const { isScreenOpen } = await renderLoadedDeskScreen(VoidInvoiceScreen, {
    params,
  });
  fillFields({ Reason: 'Wrong period' });

  await pressButton(SUBMIT_TITLE);

  await waitFor(() => expect(isScreenOpen()).toBe(false));
  expect(requests[0].body).toEqual({ reason: 'Wrong period' });
});

it('requires a reason', async () => {
  await renderLoadedDeskScreen(VoidInvoiceScreen, { params });

  await pressButton(SUBMIT_TITLE);

  expect(await screen.findByText('Enter a reason')).toBeOnTheScreen();
});

it('explains a refusal', async () => {
  mockError(route, 409, 'invoice_not_voidable');
  await renderLoadedDeskScreen(VoidInvoiceScreen, { params });
  fillFields({ Reason: 'Wrong period' });

  await pressButton(SUBMIT_TITLE);

  expect(
    await screen.findByText(
      'This invoice has a payment or a credit note, or is already void.',
    ),
  ).toBeOnTheScreen();
});

it('cannot be submitted offline', async () => {
  await renderLoadedDeskScreen(VoidInvoiceScreen, { params });

  setOffline();

  expect(
    await screen.findByRole('button', { name: SUBMIT_TITLE }),
  ).toBeDisabled();
});

it('says that the credit on the invoice is returned', async () => {
  mockResponse(
    'GET /desk/invoices/{invoiceId}',
    buildDeskInvoice({ paidAmount: '34.80' }),
  );

  await renderLoadedDeskScreen(VoidInvoiceScreen, { params });

  expect(screen.getByText(/\$34\.80 goes back/)).toBeOnTheScreen();
});
