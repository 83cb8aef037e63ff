import { screen, waitFor } from '@testing-library/react-native';
import MoneyPage from '../../../src/components/dashboards/money/MoneyPage';
import {
  buildMoneyOverview,
  buildMonthBreakdown,
} from '../../factories/deskMoney';
import {
  mockError,
  mockPendingResponse,
  mockResponse,
} from '../../support/mockApi';
import { renderDeskScreen } from '../../support/renderScreen';
import { pressButton, pressControl } from '../../support/userActions';

const overviewRoute = 'GET /desk/money';
const breakdownRoute = 'GET /desk/money/breakdown';
const month = '2027-02';

beforeEach(() => {
  mockResponse(overviewRoute, buildMoneyOverview());
  mockResponse(breakdownRoute, buildMonthBreakdown());
});

it.each([
  ['Owed to you', '$700.00', 'Debtors', undefined],
  ['31–60', '$100', 'Debtors', { age: 'up_to_60_days' }],
  ['Billed in Feb', '$1,160.00', 'BilledEntries', { figure: 'billed', month }],
  ['Plans', '$1,000.00', 'BilledEntries', { figure: 'plan', month }],
  ['Collected', '$500.00', 'MoneyEntries', { figure: 'collected', month }],
  ['Refunded', '$40.00', 'MoneyEntries', { figure: 'refunded', month }],
  ['Studio', '30 of 120 hours', 'BookedTimes', { roomId: 'room-1', month }],
])(
  'shows "%s" as %s and opens its rows',
  async (label, value, name, params) => {
    const { navigations } = renderDeskScreen(MoneyPage);

    await pressButton(label);

    expect(screen.getByRole('button', { name: label })).toHaveTextContent(
      value,
      { exact: false },
    );
    expect(navigations).toEqual([{ name, params }]);
  },
);

it('rounds the amount of an age, except for a screen reader', async () => {
  const owedByAge = [{ age: 'over_60_days', amount: '127.60' }];
  mockResponse(overviewRoute, { ...buildMoneyOverview(), owedByAge });

  renderDeskScreen(MoneyPage);

  expect(await screen.findByText('$128')).toBeOnTheScreen();
  expect(screen.getByLabelText('Over 60 days, $127.60')).toBeOnTheScreen();
});

it('gives a screen reader the figures of each month', async () => {
  renderDeskScreen(MoneyPage);

  expect(
    await screen.findByRole('radio', {
      name: 'February 2027: billed $1,160.00, collected $500.00',
    }),
  ).toBeChecked();
});

it("shows a tapped month without the previous month's breakdown", async () => {
  renderDeskScreen(MoneyPage);
  await screen.findByText('Plans');
  const requests = mockPendingResponse(breakdownRoute);

  await pressControl('radio', /^December 2026/);

  expect(screen.getByText('Billed in Dec')).toBeOnTheScreen();
  expect(screen.queryByText('Plans')).not.toBeOnTheScreen();
  await waitFor(() => expect(requests[0].query.month).toBe('2026-12'));
});

it('pages back to earlier months', async () => {
  renderDeskScreen(MoneyPage);
  await screen.findByText('Plans');
  const requests = mockResponse(
    overviewRoute,
    buildMoneyOverview({ lastMonth: '2026-08', hasEarlierMonths: false }),
  );

  await pressButton('Earlier months');

  expect(await screen.findByText('Billed in Aug')).toBeOnTheScreen();
  expect(requests[0].query.lastMonth).toBe('2026-08');
  expect(screen.getByRole('button', { name: 'Earlier months' })).toBeDisabled();
});

it('keeps the shortcuts when the figures fail to load', async () => {
  mockError(overviewRoute, 500, 'server_error');
  const { navigations } = renderDeskScreen(MoneyPage);
  await screen.findByText("We couldn't load this");

  await pressButton('Invoices');

  expect(navigations).toEqual([{ name: 'DeskInvoices' }]);
});
