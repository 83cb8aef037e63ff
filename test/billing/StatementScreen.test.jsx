import { screen } from '@testing-library/react-native';
import StatementScreen from '../../src/screens/billing/StatementScreen';
import { buildInvoice, buildStatement } from '../factories/billing';
import { buildUsage } from '../factories/usage';
import { mockResponse } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';

beforeEach(() => {
  mockResponse('GET /usage', buildUsage());
});

it('shows the loaded content', async () => {
  mockResponse('GET /invoices', buildStatement([buildInvoice()]));

  renderScreen(StatementScreen);

  expect(await screen.findByText('INV-00142 · Due Feb 15')).toBeOnTheScreen();
});

it('shows the empty state without invoices', async () => {
  mockResponse('GET /invoices', buildStatement([]));

  renderScreen(StatementScreen);

  expect(await screen.findByText('No invoices yet.')).toBeOnTheScreen();
});

it('shows the paid amount of a partly paid invoice', async () => {
  const invoice = buildInvoice({ paidAmount: '50.00' });
  mockResponse('GET /invoices', buildStatement([invoice]));

  renderScreen(StatementScreen);

  expect(await screen.findByText('$50.00 paid')).toBeOnTheScreen();
});
