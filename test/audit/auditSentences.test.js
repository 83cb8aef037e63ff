import { describeEvent } from '../../src/components/audit/auditSentences';
import { formatDate } from '../../src/lib/dates';
import { formatMoney } from '../../src/lib/money';
import { joinDetails } from '../../src/lib/text';
import { buildAuditEvent } from '../factories/audit';

const format = {
  money: amount => formatMoney(amount, 'USD'),
  date: date => formatDate(date),
};
const RANGE = {
  start: '2027-02-11T10:00:00-05:00',
  end: '2027-02-11T11:00:00-05:00',
};
const COPIES = { serviceCode: 'copies', included: 50, unitPrice: '0.15' };

function formatEvent(action, newValues, oldValues = {}, overrides = {}) {
  const event = buildAuditEvent({ action, newValues, oldValues, ...overrides });
  const { text, name, suffix = '', details } = describeEvent(event, format);
  return joinDetails(`${text} ${name}${suffix}`, ...details);
}

it.each([
  [
    'recorded a $1,000.00 transfer from Osei Law · INV-00131',
    'payment_recorded',
    { amount: '1000.00', method: 'transfer' },
  ],
  [
    'deleted 120 copies of Mei Chen',
    'usage_deleted',
    { serviceCode: 'copies', quantity: '120.00' },
  ],
  [
    'invited Mei Chen as a receptionist',
    'member_invited',
    { role: 'staff', permissions: [] },
  ],
  [
    'cancelled 3 Studio bookings of Mei Chen · Feb 11, 10:00–\u206011:00',
    'booking_cancelled',
    { ...RANGE, roomName: 'Studio', bookingCount: 3 },
  ],
  [
    'forwarded a package for Mei Chen',
    'mail_request_completed',
    { type: 'package', requestedAction: 'forward' },
  ],
  [
    'put a letter for Mei Chen back on the waiting list',
    'mail_reopened',
    { type: 'letter' },
  ],
  [
    'started billing March 2027 · Due Mar 15',
    'billing_run_started',
    { month: '2027-03-01', dueDate: '2027-03-15' },
  ],
])('reads "%s"', (expectedText, action, newValues) => {
  expect(formatEvent(action, newValues)).toBe(expectedText);
});

it.each([
  [
    'made Mei Chen an admin · Was billing staff',
    { permissions: ['billing'] },
    { role: 'staff', permissions: ['billing', 'admin'] },
  ],
  [
    'removed Mei Chen from the staff · Was a receptionist',
    { role: 'staff' },
    { role: 'member', permissions: [] },
  ],
  ['deactivated Mei Chen', { active: true }, { active: false }],
  [
    'set Mei Chen to leave on Mar 10',
    { endDate: null },
    { endDate: '2027-03-10' },
  ],
  [
    'removed the last day of Mei Chen',
    { endDate: '2027-03-10' },
    { endDate: null },
  ],
  [
    'put Mei Chen on the Hot Desk plan · Was Virtual Office',
    { planName: 'Virtual Office' },
    { planName: 'Hot Desk' },
  ],
  [
    'made Mei Chen a billing contact',
    { isBillingContact: false },
    { isBillingContact: true },
  ],
  [
    'edited Mei Chen · Phone none → 555 0142',
    { phone: null },
    { phone: '555 0142' },
  ],
])('words a member edit as "%s"', (expectedText, oldValues, newValues) => {
  expect(formatEvent('member_updated', newValues, oldValues)).toBe(
    expectedText,
  );
});

it.each([
  [
    'reassigned a call to Mei Chen · Was for Ana Díaz',
    'call_updated',
    { previousMemberName: 'Ana Díaz' },
  ],
  [
    'reassigned a letter to Mei Chen · Was for Ana Díaz',
    'mail_updated',
    { previousMemberName: 'Ana Díaz' },
  ],
  [
    'moved Mei Chen from Faro Studio to Osei Law',
    'member_updated',
    { previousCompanyName: 'Faro Studio' },
  ],
])('names the previous owner in "%s"', (expectedText, action, overrides) => {
  expect(formatEvent(action, { type: 'letter' }, {}, overrides)).toBe(
    expectedText,
  );
});

it.each(['booking_created', 'room_blocked'])(
  'links %s to its day on the room board',
  action => {
    const event = buildAuditEvent({ action, newValues: RANGE });

    expect(describeEvent(event, format).link).toEqual({
      routeName: 'DeskBookings',
      params: { date: '2027-02-11' },
    });
  },
);

it('lists each change of a plan', () => {
  const text = formatEvent(
    'plan_updated',
    {
      name: 'Hot Desk',
      monthlyFee: '150.00',
      allowances: [{ ...COPIES, included: 80 }],
    },
    { monthlyFee: '140.00', allowances: [COPIES] },
  );

  expect(text).toBe(
    'changed the Hot Desk plan · Copies 50 then $0.15 → 80 then $0.15 · Monthly fee $140.00 → $150.00',
  );
});

it('words an action that only a newer server has', () => {
  expect(formatEvent('invoice_archived', {})).toBe(
    'made a change for INV-00131',
  );
});
