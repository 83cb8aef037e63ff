import { screen } from '@testing-library/react-native';
import StatementScreen from '../../src/screens/billing/StatementScreen';
import { buildMemberSummary } from '../factories/accounts';
import {
  buildCreditNote,
  buildInvoice,
  buildStatement,
} from '../factories/billing';
import { buildHome, buildProfile } from '../factories/home';
import { buildNextInvoice } from '../factories/invoicing';
import { buildUsage } from '../factories/usage';
import { mockError, mockResponse } from '../support/mockApi';
import { renderLoadedScreen, renderScreen } from '../support/renderScreen';
import { pressButton } from '../support/userActions';

let nextInvoiceRequests;

beforeEach(() => {
  mockResponse('GET /usage', buildUsage());
  nextInvoiceRequests = mockResponse(
    'GET /usage/next-invoice',
    buildNextInvoice({ total: '572.11' }),
  );
});

it('shows the loaded content', async () => {
  mockResponse('GET /invoices', buildStatement([buildInvoice()]));

  renderScreen(StatementScreen);

  expect(await screen.findByText('INV-00142 · Due Feb 15')).toBeOnTheScreen();
});

it('sorts open invoices by due date, oldest first', async () => {
  const overdueInvoice = buildInvoice({
    id: 'invoice-2',
    number: 'INV-00100',
    status: 'overdue',
    dueDate: '2027-01-15',
  });
  mockResponse(
    'GET /invoices',
    buildStatement([buildInvoice(), overdueInvoice]),
  );

  renderScreen(StatementScreen);

  const [firstSubtitle] = await screen.findAllByText(/^INV-/);
  expect(firstSubtitle).toHaveTextContent(/^INV-00100/);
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

it.each(['Nothing to pay', '$34.80', '$572.11'])(
  'shows the balance, the credit and the next invoice: %s',
  async expectedText => {
    mockResponse('GET /invoices', buildStatement([], { credit: '34.80' }));

    renderScreen(StatementScreen);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it('offers Retry for a next invoice that failed to load', async () => {
  mockResponse('GET /invoices', buildStatement([]));
  mockError('GET /usage/next-invoice', 500, 'server_error');
  renderScreen(StatementScreen);

  await pressButton(/Next invoice so far/);

  expect(
    await screen.findByRole('button', { name: 'Retry' }),
  ).toBeOnTheScreen();
});

it.each([1, 2])(
  'pays the oldest of %d open invoices',
  async openInvoiceCount => {
    mockResponse(
      'GET /invoices',
      buildStatement([buildInvoice()], {
        openInvoiceCount,
        nextDueInvoiceId: 'invoice-1',
        nextDueDate: '2027-02-15',
      }),
    );
    const { navigations } = renderScreen(StatementScreen);

    await pressButton('Pay now');

    expect(navigations).toEqual([
      { name: 'Payment', params: { invoiceId: 'invoice-1' } },
    ]);
  },
);

it('shows the day on which an invoice was paid', async () => {
  const invoice = buildInvoice({
    status: 'paid',
    lastPaidAt: '2027-01-09T12:00:00-05:00',
  });
  mockResponse('GET /invoices', buildStatement([invoice]));

  renderScreen(StatementScreen);

  expect(await screen.findByText('Paid Jan 9')).toBeOnTheScreen();
});

it.each([
  ['Payments', 'payments'],
  ['Unused credit', 'credit'],
  ['Deposit held', 'deposit'],
])('opens the rows behind %s', async (buttonName, group) => {
  mockResponse(
    'GET /invoices',
    buildStatement([], { credit: '34.80', deposit: '940.00' }),
  );
  const { navigations } = renderScreen(StatementScreen);

  await pressButton(buttonName);

  expect(navigations).toEqual([{ name: 'Ledger', params: { group } }]);
});

it('opens a credit note', async () => {
  mockResponse(
    'GET /invoices',
    buildStatement([], { creditNotes: [buildCreditNote()] }),
  );
  const { navigations } = renderScreen(StatementScreen);

  await pressButton('CN-00007');

  expect(navigations).toEqual([
    { name: 'CreditNote', params: { creditNoteId: 'credit-note-1' } },
  ]);
});

describe('for a member who is no billing contact', () => {
  const home = buildHome({ member: buildProfile({ isBillingContact: false }) });
  const contact = buildMemberSummary();

  it.each([
    ['Nobody handles the invoices yet', []],
    ['Maya handles the invoices', [contact]],
    [
      '2 colleagues handle the invoices',
      [contact, { ...contact, id: 'member-3' }],
    ],
  ])('says "%s"', async (expectedText, billingContacts) => {
    mockResponse('GET /invoices', buildStatement([], { billingContacts }));

    renderScreen(StatementScreen, { home });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('has no balance and no next invoice', async () => {
    mockResponse('GET /invoices', buildStatement([]));

    await renderLoadedScreen(StatementScreen, { home });

    expect(screen.queryByText('$0.00')).not.toBeOnTheScreen();
    expect(nextInvoiceRequests).toEqual([]);
  });

  it('opens Services', async () => {
    mockResponse('GET /invoices', buildStatement([]));
    const { navigations } = renderScreen(StatementScreen, { home });

    await pressButton('Services this month');

    expect(navigations).toEqual([{ name: 'Services' }]);
  });
});
