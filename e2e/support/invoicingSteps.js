async function openInvoiceForm(phone, { company }) {
  await phone.openTab('Desk');
  await phone.openTab('Money');
  await phone.tapButton('Invoices');
  await phone.tapButton('New invoice');
  await phone.tapButton('Company:');
  await phone.chooseSearchResult(company);
}

/** Fills the invoice form with 2 × 50.00 and 1 × 30.00. */
async function fillInvoiceForm(phone, member) {
  await openInvoiceForm(phone, member);
  await phone.fillFields({
    Description: 'Day office',
    Quantity: '2',
    'Unit price': '50',
  });
  await phone.tapButton('Add a line');
  await phone.fillFields({ Description: 'Parking', 'Unit price': '30,00' });
}

async function openNextMonthBilling(phone) {
  await phone.openTab('Desk');
  await phone.openTab('Money');
  await phone.tapButton('Bill month');
  await phone.tapButton('Next month');
}

async function confirmBillingRun(phone) {
  await phone.tapButton(/^Issue \d+ invoices?/);
  await phone.tapButton('Issue and send');
}

module.exports = {
  confirmBillingRun,
  fillInvoiceForm,
  openInvoiceForm,
  openNextMonthBilling,
};
