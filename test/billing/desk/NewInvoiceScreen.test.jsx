import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import NewInvoiceScreen from '../../../src/screens/billing/desk/NewInvoiceScreen';
import { buildInvoice } from '../../factories/billing';
import {
  buildInvoiceLine,
  buildInvoicePreview,
  buildOverageLine,
} from '../../factories/invoicing';
import { mockError, mockResponse } from '../../support/mockApi';
import { renderScreen, setOffline } from '../../support/renderScreen';
import {
  chooseMember,
  fillFields,
  pressButton,
} from '../../support/userActions';

let previewRequests;

async function submitInvoice() {
  await screen.findByRole('button', { name: 'Issue invoice', disabled: false });
  await pressButton('Issue invoice');
}

beforeEach(() => {
  previewRequests = mockResponse(
    'POST /desk/invoices/preview',
    buildInvoicePreview(),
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
  fillFields({ 'Unit price': '0,499' });

  await submitInvoice();

  expect(await screen.findByText('Use at most 2 decimals')).toBeOnTheScreen();
});

it('explains a negative total', async () => {
  mockError('POST /desk/invoices', 422, 'negative_total');
  await chooseMember();
  fillFields({ Description: 'Discount', 'Unit price': '-5' });

  await submitInvoice();
  await pressButton('Issue and send');

  expect(
    await screen.findByText(/The total can't be negative/),
  ).toBeOnTheScreen();
});

it("shows the member's unbilled overage before issuing", async () => {
  const requests = mockResponse(
    'POST /desk/invoices/preview',
    buildInvoicePreview({ lines: [buildOverageLine()] }),
  );

  const member = await chooseMember();

  expect(
    await screen.findByText('Extra room hours, January 2027'),
  ).toBeOnTheScreen();
  await waitFor(() => expect(requests.at(-1).body.memberId).toBe(member.id));
});

it('issues only the typed line while a plan fee is offered', async () => {
  const missingPlanFee = buildInvoiceLine({ month: '2027-02' });
  mockResponse(
    'POST /desk/invoices/preview',
    buildInvoicePreview({ missingPlanFee }),
  );
  const requests = mockResponse('POST /desk/invoices', buildInvoice());
  await chooseMember();
  await screen.findByLabelText('Add the plan fee');
  fillFields({ Description: 'Day office', Quantity: '2', 'Unit price': '50' });

  await submitInvoice();
  await pressButton('Issue and send');

  await screen.findByText(/issued to Maya Okafor/);
  expect(requests[0].body).toMatchObject({
    includePlanFee: false,
    expectedTotal: buildInvoicePreview().total,
    lines: [{ description: 'Day office', quantity: '2', unitPrice: '50' }],
  });
});

it('issues the missing plan fee without another line', async () => {
  const missingPlanFee = buildInvoiceLine({ month: '2027-02' });
  mockResponse(
    'POST /desk/invoices/preview',
    buildInvoicePreview({ missingPlanFee }),
  );
  const requests = mockResponse('POST /desk/invoices', buildInvoice());
  await chooseMember();
  fireEvent(
    await screen.findByLabelText('Add the plan fee'),
    'valueChange',
    true,
  );

  await submitInvoice();
  await pressButton('Issue and send');

  await screen.findByText(/issued to Maya Okafor/);
  expect(requests[0].body).toMatchObject({ includePlanFee: true, lines: [] });
});

it('disables issuing offline', async () => {
  await screen.findByText('Total');

  setOffline();

  expect(screen.getByRole('button', { name: 'Issue invoice' })).toBeDisabled();
});
