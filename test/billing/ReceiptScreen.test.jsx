import { screen } from '@testing-library/react-native';
import ReceiptScreen from '../../src/screens/billing/ReceiptScreen';
import { buildMovement, buildPayment } from '../factories/billing';
import { createFakeFileSharing } from '../fakes/fakeFileSharing';
import { API_URL, mockError, mockResponse } from '../support/mockApi';
import {
  renderDeskScreen,
  renderLoadedScreen,
  renderScreen,
} from '../support/renderScreen';
import { pressButton } from '../support/userActions';

const route = 'GET /money-movements/{movementId}';
const params = { movementId: 'movement-1' };

it("shows the receipt of a payment's movement", async () => {
  mockResponse('GET /payments/{paymentId}', buildPayment());
  mockResponse(route, buildMovement());

  renderScreen(ReceiptScreen, { params: { paymentId: 'payment-1' } });

  expect(await screen.findByText('TR-88214')).toBeOnTheScreen();
});

it.each([
  ['Payment received', {}],
  ['Payment reversed', { reversedAt: '2027-02-11T09:00:00-05:00' }],
  ['Deposit released', { kind: 'deposit_release', method: null }],
  ['INV-00142', {}],
])('shows "%s" for a movement with %j', async (expectedText, overrides) => {
  mockResponse(route, buildMovement(overrides));

  renderScreen(ReceiptScreen, { params });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('has no receipt for a failed payment', async () => {
  mockResponse(
    'GET /payments/{paymentId}',
    buildPayment({ status: 'failed', movementId: null }),
  );

  renderScreen(ReceiptScreen, { params: { paymentId: 'payment-1' } });

  expect(await screen.findByText('Payment failed')).toBeOnTheScreen();
});

it("shares the receipt's PDF", async () => {
  const fileSharing = createFakeFileSharing();
  mockResponse(route, buildMovement());
  renderScreen(ReceiptScreen, { params, deviceServices: { fileSharing } });

  await pressButton('Download PDF');

  expect(fileSharing.shareRemoteFile).toHaveBeenCalledWith(
    expect.objectContaining({
      uri: `${API_URL}/money-movements/movement-1/pdf`,
      fileName: 'RC-1A2B3C4D.pdf',
    }),
  );
});

it('has no menu for a member', async () => {
  mockResponse(route, buildMovement());

  await renderLoadedScreen(ReceiptScreen, { params });

  expect(screen.queryByLabelText('More actions')).not.toBeOnTheScreen();
});

describe('a reversal', () => {
  const reverseRoute = 'POST /desk/money-movements/{movementId}/reverse';

  async function openDialog(overrides) {
    mockResponse(route, buildMovement(overrides));
    renderDeskScreen(ReceiptScreen, { params });
    await pressButton('More actions');
    await pressButton('Reverse this payment');
  }

  beforeEach(() => {
    mockResponse(`${reverseRoute}/preview`, {
      currency: 'USD',
      reopenedInvoices: [
        { id: 'invoice-2', number: 'INV-00150', balance: '58.00' },
      ],
      creditBefore: '48.80',
      creditAfter: '0.00',
      depositBefore: '940.00',
      depositAfter: '940.00',
    });
  });

  it('names the invoices that reopen and the figures that change', async () => {
    await openDialog();

    expect(
      await screen.findByText(
        /^INV-00150 will have \$58.00 due. Credit goes from \$48.80 to \$0.00. Fieldnote is told/,
      ),
    ).toBeOnTheScreen();
  });

  it('warns that it refunds no card', async () => {
    await openDialog({ method: 'card' });

    expect(await screen.findByText(/This sends no money/)).toBeOnTheScreen();
  });

  it('is sent after confirmation', async () => {
    const requests = mockResponse(reverseRoute, buildMovement());
    await openDialog();

    await pressButton('Reverse payment');

    expect(await screen.findByText('Payment reversed')).toBeOnTheScreen();
    expect(requests).toMatchObject([{ params }]);
  });

  it('is not offered if the server would refuse it', async () => {
    mockError(`${reverseRoute}/preview`, 409, 'credit_already_refunded');

    await openDialog();

    expect(
      await screen.findByText(/Reverse that refund first/),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Reverse payment')).not.toBeOnTheScreen();
  });
});
