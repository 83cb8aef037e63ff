/** `value` is the last segment of the export's path. */
export const EXPORT_RESOURCES = [
  {
    value: 'invoices',
    label: 'Invoices',
    description:
      'One row for each invoice issued in the period, void ones included, with its tax, total and balance.',
  },
  {
    value: 'invoice-lines',
    label: 'Invoice lines',
    description:
      'One row for each line of the invoices and credit notes issued in the period, with its kind. Void invoices are left out.',
  },
  {
    value: 'credit-notes',
    label: 'Credit notes',
    description:
      'One row for each credit note issued in the period, with its tax and total, and any invoice and reason.',
  },
  {
    value: 'payments',
    label: 'Payments',
    description:
      'Money received in the period: one row for each invoice it paid, and one without an invoice for what became credit. A reversal is a negative row on the day it was made.',
  },
  {
    value: 'credit-payments',
    label: 'Paid from credit',
    description:
      "One row each time a company's credit paid an invoice. No money came in, so these are not under Payments.",
  },
  {
    value: 'refunds',
    label: 'Refunds',
    description:
      'One row for each refund paid out in the period. A reversal is a negative row.',
  },
  {
    value: 'deposits',
    label: 'Deposits',
    description:
      'One row for each deposit taken in the period, and a negative row for each one released or reversed.',
  },
];
