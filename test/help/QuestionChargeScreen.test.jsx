import { screen } from '@testing-library/react-native';
import InvoiceDetailScreen from '../../src/screens/billing/InvoiceDetailScreen';
import QuestionChargeScreen from '../../src/screens/help/QuestionChargeScreen';
import { buildInvoice } from '../factories/billing';
import { buildChargeTicket } from '../factories/help';
import { buildInvoiceLine } from '../factories/invoicing';
import { mockResponse } from '../support/mockApi';
import { renderLoadedScreen } from '../support/renderScreen';
import { fillFields, pressButton } from '../support/userActions';

const PARAMS = { invoiceId: 'invoice-1', lineId: 'line-1' };

function renderWithInvoice(Component, overrides) {
  mockResponse(
    'GET /invoices/{invoiceId}',
    buildInvoice({ lines: [buildInvoiceLine({ id: 'line-1' })], ...overrides }),
  );
  return renderLoadedScreen(Component, { params: PARAMS });
}

it('opens from an invoice line', async () => {
  const { navigations } = await renderWithInvoice(InvoiceDetailScreen);

  await pressButton(/^Day office/);
  await pressButton('Question this charge');

  expect(navigations).toEqual([{ name: 'QuestionCharge', params: PARAMS }]);
});

it('is offered in words', async () => {
  await renderWithInvoice(InvoiceDetailScreen);

  expect(screen.getByText('Tap one to check or question it')).toBeOnTheScreen();
});

it('is not offered on a void invoice', async () => {
  await renderWithInvoice(InvoiceDetailScreen, {
    status: 'void',
    voidedAt: '2027-02-02T09:00:00-05:00',
    voidReason: 'Issued twice',
  });

  expect(
    screen.queryByRole('button', { name: /^Day office/ }),
  ).not.toBeOnTheScreen();
});

it('sends the question with its line', async () => {
  const requests = mockResponse('POST /tickets', buildChargeTicket());
  await renderWithInvoice(QuestionChargeScreen);
  fillFields({ 'Your question': 'We used one day.' });

  await pressButton('Send to reception');

  expect(requests[0].body).toEqual({
    text: 'We used one day.',
    lineId: 'line-1',
  });
});
