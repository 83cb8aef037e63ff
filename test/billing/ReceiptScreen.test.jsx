import { screen } from '@testing-library/react-native';
import ReceiptScreen from '../../src/screens/billing/ReceiptScreen';
import { buildMovement, buildPayment } from '../factories/billing';
import { mockResponse } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';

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
