import { shiftMonth } from '../../src/lib/dates';
import { buildPage } from './page';

export function buildMoneyOverview({
  lastMonth = '2027-02',
  ...overrides
} = {}) {
  const earlierMonths = [-5, -4, -3, -2, -1].map(offset => ({
    month: shiftMonth(lastMonth, offset),
    billed: '1000.00',
    billedChangePercent: 0,
    collected: '900.00',
  }));
  return {
    owed: '700.00',
    owedByAge: [
      { age: 'not_due', amount: '400.00' },
      { age: 'up_to_30_days', amount: '200.00' },
      { age: 'up_to_60_days', amount: '100.00' },
      { age: 'over_60_days', amount: '0.00' },
    ],
    months: [
      ...earlierMonths,
      {
        month: lastMonth,
        billed: '1160.00',
        billedChangePercent: 16,
        collected: '500.00',
      },
    ],
    hasEarlierMonths: true,
    ...overrides,
  };
}

export function buildMonthBreakdown() {
  const utilization = { bookedHours: 30, openHours: 120, percent: 25 };
  return {
    billedFigures: [
      { figure: 'plan', amount: '1000.00' },
      { figure: 'tax', amount: '160.00' },
    ],
    moneyFigures: [
      { figure: 'collected', amount: '500.00' },
      { figure: 'refunded', amount: '40.00' },
    ],
    roomUse: {
      ...utilization,
      rooms: [{ id: 'room-1', name: 'Studio', ...utilization }],
    },
  };
}

export function buildDebtor(overrides) {
  return {
    id: 'company-1',
    name: 'Faro Studio',
    amount: '545.20',
    overdueAmount: '200.00',
    invoiceCount: 2,
    dueDate: '2027-01-16',
    remindedOn: '2027-01-30',
    contactName: 'Ana Díaz',
    contactPhone: '+1 207 555 0101',
    hasPendingPayment: false,
    hasOpenTicket: false,
    isRemindable: true,
    ...overrides,
  };
}

export function buildSingleItemPage(item) {
  return { ...buildPage([item]), itemCount: 1, total: item.amount };
}

export function buildEmptyTotalsPage() {
  return { ...buildPage([]), itemCount: 0, total: '0.00' };
}
