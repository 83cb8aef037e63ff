import { screen } from '@testing-library/react-native';
import HomeScreen from '../../src/screens/dashboards/HomeScreen';
import { buildBooking, buildRange } from '../factories/bookings';
import { buildCenter, buildHome, buildProfile } from '../factories/home';
import { buildPage } from '../factories/page';
import { buildServiceUsage } from '../factories/usage';
import { mockResponse } from '../support/mockApi';
import { renderScreen, setOffline } from '../support/renderScreen';
import { pressButton } from '../support/userActions';

const home = buildHome({
  balance: '638.00',
  openInvoiceCount: 1,
  nextDueInvoiceId: 'invoice-1',
  nextDueDate: '2027-02-15',
  nextDueAmount: '638.00',
  nextBooking: buildBooking(),
});

it('shows the balance with its due date', () => {
  renderScreen(HomeScreen, { home });

  expect(screen.getByText('$638.00')).toBeOnTheScreen();
  expect(screen.getByText('Balance · due in 5 days')).toBeOnTheScreen();
});

it.each([
  ['2027-01-31', '638.00', '638.00', '10 days overdue'],
  ['2027-02-09', '638.00', '0.00', '1 day overdue'],
  ['2027-01-31', '100.00', '250.00', 'Balance · $250.00 overdue'],
  ['2027-02-15', '100.00', '0.00', 'Balance · $100.00 due in 5 days'],
])(
  'describes a balance due from %s, with %s due first and %s overdue',
  (nextDueDate, nextDueAmount, overdueAmount, expectedText) => {
    renderScreen(HomeScreen, {
      home: { ...home, nextDueDate, nextDueAmount, overdueAmount },
    });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it('counts several overdue invoices', () => {
  renderScreen(HomeScreen, {
    home: {
      ...home,
      openInvoiceCount: 2,
      nextDueDate: '2027-01-16',
      overdueAmount: '638.00',
    },
  });

  expect(screen.getByText('Balance due · 2 invoices')).toBeOnTheScreen();
});

it('pays the oldest of several open invoices', async () => {
  const { navigations } = renderScreen(HomeScreen, {
    home: { ...home, openInvoiceCount: 2 },
  });

  await pressButton('Pay now');

  expect(navigations).toEqual([
    { name: 'Payment', params: { invoiceId: 'invoice-1' } },
  ]);
});

it('opens Billing from a zero balance', async () => {
  const { navigations } = renderScreen(HomeScreen);

  await pressButton('Nothing to pay');

  expect(navigations).toEqual([{ name: 'Billing' }]);
});

it('hides Pay now when nothing is due', () => {
  renderScreen(HomeScreen);

  expect(screen.queryByText('Pay now')).not.toBeOnTheScreen();
});

it('disables Pay now when offline', () => {
  renderScreen(HomeScreen, { home });

  setOffline();

  expect(screen.getByRole('button', { name: 'Pay now' })).toBeDisabled();
});

it('shows the used quantity of a service that is over its allowance', () => {
  const topServices = [
    buildServiceUsage({ used: 12, remaining: 0, overageQuantity: 2 }),
  ];

  renderScreen(HomeScreen, { home: buildHome({ topServices }) });

  expect(screen.getByText('12 of 10 used')).toBeOnTheScreen();
});

it.each([
  ['Pay now', { name: 'Payment', params: { invoiceId: 'invoice-1' } }],
  ['Book', { name: 'Book' }],
  ['Guests', { name: 'Guests' }],
  ['Help', { name: 'Tickets' }],
  [/^Next booking/, { name: 'MyBookings' }],
  ['Calls', { name: 'Inbox', params: { segment: 'calls' } }],
  ['Mail', { name: 'Inbox', params: { segment: 'mail' } }],
  ['Room hours', { name: 'Services' }],
])('opens the screen behind %s', async (buttonName, expectedNavigation) => {
  const { navigations } = renderScreen(HomeScreen, { home });

  await pressButton(buttonName);

  expect(navigations).toEqual([expectedNavigation]);
});

it.each([
  [{ expectedGuestCount: 2 }, 'Guests, 2 expected'],
  [{ unreadTicketCount: 1 }, 'Help, 1 unread'],
])('shows %j on its shortcut', (overrides, expectedName) => {
  renderScreen(HomeScreen, { home: buildHome(overrides) });

  expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
});

it("shows reception's number when offline", async () => {
  const center = buildCenter({ contactPhone: '555 0100' });
  renderScreen(HomeScreen, { home: buildHome({ center }) });
  setOffline();

  await pressButton('Reception');

  expect(screen.getByText('555 0100')).toBeOnTheScreen();
});

it.each([
  ['09:00', '2027-02-10', 'Happening now'],
  ['10:00', '2027-02-10', 'In 19 min'],
  ['11:00', '2027-02-10', 'In 1 h 19 min'],
  ['09:00', '2027-02-11', 'Tomorrow'],
  ['09:00', '2027-02-15', 'In 5 days'],
])('counts down to a booking at %s on %s', (startTime, date, expectedText) => {
  const nextBooking = buildBooking(buildRange(startTime, '12:00', date));

  renderScreen(HomeScreen, { home: buildHome({ nextBooking }) });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('replaces a booking that has ended by the one after it', async () => {
  const nextBooking = buildBooking(buildRange('08:00', '09:00', '2027-02-10'));
  mockResponse(
    'GET /bookings',
    buildPage([nextBooking, buildBooking({ title: 'Later talk' })]),
  );

  renderScreen(HomeScreen, { home: buildHome({ nextBooking }) });

  expect(await screen.findByText('Later talk')).toBeOnTheScreen();
});

it('shows no balance to a member who is no billing contact', () => {
  const member = buildProfile({ isBillingContact: false });

  renderScreen(HomeScreen, { home: buildHome({ member }) });

  expect(screen.getByText('See who handles the invoices')).toBeOnTheScreen();
  expect(screen.queryByText('$0.00')).not.toBeOnTheScreen();
});
