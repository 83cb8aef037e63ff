import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import NewInvoiceScreen from '../../../src/screens/billing/desk/NewInvoiceScreen';
import { buildInvoice } from '../../factories/billing';
import { buildCompanyPage, buildCompanyRow } from '../../factories/companies';
import {
  buildFeeLine,
  buildInvoiceLine,
  buildInvoicePreview,
  buildOverageLine,
} from '../../factories/invoicing';
import { mockError, mockResponse } from '../../support/mockApi';
import { mockCompany, mockDeskMember } from '../../support/mockRecords';
import { renderDeskScreen, setOffline } from '../../support/renderScreen';
import { fillFields, pressButton } from '../../support/userActions';

let previewRequests;

async function submitInvoice() {
  await screen.findByRole('button', { name: 'Issue invoice', disabled: false });
  await pressButton('Issue invoice');
}

async function chooseCompany() {
  const company = buildCompanyRow({ memberCount: 0 });
  mockResponse('GET /desk/companies', buildCompanyPage([company]));
  await pressButton(/^Company:/);
  await pressButton(company.name);
  return company;
}

beforeEach(() => {
  previewRequests = mockResponse(
    'POST /desk/invoices/preview',
    buildInvoicePreview(),
  );
  renderDeskScreen(NewInvoiceScreen);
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
  await chooseCompany();
  fillFields({ Description: 'Discount', 'Unit price': '-5' });

  await submitInvoice();
  await pressButton('Issue and send');

  expect(
    await screen.findByText(/The total can't be negative/),
  ).toBeOnTheScreen();
});

it.each([
  buildFeeLine(),
  buildOverageLine(),
  buildInvoiceLine({ kind: 'pending_item', description: 'Postage' }),
])('shows an added $kind line before issuing', async line => {
  const requests = mockResponse(
    'POST /desk/invoices/preview',
    buildInvoicePreview({ lines: [line] }),
  );

  const company = await chooseCompany();

  expect(await screen.findByText(line.description)).toBeOnTheScreen();
  await waitFor(() => expect(requests.at(-1).body.companyId).toBe(company.id));
});

it('issues only the typed line while a plan fee is offered', async () => {
  const missingPlanFee = buildFeeLine();
  mockResponse(
    'POST /desk/invoices/preview',
    buildInvoicePreview({ missingPlanFee }),
  );
  const requests = mockResponse('POST /desk/invoices', buildInvoice());
  await chooseCompany();
  await screen.findByLabelText('Add the unbilled fees');
  fillFields({ Description: 'Day office', Quantity: '2', 'Unit price': '50' });

  await submitInvoice();
  await pressButton('Issue and send');

  await screen.findByText(/issued to Fieldnote/);
  expect(requests[0].body).toMatchObject({
    includePlanFee: false,
    expectedTotal: buildInvoicePreview().total,
    lines: [{ description: 'Day office', quantity: '2', unitPrice: '50' }],
  });
});

it('issues the missing plan fee without another line', async () => {
  const missingPlanFee = buildFeeLine();
  mockResponse(
    'POST /desk/invoices/preview',
    buildInvoicePreview({ missingPlanFee }),
  );
  const requests = mockResponse('POST /desk/invoices', buildInvoice());
  await chooseCompany();
  fireEvent(
    await screen.findByLabelText('Add the unbilled fees'),
    'valueChange',
    true,
  );

  await submitInvoice();
  await pressButton('Issue and send');

  await screen.findByText(/issued to Fieldnote/);
  expect(requests[0].body).toMatchObject({ includePlanFee: true, lines: [] });
});

it('disables issuing offline', async () => {
  await screen.findByText('Total');

  setOffline();

  expect(screen.getByRole('button', { name: 'Issue invoice' })).toBeDisabled();
});

it('confirms a negative total as a credit note', async () => {
  mockResponse(
    'POST /desk/invoices/preview',
    buildInvoicePreview({ total: '-350.48', isCreditNote: true }),
  );
  await chooseCompany();
  await screen.findByRole('button', {
    name: 'Issue credit note',
    disabled: false,
  });

  await pressButton('Issue credit note');

  expect(
    await screen.findByText('Credit Fieldnote with $350.48?'),
  ).toBeOnTheScreen();
});

it.each([{ companyId: 'company-1' }, { memberId: 'member-2' }])(
  'starts with the company of %j',
  async params => {
    screen.unmount();
    mockCompany();
    mockDeskMember();

    renderDeskScreen(NewInvoiceScreen, { params });

    expect(
      await screen.findByRole('button', { name: 'Company: Fieldnote' }),
    ).toBeOnTheScreen();
  },
);
