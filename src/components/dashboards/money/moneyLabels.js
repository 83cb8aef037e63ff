import { formatCount } from '../../../lib/text';

export const DEBT_AGES = {
  not_due: { label: 'Not due', description: 'not yet due', color: 'accent' },
  up_to_30_days: {
    label: '1–30 days',
    description: '1–30 days late',
    color: 'chartWarning',
  },
  up_to_60_days: {
    label: '31–60 days',
    shortLabel: '31–60',
    description: '31–60 days late',
    color: 'overage',
  },
  over_60_days: {
    label: 'Over 60 days',
    shortLabel: 'Over 60',
    description: 'over 60 days late',
    color: 'chartAlert',
  },
};

export const FIGURES = {
  billed: {
    label: 'Billed',
    noun: 'document',
    definition:
      'Invoices less credit notes, with tax. Void invoices and opening balances are left out.',
  },
  plan: {
    label: 'Plans',
    noun: 'line',
    definition: 'Plan fees and credits of plan fees, before tax.',
  },
  monthly_item: {
    label: 'Monthly items',
    noun: 'line',
    definition: 'Monthly charges and discounts, such as parking, before tax.',
  },
  overage: {
    label: 'Extra usage',
    noun: 'line',
    definition: 'Usage beyond what plans include, before tax.',
  },
  other_charge: {
    label: 'Other charges',
    noun: 'line',
    definition: 'One-time charges and lines typed by hand, before tax.',
  },
  staff_credit: {
    label: 'Credited by staff',
    noun: 'credit note',
    definition: 'Credit notes that staff issued on an invoice, before tax.',
  },
  tax: {
    label: 'Tax',
    noun: 'document',
    definition: 'Tax on invoices, less tax on credit notes.',
  },
  collected: {
    label: 'Collected',
    definition:
      'Payments received, less those reversed. Deposits and payments from credit are left out.',
  },
  refunded: {
    label: 'Refunded',
    definition: 'Credit paid out, less refunds that were reversed.',
  },
  deposits: {
    label: 'Change in deposits',
    definition:
      'Deposits taken, less those released or reversed. They are not sales.',
  },
  paid_from_credit: {
    label: 'Paid from credit',
    definition: "Invoices paid from a company's credit. No money came in.",
  },
};

export function formatHours(hours) {
  return formatCount(hours, 'hour');
}
