import { screen, waitFor } from '@testing-library/react-native';
import ReissueInvoiceScreen from '../../../src/screens/billing/desk/ReissueInvoiceScreen';
import { buildDeskInvoice, buildInvoice } from '../../factories/billing';
import {
  buildFeeLine,
  buildInvoiceLine,
  buildInvoicePreview,
  buildOverageLine,
} from '../../factories/invoicing';
import { mockResponse } from '../../support/mockApi';
import { mockCompany } from '../../support/mockRecords';
import { renderDeskScreen } from '../../support/renderScreen';
import { pressButton } from '../../support/userActions';

it.each([
  [true, buildFeeLine()],
  [false, buildOverageLine()],
])(
  'sends the typed lines and the period, with includePlanFee=%s',
  async (includePlanFee, addedLine) => {
    const period = { periodStart: '2027-01-01', periodEnd: '2027-01-31' };
    mockResponse(
      'GET /desk/invoices/{invoiceId}',
      buildDeskInvoice({
        ...period,
        status: 'void',
        lines: [addedLine, buildInvoiceLine()],
      }),
    );
    mockCompany();
    mockResponse('POST /desk/invoices/preview', buildInvoicePreview());
    const requests = mockResponse('POST /desk/invoices', buildInvoice());
    const { isScreenOpen } = renderDeskScreen(ReissueInvoiceScreen, {
      params: { invoiceId: 'invoice-1' },
    });
    await screen.findByRole('button', {
      name: 'Issue invoice',
      disabled: false,
    });

    await pressButton('Issue invoice');
    await pressButton('Issue and send');

    await waitFor(() => expect(isScreenOpen()).toBe(false));
    expect(requests[0].body).toEqual({
      ...period,
      companyId: 'company-1',
      includePlanFee,
      lines: [{ description: 'Day office', quantity: '2', unitPrice: '65.00' }],
      expectedTotal: '150.80',
    });
  },
);
