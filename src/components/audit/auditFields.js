import { formatTime } from '../../lib/dates';
import { capitalizeText } from '../../lib/text';
import { SERVICES } from '../usage/services';

const formatAmount = (amount, format) => format.money(amount);
const formatDay = (date, format) => format.date(date);

// The fields whose changes an event lists, in this order. `formatValue` defaults to the text itself.
const FIELDS = {
  name: { label: 'Name' },
  email: { label: 'E-mail' },
  phone: { label: 'Phone' },
  planName: { label: 'Plan' },
  isBillingContact: {
    label: 'Billing contact',
    formatValue: value => (value ? 'yes' : 'no'),
  },
  description: { label: 'Description' },
  quantity: { label: 'Quantity', formatValue: Number },
  unitPrice: { label: 'Price', formatValue: formatAmount },
  monthlyFee: { label: 'Monthly fee', formatValue: formatAmount },
  startDate: { label: 'First day', formatValue: formatDay },
  endDate: { label: 'Last day', formatValue: formatDay },
  roomName: { label: 'Room' },
  start: {
    label: 'Start',
    formatValue: (start, format) =>
      `${format.date(start)}, ${formatTime(start)}`,
  },
  end: { label: 'End', formatValue: formatTime },
  type: { label: 'Type', formatValue: capitalizeText },
  capacity: { label: 'Seats' },
  amenities: { label: 'Amenities', formatValue: names => names.join(', ') },
  hoursMultiplier: { label: 'Hours multiplier', formatValue: Number },
  officeNumber: { label: 'Office' },
  purchaseOrder: { label: 'Purchase order' },
  billingAddress: { label: 'Billing address' },
  billingEmail: { label: 'Billing e-mail' },
  greeting: { label: 'Greeting' },
  note: { label: 'Note' },
  legalAddress: { label: 'Legal address' },
  taxId: { label: 'Tax ID' },
  contactEmail: { label: 'Contact e-mail' },
  contactPhone: { label: 'Contact phone' },
  privacyUrl: { label: 'Privacy page' },
  timeZone: { label: 'Time zone' },
  closedWeekdays: {
    label: 'Closed on',
    formatValue: weekdays => weekdays.map(capitalizeText).join(', '),
  },
  currency: { label: 'Currency' },
  taxPercent: { label: 'Tax', formatValue: percent => `${Number(percent)}%` },
  paymentTermsDays: { label: 'Days to pay' },
  transferInstructions: { label: 'Transfer instructions' },
};

/** Returns one text for each changed field, such as "Monthly fee $140.00 → $150.00". */
export function listChanges({ oldValues, newValues }, format, omittedField) {
  return Object.entries(FIELDS)
    .filter(([name]) => name in oldValues && name !== omittedField)
    .map(([name, field]) => {
      const oldText = formatFieldValue(field, oldValues[name], format);
      const newText = formatFieldValue(field, newValues[name], format);
      return `${field.label} ${oldText} → ${newText}`;
    });
}

function formatFieldValue({ formatValue = String }, value, format) {
  const text = value === null ? '' : String(formatValue(value, format));
  return text.replace(/\s*\n\s*/g, ', ') || 'none';
}

export function listAllowanceChanges({ oldValues, newValues }, format) {
  if (!oldValues.allowances) return [];
  return Object.entries(SERVICES).flatMap(([serviceCode, { name }]) => {
    const [oldText, newText] = [oldValues, newValues].map(({ allowances }) =>
      formatAllowance(
        allowances.find(allowance => allowance.serviceCode === serviceCode),
        format,
      ),
    );
    return oldText === newText ? [] : `${name} ${oldText} → ${newText}`;
  });
}

function formatAllowance(allowance, format) {
  return allowance
    ? `${Number(allowance.included)} then ${format.money(allowance.unitPrice)}`
    : 'none';
}
