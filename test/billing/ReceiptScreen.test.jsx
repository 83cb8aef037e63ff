import { screen } from '@testing-library/react-native';
import ReceiptScreen from '../../src/screens/billing/ReceiptScreen';
import { buildInvoice, buildPayment } from '../factories/billing';
import { createFakeFileSharing } from '../fakes/fakeFileSharing';
import { mockResponse } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';
import { pressButton } from '../support/userActions';

const route = 'GET /payments/{paymentId}';
const params = { paymentId: 'payment-1' };

beforeEach(() => {
  mockResponse('GET /invoices/{invoiceId}', buildInvoice({ status: 'paid' }));
});

it('shows the loaded content', async () => {
  mockResponse(route, buildPayment());

  renderScreen(ReceiptScreen, { params });

  expect(await screen.findByText('ch_8F21C4')).toBeOnTheScreen();
});

it.each([
  ['Payment received', {}],
  ['Payment reversed', { reversedAt: '2027-02-11T09:00:00-05:00' }],
  ['Payment pending', { status: 'pending', settledAt: null }],
  ['Payment failed', { status: 'failed' }],
  ['Transfer', { method: 'transfer' }],
])('shows "%s" for a payment with %j', async (expectedText, overrides) => {
  mockResponse(route, buildPayment(overrides));

  renderScreen(ReceiptScreen, { params });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it("shares the invoice's PDF", async () => {
  const fileSharing = createFakeFileSharing();
  mockResponse(route, buildPayment());
  renderScreen(ReceiptScreen, { params, deviceServices: { fileSharing } });

  await pressButton('Download PDF');

  expect(fileSharing.shareRemoteFile).toHaveBeenCalledWith(
    expect.objectContaining({ fileName: 'INV-00142.pdf' }),
  );
});
