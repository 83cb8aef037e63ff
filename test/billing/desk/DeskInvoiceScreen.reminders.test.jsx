import { screen } from '@testing-library/react-native';
import DeskInvoiceScreen from '../../../src/screens/billing/desk/DeskInvoiceScreen';
import { buildDeskInvoice } from '../../factories/billing';
import { buildPage } from '../../factories/page';
import { mockResponse } from '../../support/mockApi';
import { renderDeskScreen } from '../../support/renderScreen';
import { pressButton } from '../../support/userActions';

async function openMenu(overrides) {
  mockResponse('GET /desk/invoices/{invoiceId}', buildDeskInvoice(overrides));
  mockResponse('GET /desk/invoices/{invoiceId}/audit-events', buildPage([]));
  renderDeskScreen(DeskInvoiceScreen, { params: { invoiceId: 'invoice-1' } });
  await pressButton('More actions');
}

it.each([
  ['Remind', 'remind', 'Reminder sent'],
  ['Resend', 'resend', /^INV-\d+ resent$/],
])('confirms %s', async (title, action, message) => {
  mockResponse(`POST /desk/invoices/{invoiceId}/${action}`, {
    invoiceCount: 1,
  });
  await openMenu();

  await pressButton(title);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it.each([
  ['Reminded today', { remindedOn: '2027-02-10' }],
  ['Resent today', { resentOn: '2027-02-10' }],
  ['A card payment is on its way', { hasPendingPayment: true }],
])('disables an action with the reason "%s"', async (name, overrides) => {
  await openMenu(overrides);

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

it('offers Resend but not Remind for a paid invoice', async () => {
  await openMenu({ status: 'paid' });

  expect(screen.getByText('Resend')).toBeOnTheScreen();
  expect(screen.queryByText('Remind')).not.toBeOnTheScreen();
});
