// These states are stubbed: they would show in the other screenshots.
const { MAIN_MEMBER, STAFF } = require('../support/api');
const { openInvoice } = require('../support/billingSteps');
const { test } = require('../support/fixtures');
const { openNextMonthBilling } = require('../support/invoicingSteps');
const { patchResponses } = require('../support/networkSteps');

const INVOICE_URL = /\/invoices\/[\da-f-]{36}$/;
const INVOICE_LIST_URL = /\/invoices(\?.*)?$/;
const LONG_NAMES = {
  name: 'María Guadalupe Fernández de Córdoba y Villavicencio-Salazar',
  company: 'Intercontinental Maritime Insurance and Reinsurance Partners',
};
const LARGE_TOTAL = '1432098.75';
const LARGE_INVOICE = {
  status: 'overdue',
  subtotal: '1234567.89',
  tax: '197530.86',
  total: LARGE_TOTAL,
  paidAmount: '0.00',
  balance: LARGE_TOTAL,
  payments: [],
  hasPendingPayment: false,
  lines: [
    {
      description:
        'Fit-out of the whole third floor, with furniture and cabling',
      quantity: 1,
      unitPrice: '1234567.89',
      amount: '1234567.89',
    },
  ],
};

function applyExtremeValues(record) {
  return {
    ...record,
    ...LARGE_INVOICE,
    billToCompany: LONG_NAMES.company,
    member: { ...record.member, ...LONG_NAMES },
  };
}

async function patchExtremeInvoices(phone) {
  await patchResponses(phone, INVOICE_URL, applyExtremeValues);
  await patchResponses(phone, INVOICE_LIST_URL, ({ items }) => ({
    balance: LARGE_TOTAL,
    items: items.map((item, index) =>
      index === 0 ? applyExtremeValues(item) : item,
    ),
  }));
}

test('seven-digit invoice', async ({ openPhone }) => {
  const phone = await openPhone(MAIN_MEMBER);
  await patchExtremeInvoices(phone);
  await phone.openTab('Billing');
  await phone.takeScreenshots('billing-extreme-statement');
  await openInvoice(phone);
  await phone.takeScreenshots('billing-extreme-invoice');
});

test('long names and seven-digit amounts on Desk', async ({ openPhone }) => {
  const phone = await openPhone(STAFF);
  await patchExtremeInvoices(phone);
  await patchResponses(phone, /\/billing-runs\/preview$/, ({ exceptions }) => ({
    total: LARGE_TOTAL,
    exceptions: exceptions.with(0, {
      ...exceptions[0],
      company: { ...exceptions[0].company, name: LONG_NAMES.company },
      total: LARGE_TOTAL,
      difference: LARGE_TOTAL,
      reasons: ['changed_plan', 'previous_month_unbilled', 'overage'],
    }),
  }));
  await openNextMonthBilling(phone);
  await phone.takeScreenshots('billing-extreme-run');
  await phone.goBack();
  await phone.tapButton('Invoices');
  await phone.takeScreenshots('billing-extreme-desk-invoices');
  await phone.tapButton(/INV-/);
  await phone.takeScreenshots('billing-extreme-desk-invoice');
  await phone.tapButton('Record payment');
  await phone.takeScreenshots('billing-extreme-record-payment');
});
