import { screen } from '@testing-library/react-native';
import HomeScreen from '../../src/screens/dashboards/HomeScreen';
import { buildBooking, buildRange } from '../factories/bookings';
import { buildHome, buildProfile } from '../factories/home';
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
  expect(screen.getByText('Due in 5 days')).toBeOnTheScreen();
});

it.each([
  ['2027-01-31', '638.00', '638.00', 'Was due 10 days ago'],
  ['2027-01-31', '100.00', '250.00', '$250.00 overdue'],
  ['2027-02-15', '100.00', '0.00', '$100.00 due in 5 days'],
])(
  'describes a balance due from %s, with %s due first and %s overdue',
  (nextDueDate, nextDueAmount, overdueAmount, expectedText) => {
    renderScreen(HomeScreen, {
      home: { ...home, nextDueDate, nextDueAmount, overdueAmount },
    });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it('hides Pay now when nothing is due', () => {
  renderScreen(HomeScreen);

  expect(screen.queryByText('Pay now')).not.toBeOnTheScreen();
});

it('disables Pay now when offline', () => {
  renderScreen(HomeScreen, { home });

  setOffline();

  expect(screen.getByRole('button', { name: 'Pay now' })).toBeDisabled();
});

it('shows how far a service is over its allowance', () => {
  const topServices = [
    buildServiceUsage({ used: 12, remaining: 0, overageQuantity: 2 }),
  ];

  renderScreen(HomeScreen, { home: buildHome({ topServices }) });

  expect(screen.getByText('2 h over')).toBeOnTheScreen();
});

it.each([
  ['Pay now', { name: 'Payment', params: { invoiceId: 'invoice-1' } }],
  ['Next booking', { name: 'MyBookings' }],
  ['Messages', { name: 'Inbox', params: { segment: 'calls' } }],
  ['Mail', { name: 'Inbox', params: { segment: 'mail' } }],
  ['Room hours', { name: 'Services' }],
])('opens the screen behind %s', async (buttonName, expectedNavigation) => {
  const { navigations } = renderScreen(HomeScreen, { home });

  await pressButton(buttonName);

  expect(navigations).toEqual([expectedNavigation]);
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
