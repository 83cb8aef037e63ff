import { screen } from '@testing-library/react-native';
import BilledEntriesScreen from '../../../src/screens/dashboards/desk/BilledEntriesScreen';
import BookedTimesScreen from '../../../src/screens/dashboards/desk/BookedTimesScreen';
import MoneyEntriesScreen from '../../../src/screens/dashboards/desk/MoneyEntriesScreen';
import {
  buildEmptyTotalsPage,
  buildSingleItemPage,
} from '../../factories/deskMoney';
import { buildPage } from '../../factories/page';
import { mockResponse } from '../../support/mockApi';
import { renderDeskScreen } from '../../support/renderScreen';
import { pressButton } from '../../support/userActions';

const month = '2027-02';
const companyName = 'Faro Studio';

it.each([
  ['invoice', 'DeskInvoice', { invoiceId: 'document-1' }],
  ['credit_note', 'CreditNote', { creditNoteId: 'document-1' }],
])('opens the %s of a billed line', async (documentType, name, params) => {
  const line = {
    id: 'line-1',
    documentType,
    documentId: 'document-1',
    number: 'INV-00001',
    issuedAt: '2027-02-01',
    companyName,
    description: 'Office',
    amount: '470.00',
  };
  mockResponse('GET /desk/money/billed-entries', buildSingleItemPage(line));
  const { navigations } = renderDeskScreen(BilledEntriesScreen, {
    params: { figure: 'plan', month },
  });
  await screen.findByText('Feb 2027 · 1 line');

  await pressButton(companyName);

  expect(navigations).toEqual([{ name, params }]);
});

it.each([
  [
    'Reversal · Transfer · Feb 3 · TR-1',
    { isReversal: true, reference: 'TR-1' },
    { name: 'Receipt', params: { movementId: 'entry-1' } },
  ],
  [
    'INV-00001 · Feb 3',
    { method: 'credit', invoiceId: 'invoice-1', invoiceNumber: 'INV-00001' },
    { name: 'DeskInvoice', params: { invoiceId: 'invoice-1' } },
  ],
])(
  'opens the record of "%s"',
  async (subtitle, overrides, expectedNavigation) => {
    const entry = {
      id: 'entry-1',
      isReversal: false,
      occurredAt: '2027-02-03T12:00:00-05:00',
      companyName,
      method: 'transfer',
      amount: '50.00',
      reference: null,
      invoiceId: null,
      invoiceNumber: null,
      ...overrides,
    };
    mockResponse('GET /desk/money/entries', buildSingleItemPage(entry));
    const { navigations } = renderDeskScreen(MoneyEntriesScreen, {
      params: { figure: 'collected', month },
    });

    await pressButton(subtitle);

    expect(navigations).toEqual([expectedNavigation]);
  },
);

it('says when a figure has no rows', async () => {
  mockResponse('GET /desk/money/entries', buildEmptyTotalsPage());

  renderDeskScreen(MoneyEntriesScreen, {
    params: { figure: 'collected', month },
  });

  expect(await screen.findByText('Nothing in February 2027')).toBeOnTheScreen();
});

it("totals a room's booked time", async () => {
  const booking = {
    id: 'booking-1',
    start: '2027-02-03T10:00:00-05:00',
    end: '2027-02-03T11:30:00-05:00',
    roomName: 'Studio',
    memberName: 'Ana Díaz',
    companyName,
    bookedHours: 1.5,
  };
  const requests = mockResponse('GET /desk/money/booked-times', {
    ...buildPage([booking]),
    itemCount: 1,
    bookedHours: 1.5,
  });

  renderDeskScreen(BookedTimesScreen, { params: { roomId: 'room-1', month } });

  expect(await screen.findByText('1.5 hours')).toBeOnTheScreen();
  expect(requests[0].query).toEqual({ roomId: 'room-1', month });
});
