const { readFile } = require('node:fs/promises');
const { expect } = require('@playwright/test');

async function openInvoice(phone, number = 'INV-') {
  await phone.openTab('Billing');
  await phone.tapButton(new RegExp(number));
}

/** Fills and submits the open Payment screen. */
async function submitCard(phone, cardNumber) {
  const form = phone.page.getByTitle('Card details').contentFrame();
  await form.getByLabel('Card number').fill(cardNumber);
  await form.getByLabel('Expiry').fill('0829');
  await form.getByLabel('Security code').fill('123');
  await phone.tapButton(/^(Pay \$|Try again)/);
}

function getBankButton(phone, name) {
  return phone.page
    .getByTitle('Your bank')
    .contentFrame()
    .getByRole('button', { name });
}

async function openDeskInvoice(phone, { number }) {
  await phone.openTab('Desk');
  await phone.openTab('Money');
  await phone.tapButton('Invoices');
  const invoiceRows = phone.page.getByRole('button', { name: /INV-/ });
  await phone.fillFields({ 'Number, name or company': number });
  // The list reuses its rows, so a tap before the results arrive can open another invoice.
  await expect(invoiceRows).toHaveCount(1);
  await phone.tapButton(new RegExp(number));
}

/** Taps a button that opens the share sheet, for which the preview makes a download. */
async function downloadFile(phone, buttonName) {
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tapButton(buttonName),
  ]);
  return {
    fileName: download.suggestedFilename(),
    content: await readFile(await download.path(), 'utf8'),
  };
}

module.exports = {
  downloadFile,
  getBankButton,
  openDeskInvoice,
  openInvoice,
  submitCard,
};
