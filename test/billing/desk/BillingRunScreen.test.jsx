import { screen, waitFor } from '@testing-library/react-native';
import BillingRunScreen from '../../../src/screens/billing/desk/BillingRunScreen';
import {
  buildBillingPreview,
  buildBillingRun,
  buildPreviewItem,
  buildSuggestion,
} from '../../factories/billingRuns';
import { buildInvoicePreview } from '../../factories/invoicing';
import {
  mockAmountChange,
  mockError,
  mockResponse,
} from '../../support/mockApi';
import { renderDeskScreen, setOffline } from '../../support/renderScreen';
import { fillFields, pressButton } from '../../support/userActions';

const PREVIEW_ROUTE = 'POST /desk/billing-runs/preview';
const RUN_ROUTE = 'GET /desk/billing-runs/{billingRunId}';
let startRequests;

function renderPreview(overrides) {
  const requests = mockResponse(PREVIEW_ROUTE, buildBillingPreview(overrides));
  renderDeskScreen(BillingRunScreen);
  return requests;
}

async function startRun(buttonName = 'Issue 2 invoices') {
  await pressButton(buttonName);
  await pressButton('Issue and send');
}

beforeEach(() => {
  startRequests = mockResponse('POST /desk/billing-runs', buildBillingRun());
  mockResponse(RUN_ROUTE, buildBillingRun());
});

it('shows the loaded content', async () => {
  mockResponse(PREVIEW_ROUTE, buildBillingPreview());

  renderDeskScreen(BillingRunScreen);

  expect(await screen.findByText('2 invoices · due Feb 24')).toBeOnTheScreen();
});

it.each([
  [
    { reasons: ['first_invoice', 'overage'], overageAmount: '16.00' },
    'First invoice · $16.00 in extras',
  ],
  [
    { reasons: ['changed_price', 'credit'], creditAmount: '20.00' },
    'Changed price · $20.00 credit',
  ],
  [{ reasons: ['previous_month_unbilled'] }, 'Previous month not billed'],
  [{ reasons: ['pending_item'] }, 'Added charges'],
  [{ reasons: ['first_invoice'], startDate: '2027-02-08' }, 'Joined Feb 8'],
  [{ reasons: ['first_invoice'], startDate: '2027-02-18' }, 'Starts Feb 18'],
  [{ reasons: ['changed_price'], endDate: '2027-02-20' }, 'Leaves Feb 20'],
  [{ reasons: ['inactive_member'], endDate: '2027-01-31' }, 'Left Jan 31'],
  [{ reasons: ['first_invoice'], difference: '545.20' }, 'New'],
  [{ reasons: ['overage'], difference: '11.83' }, '+$11.83'],
  [{ reasons: ['credit'], total: '-350.48' }, 'Credit note'],
])('describes the exception %j', async (overrides, expectedText) => {
  renderPreview({ exceptions: [buildPreviewItem(overrides)] });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('offers no run when nothing is left to bill', async () => {
  renderPreview({ invoiceCount: 0, exceptions: [], unchanged: [] });

  expect(await screen.findByText('Nothing left to bill')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /^Issue/ }),
  ).not.toBeOnTheScreen();
});

it('previews the next month', async () => {
  const requests = renderPreview();

  await pressButton('Next month');

  await waitFor(() => expect(requests.at(-1).body.month).toBe('2027-03'));
});

it('leaves an exception out of the run', async () => {
  mockResponse('POST /desk/invoices/preview', buildInvoicePreview());
  renderPreview();
  await pressButton(/^Fieldnote/);
  mockResponse(PREVIEW_ROUTE, buildBillingPreview({ invoiceCount: 1 }));

  await pressButton('Leave out of this run');
  await startRun('Issue 1 invoice');

  await screen.findByText('Issuing invoices');
  expect(startRequests[0].body).toEqual({
    month: '2027-02',
    excludedCompanyIds: ['company-2'],
    dueDate: '2027-02-24',
    expectedTotal: buildBillingPreview().total,
  });
});

it('leaves an unchanged company out of the preview', async () => {
  mockResponse('POST /desk/invoices/preview', buildInvoicePreview());
  const requests = renderPreview();
  await pressButton(/same fees as January/);
  await pressButton(/^Núñez Design/);

  await pressButton('Leave out of this run');

  await waitFor(() =>
    expect(requests.at(-1).body.excludedCompanyIds).toEqual(['company-3']),
  );
});

it('searches the unchanged companies without accents', async () => {
  renderPreview({
    exceptions: [],
    unchanged: [buildPreviewItem(), ...buildBillingPreview().unchanged],
  });
  await pressButton(/same fees as January/);
  await screen.findByText('Fieldnote');

  fillFields({ 'Find a company': 'nunez' });

  await waitFor(() =>
    expect(screen.queryByText('Fieldnote')).not.toBeOnTheScreen(),
  );
  expect(screen.getByText('Núñez Design')).toBeOnTheScreen();
});

it('finds an unchanged company from the search of many exceptions', async () => {
  const exceptions = Array.from({ length: 10 }, (_, index) =>
    buildPreviewItem({
      company: { id: `firm-${index}`, name: `Firm ${index}` },
    }),
  );
  renderPreview({ exceptions });
  await screen.findByText('Firm 0');

  fillFields({ 'Find a company': 'nunez' });

  expect(await screen.findByText('Núñez Design')).toBeOnTheScreen();
  expect(screen.queryByText('Firm 0')).not.toBeOnTheScreen();
});

it('shows progress until the run has finished', async () => {
  renderPreview();
  await startRun();
  await screen.findByText('98 invoices so far');

  mockResponse(
    RUN_ROUTE,
    buildBillingRun({ finishedAt: '2027-02-10T09:42:00-05:00' }),
  );

  expect(await screen.findByText('98 invoices issued')).toBeOnTheScreen();
});

it('opens a run that another phone started', async () => {
  renderPreview({ runningRunId: 'run-1' });

  await pressButton('See progress');

  expect(await screen.findByText('98 invoices so far')).toBeOnTheScreen();
});

it('shows a failed start in the dialog', async () => {
  mockError('POST /desk/billing-runs', 500, 'server_error');
  renderPreview();

  await startRun();

  expect(await screen.findByText(/^Something went wrong/)).toBeOnTheScreen();
});

it('disables issuing offline', async () => {
  renderPreview();
  const button = await screen.findByRole('button', {
    name: 'Issue 2 invoices',
  });

  setOffline();

  expect(button).toBeDisabled();
});

it('keeps exclusions after a month change', async () => {
  mockResponse('POST /desk/invoices/preview', buildInvoicePreview());
  renderPreview();
  await pressButton(/^Fieldnote/);
  await pressButton('Leave out of this run');

  await pressButton('Next month');
  await pressButton('Previous month');

  expect(await screen.findByText('Left out')).toBeOnTheScreen();
});

it.each([
  ['463.80', 'February comes to $463.80 more than January'],
  ['-20.00', 'February comes to $20.00 less than January'],
  ['0.00', 'February comes to the same as January'],
])('describes a difference of %s', async (difference, expectedText) => {
  renderPreview({ difference });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it.each([
  [2, 'Issue 2 invoices and 1 credit note'],
  [0, 'Issue 1 credit note'],
])(
  'offers a run of %d invoices and a credit note',
  async (invoiceCount, name) => {
    renderPreview({ invoiceCount, creditNoteCount: 1 });

    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  },
);

it('previews a chosen due date', async () => {
  const requests = renderPreview();
  await pressButton(/^Change the due date/);

  await pressButton(/ 26 February 2027/);

  await waitFor(() => expect(requests.at(-1).body.dueDate).toBe('2027-02-26'));
});

it('shows the new preview when the total has changed', async () => {
  renderPreview();
  await screen.findByText('$1,090.40');
  mockResponse(PREVIEW_ROUTE, buildBillingPreview({ total: '1635.60' }));
  mockAmountChange('POST /desk/billing-runs', '1635.60');

  await startRun();

  expect(await screen.findByText('$1,635.60')).toBeOnTheScreen();
});

describe('Possibly missing', () => {
  let navigations;

  beforeEach(() => {
    mockResponse(
      PREVIEW_ROUTE,
      buildBillingPreview({ suggestions: [buildSuggestion()] }),
    );
    ({ navigations } = renderDeskScreen(BillingRunScreen));
  });

  it('opens a suggestion as a pending item', async () => {
    await pressButton('Add Locker for Faro');

    expect(navigations).toEqual([
      {
        name: 'PendingItemEditor',
        params: {
          companyId: 'company-4',
          suggestionKey: 'suggestion-1',
          description: 'Locker',
          quantity: 1,
          unitPrice: '15.00',
        },
      },
    ]);
  });

  it('removes a dismissed suggestion', async () => {
    const requests = mockResponse('POST /desk/billing-runs/dismissals');
    await pressButton('Dismiss Locker for Faro');
    mockResponse(PREVIEW_ROUTE, buildBillingPreview());

    await pressButton('Dismiss it');

    await waitFor(() =>
      expect(screen.queryByText('Locker, $15.00')).not.toBeOnTheScreen(),
    );
    expect(requests[0].body).toEqual({ key: 'suggestion-1' });
  });
});
