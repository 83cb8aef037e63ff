import { screen } from '@testing-library/react-native';
import NewCreditNoteScreen from '../../../src/screens/billing/desk/NewCreditNoteScreen';
import { buildCreditNote, buildDeskInvoice } from '../../factories/billing';
import { mockResponse } from '../../support/mockApi';
import { renderLoadedDeskScreen } from '../../support/renderScreen';
import { fillFields, pressButton } from '../../support/userActions';

const route = 'POST /desk/invoices/{invoiceId}/credit-notes';

function renderForm(lineId) {
  return renderLoadedDeskScreen(NewCreditNoteScreen, {
    params: { invoiceId: 'invoice-1', lineId },
  });
}

beforeEach(() => {
  mockResponse('GET /desk/invoices/{invoiceId}', buildDeskInvoice());
  mockResponse('GET /desk/invoices/{invoiceId}/credit-limits', {
    maxSubtotal: '130.00',
    lines: [
      {
        id: 'line-1',
        description: 'Extra room hours',
        detail: null,
        maxSubtotal: '50.00',
      },
    ],
  });
  mockResponse(`${route}/preview`, {
    currency: 'USD',
    subtotal: '40.00',
    tax: '6.40',
    total: '46.40',
    remainingBalance: '104.40',
    creditAmount: '0.00',
  });
});

it('previews the tax and what stays due', async () => {
  await renderForm();

  fillFields({ 'Amount before tax': '40' });

  expect(await screen.findByText('$6.40')).toBeOnTheScreen();
  expect(screen.getByText('$104.40')).toBeOnTheScreen();
});

it.each([
  [undefined, null],
  ['line-1', 'line-1'],
])('issues a credit note for the line %s', async (lineId, expectedLineId) => {
  const requests = mockResponse(route, buildCreditNote({ total: '46.40' }));
  await renderForm(lineId);
  fillFields({ 'Amount before tax': '40,00', Reason: 'Broken screen' });
  await screen.findByText('$46.40');

  await pressButton('Issue credit note');

  expect(
    await screen.findByText('$46.40 credited with CN-00007'),
  ).toBeOnTheScreen();
  expect(requests[0].body).toEqual({
    lineId: expectedLineId,
    subtotal: '40.00',
    reason: 'Broken screen',
    refuseDuplicate: true,
  });
});

it('fills in what is left of the line', async () => {
  await renderForm('line-1');

  await pressButton('Use all $50.00');

  expect(screen.getByLabelText('Amount before tax')).toHaveDisplayValue(
    '$50.00',
  );
});

it('refuses more than is left of the line', async () => {
  await renderForm('line-1');
  fillFields({ 'Amount before tax': '50.01', Reason: 'Broken screen' });

  await pressButton('Issue credit note');

  expect(
    await screen.findByText("That's more than is left to credit"),
  ).toBeOnTheScreen();
});

it('says when the line is fully credited', async () => {
  await renderForm('line-2');

  expect(
    screen.getByText('Nothing is left to credit on that charge'),
  ).toBeOnTheScreen();
});
