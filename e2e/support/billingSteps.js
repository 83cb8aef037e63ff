async function openInvoice(phone, number = 'INV-') {
  await phone.openTab('Billing');
  await phone.tapButton(new RegExp(number));
}

/** Fills and submits the open Payment screen. */
async function submitCard(phone, cardNumber) {
  const form = phone.page.frameLocator('iframe');
  await form.getByLabel('Card number').fill(cardNumber);
  await form.getByLabel('Expiry').fill('0829');
  await form.getByLabel('Security code').fill('123');
  await phone.tapButton(/^(Pay \$|Try again)/);
}

module.exports = { openInvoice, submitCard };
