import { screen, waitFor } from '@testing-library/react-native';
import NewInvoiceScreen from '../../../src/screens/desk/NewInvoiceScreen';
import { buildInvoiceTotals } from '../../factories/invoicing';
import { mockError, mockResponse } from '../../support/mockApi';
import { renderScreen } from '../../support/renderScreen';
import {
  chooseMember,
  fillFields,
  pressButton,
} from '../../support/userActions';

let previewRequests;

beforeEach(() => {
  previewRequests = mockResponse(
    'POST /desk/invoices/preview',
    buildInvoiceTotals(),
  );
  renderScreen(NewInvoiceScreen);
});

it('previews a line typed with decimal commas', async () => {
  fillFields({ Quantity: '1,5', 'Unit price': '14,99' });

  await waitFor(() =>
    expect(previewRequests.at(-1).body.lines).toMatchObject([
      { quantity: '1.5', unitPrice: '14.99' },
    ]),
  );
});

it('shows a field error for a price with three decimals', async () => {
  fillFields({ 'Unit price': '1,499' });

  await pressButton('Issue invoice');

  expect(await screen.findByText('Use at most 2 decimals')).toBeOnTheScreen();
});

it('explains a negative total', async () => {
  mockError('POST /desk/invoices', 422, 'negative_total');
  await chooseMember();
  fillFields({ Description: 'Discount', 'Unit price': '-5' });

  await pressButton('Issue invoice');

  expect(
    await screen.findByText(/The total can't be negative/),
  ).toBeOnTheScreen();
});
