export const IMPORT_COLUMNS = {
  email: {
    title: 'Email',
    description: 'Addresses already in Portico are skipped',
  },
  name: { title: 'Name', description: 'First and last name together' },
  company: {
    title: 'Company',
    description: 'Printed on their invoices. If empty, their name is used',
  },
  plan: { title: 'Plan', description: 'One of your plans, or empty for none' },
  openingBalance: {
    title: 'Opening balance',
    description: 'Optional. Becomes one invoice, without tax',
  },
  phone: {
    title: 'Phone',
    description: 'Optional. Only they and staff see it',
  },
  startDate: {
    title: 'Start date',
    description: "Optional. The plan's first day, like 2027-03-18",
  },
  billingAddress: {
    title: 'Billing address',
    description: 'Optional. Printed on their invoices',
  },
  taxId: {
    title: 'Tax ID',
    description: 'Optional. Printed on their invoices',
  },
  purchaseOrder: {
    title: 'Purchase order',
    description: 'Optional. Printed on their invoices',
  },
  billingEmail: {
    title: 'Billing email',
    description: 'Optional. Gets a copy of each invoice',
  },
};

const MESSAGES_BY_CODE = {
  missing_column: 'This column is missing. Add it to the header.',
  duplicate_column: 'Two columns have this name. Remove one.',
  malformed_quotes: 'A quotation mark has no partner. Close or remove it.',
  extra_cells:
    'is past the last column. Put quotes around any value that has a comma.',
  missing_value: 'This cell is empty. Fill it in.',
  invalid_text: 'is over 200 characters or has a hidden one. Type it again.',
  invalid_email: "isn't an e-mail address. Write it like name@company.com.",
  duplicate_email: 'is also in an earlier row. Keep one of them.',
  unknown_plan: "isn't one of your plans. Fix the name, or add the plan first.",
  ambiguous_plan: 'is the name of two plans. Rename one under Plans.',
  invalid_amount: "isn't an amount in your currency. Write it like 1234.50.",
  ambiguous_amount:
    'could be thousands or decimals. Write it with two decimals, like 1234.00 or 1.23.',
  negative_amount:
    'is negative. Clear it, and add the credit to a later invoice.',
  amount_too_large: 'is too large. It must be under 10,000,000.',
  archived_plan: 'is archived. Restore it under Plans, or name another.',
  invalid_address:
    'is over 4,000 characters or has a hidden one. Type it again.',
  invalid_date: "isn't a date from 2000 to 2099. Write it like 2027-03-04.",
  ambiguous_date:
    'could have the day or the month first. Write it like 2027-03-04 or 4 Mar 2027.',
  rounded_number:
    'was shortened by your spreadsheet. Format the column as text and type it again.',
  conflicting_value:
    'differs from an earlier row of this company. Make them the same, or clear one.',
  repeated_balance:
    "is also in an earlier row of this company. Put the company's total in one row, and clear the others.",
};

export function describeRowError({ code, value }) {
  const message = MESSAGES_BY_CODE[code];
  return value ? `“${value}” ${message}` : message;
}
