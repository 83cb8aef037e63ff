import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import BillingRunScreen from '../../../src/screens/billing/desk/BillingRunScreen';
import {
  buildBillingPreview,
  buildBillingRun,
  buildPreviewItem,
} from '../../factories/billingRuns';
import { buildInvoicePreview } from '../../factories/invoicing';
import { mockError, mockResponse } from '../../support/mockApi';
import { renderScreen, setOffline } from '../../support/renderScreen';
import { fillFields, pressButton } from '../../support/userActions';

const PREVIEW_ROUTE = 'POST /desk/billing-runs/preview';
const RUN_ROUTE = 'GET /desk/billing-runs/{billingRunId}';
let startRequests;

function renderPreview(overrides) {
  const requests = mockResponse(PREVIEW_ROUTE, buildBillingPreview(overrides));
  renderScreen(BillingRunScreen);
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

  renderScreen(BillingRunScreen);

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
  [{ reasons: ['usage_without_plan'], total: null }, 'Has usage but no plan'],
])('gives the reasons of the exception %j', async (overrides, expectedText) => {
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
  await pressButton(/^Maya Okafor/);
  mockResponse(PREVIEW_ROUTE, buildBillingPreview({ invoiceCount: 1 }));

  await pressButton('Leave out of this run');
  await startRun('Issue 1 invoice');

  await screen.findByText('Issuing invoices');
  expect(startRequests[0].body).toEqual({
    month: '2027-02',
    excludedMemberIds: ['member-2'],
    expectedTotal: buildBillingPreview().total,
  });
});

it('leaves an unchanged member out of the preview', async () => {
  const requests = renderPreview();
  await pressButton(/same as last month/);

  fireEvent(await screen.findByLabelText('José Núñez'), 'valueChange', false);

  await waitFor(() =>
    expect(requests.at(-1).body.excludedMemberIds).toEqual(['member-3']),
  );
});

it('searches the unchanged members without accents', async () => {
  renderPreview({
    exceptions: [],
    unchanged: [buildPreviewItem(), ...buildBillingPreview().unchanged],
  });
  await pressButton(/same as last month/);
  await screen.findByText('Maya Okafor');

  fillFields({ 'Name or company': 'nunez' });

  await waitFor(() =>
    expect(screen.queryByText('Maya Okafor')).not.toBeOnTheScreen(),
  );
  expect(screen.getByText('José Núñez')).toBeOnTheScreen();
});

it('shows progress until the run has finished', async () => {
  renderPreview();
  await startRun();
  await screen.findByText('100 of 300 members');

  mockResponse(
    RUN_ROUTE,
    buildBillingRun({ finishedAt: '2027-02-10T09:42:00-05:00' }),
  );

  expect(await screen.findByText('98 invoices issued')).toBeOnTheScreen();
});

it('opens a run that another phone started', async () => {
  renderPreview({ runningRunId: 'run-1' });

  await pressButton('See progress');

  expect(await screen.findByText('100 of 300 members')).toBeOnTheScreen();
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
  await pressButton(/^Maya Okafor/);
  await pressButton('Leave out of this run');

  await pressButton('Next month');
  await pressButton('Previous month');

  expect(await screen.findByText('Left out')).toBeOnTheScreen();
});
