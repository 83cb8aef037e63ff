import { screen } from '@testing-library/react-native';
import RecordPaymentScreen from '../../../src/screens/billing/desk/RecordPaymentScreen';
import {
  buildAllocation,
  buildDeskInvoice,
  buildMovement,
  buildPayment,
  buildPaymentPreview,
} from '../../factories/billing';
import { buildCompanyPage, buildCompanyRow } from '../../factories/companies';
import {
  mockError,
  mockPendingResponse,
  mockResponse,
} from '../../support/mockApi';
import { mockCompany } from '../../support/mockRecords';
import { renderDeskScreen, setOffline } from '../../support/renderScreen';
import {
  fillFields,
  pressButton,
  pressControl,
} from '../../support/userActions';

const INVOICE_ROUTE = 'POST /desk/invoices/{invoiceId}/payments';
const COMPANY_ROUTE = 'POST /desk/companies/{companyId}/payments';
const PREVIEW_ROUTE = `${COMPANY_ROUTE}/preview`;

async function renderForm(params) {
  const view = renderDeskScreen(RecordPaymentScreen, { params });
  await screen.findByText('Goes to');
  return view;
}

beforeEach(() => {
  mockCompany({ balance: '150.80' });
  mockResponse(
    'GET /desk/companies',
    buildCompanyPage([
      buildCompanyRow({
        id: 'company-2',
        name: 'Faro Studio',
        balance: '893.20',
      }),
    ]),
  );
  mockResponse('GET /desk/invoices/{invoiceId}', buildDeskInvoice());
  mockResponse(PREVIEW_ROUTE, buildPaymentPreview());
});

describe('for one invoice', () => {
  beforeEach(() => renderForm({ invoiceId: 'invoice-1' }));

  it('records the full balance as of today by default', async () => {
    const requests = mockResponse(INVOICE_ROUTE, buildPayment());

    await pressButton('Record $150.80');

    expect(
      await screen.findByText('$150.80 recorded on INV-00142'),
    ).toBeOnTheScreen();
    expect(requests[0].body).toEqual({
      method: 'transfer',
      amount: '150.80',
      receivedOn: '2027-02-10',
      reference: '',
      refuseDuplicate: true,
    });
  });

  it('records a partial check typed with a decimal comma', async () => {
    const requests = mockResponse(INVOICE_ROUTE, buildPayment());
    const allocations = [buildAllocation({ remainingBalance: '100.30' })];
    mockResponse(PREVIEW_ROUTE, buildPaymentPreview({ allocations }));
    await pressControl('tab', 'Check');
    fillFields({ 'Amount received': '50,5', Reference: '1042' });
    await screen.findByText('February 2027 · $100.30 left');

    await pressButton('Record $50.50');

    await screen.findByText(/recorded on/);
    expect(requests[0].body).toMatchObject({
      method: 'check',
      amount: '50.5',
      reference: '1042',
    });
  });

  it('refuses an amount of zero', async () => {
    fillFields({ 'Amount received': '0' });

    await pressButton('Record payment');

    expect(await screen.findByText('Must be above 0')).toBeOnTheScreen();
  });

  it('offers to record a larger amount for the whole company', async () => {
    const requests = mockResponse(COMPANY_ROUTE, buildMovement());
    mockResponse(PREVIEW_ROUTE, buildPaymentPreview({ creditAmount: '49.20' }));
    fillFields({ 'Amount received': '200' });

    await pressButton('Use for all invoices');
    await screen.findByRole('button', {
      name: 'Record $200.00',
      disabled: false,
    });
    await pressButton('Record $200.00');

    await screen.findByText(/recorded on/);
    expect(requests).toMatchObject([{ body: { amount: '200' } }]);
  });

  it('cannot be submitted offline', () => {
    setOffline();

    expect(
      screen.getByRole('button', { name: 'Record $150.80' }),
    ).toBeDisabled();
  });
});

describe('for a company', () => {
  beforeEach(() => renderForm({ companyId: 'company-1' }));

  it('reports the split that was recorded, not the previewed one', async () => {
    mockResponse(
      COMPANY_ROUTE,
      buildMovement({ allocations: [], creditAmount: '150.80' }),
    );

    await pressButton('Record $150.80');

    expect(
      await screen.findByText('$150.80 recorded as credit'),
    ).toBeOnTheScreen();
  });

  it('records a duplicate only after a confirmation', async () => {
    mockError(COMPANY_ROUTE, 409, 'duplicate_amount');
    await pressButton('Record $150.80');
    await screen.findByText(/^Not saved: the same amount/);
    const requests = mockResponse(COMPANY_ROUTE, buildMovement());

    await pressButton('Record $150.80');
    await pressButton('Save it again');

    await screen.findByText(/recorded on/);
    expect(requests).toMatchObject([{ body: { refuseDuplicate: false } }]);
  });

  it('cannot be submitted while the split is of another amount', () => {
    mockPendingResponse(PREVIEW_ROUTE);

    fillFields({ 'Amount received': '20' });

    expect(
      screen.getByRole('button', { name: 'Record $20.00' }),
    ).toBeDisabled();
  });

  it.each([
    [{}, '$893.20'],
    [{ 'Amount received': '20' }, '$20'],
  ])(
    'after typing %j, has the amount %s for another company',
    async (typedValues, expectedAmount) => {
      fillFields(typedValues);

      await pressButton('Change');
      await pressButton('Faro Studio');

      expect(screen.getByLabelText('Amount received')).toHaveDisplayValue(
        expectedAmount,
      );
    },
  );
});

it('offers no credit for an invoice that a colleague has paid', async () => {
  mockResponse(
    'GET /desk/invoices/{invoiceId}',
    buildDeskInvoice({ status: 'paid' }),
  );
  mockResponse(
    PREVIEW_ROUTE,
    buildPaymentPreview({ allocations: [], creditAmount: '150.80' }),
  );

  renderDeskScreen(RecordPaymentScreen, { params: { invoiceId: 'invoice-1' } });

  expect(await screen.findByText('INV-00142 is now paid')).toBeOnTheScreen();
  expect(screen.queryByText('Use for all invoices')).not.toBeOnTheScreen();
});

it('starts at the choice of a company without params', async () => {
  renderDeskScreen(RecordPaymentScreen);

  await pressButton('Faro Studio');

  expect(await screen.findByText('Record $893.20')).toBeOnTheScreen();
});

it('prefills no group separator, which an edit could turn into a decimal comma', async () => {
  mockCompany({ balance: '1432098.75' });

  await renderForm({ companyId: 'company-1' });

  expect(screen.getByLabelText('Amount received')).toHaveDisplayValue(
    '$1432098.75',
  );
  expect(screen.getByText('Record $1,432,098.75')).toBeOnTheScreen();
});
