const {
  STAFF,
  callApi,
  createInvoice,
  createMember,
} = require('../support/api');
const { test } = require('../support/fixtures');
const { openCompanyPage, openDeskPage } = require('../support/memberSteps');

const JANUARY_FEE = {
  periodStart: '2027-01-01',
  periodEnd: '2027-01-31',
  lines: [{ description: 'Office', quantity: '1', unitPrice: '470.00' }],
};

async function openCompany(openPhone, member) {
  const phone = await openDeskPage(openPhone, 'Clients');
  await openCompanyPage(phone, member);
  return phone;
}

function recordMovement({ companyId }, path, amount) {
  return callApi(STAFF, `POST /desk/companies/${companyId}/${path}`, {
    amount,
    method: 'transfer',
    reference: 'TR-88214',
  });
}

test('one payment for two invoices', async ({ openPhone }) => {
  const member = await createMember();
  await createInvoice(member, JANUARY_FEE);
  await createInvoice(member);
  const phone = await openCompany(openPhone, member);
  await phone.tapButton('Payment');
  await phone.fillFields({
    'Amount received': '1,000.00',
    Reference: 'TR-88214',
  });
  await phone.getText('Comes off the next invoice').waitFor();
  await phone.takeScreenshots('credit-record-payment');
  await phone.tapButton(/Change$/);
  await phone.takeScreenshots('credit-choose-company');
  await phone.tapButton('Close');
  await phone.tapButton('Record $');
  await phone.tapButton(/ Credit$/);
  await phone.tapButton('Left over');
  await phone.takeScreenshots('credit-desk-receipt');
  await phone.tapButton('More actions');
  await phone.tapButton('Reverse this');
  await phone.getButton('Reverse payment').waitFor();
  await phone.takeScreenshots('credit-reverse');
  await phone.tapButton('Reverse payment');
  await phone.getText('Had gone to').waitFor();
  await phone.takeScreenshots('credit-receipt-reversed');
});

test('deposit and refund @last', async ({ openPhone }) => {
  const member = await createMember();
  await createInvoice(member);
  const phone = await openCompany(openPhone, member);
  await phone.tapButton(/ Deposit$/);
  await phone.takeScreenshots('credit-deposit-empty');
  await phone.tapButton('Hold a deposit');
  await phone.fillFields({ 'Deposit received': '1234567.89' });
  await phone.takeScreenshots('credit-deposit-hold');
  await phone.tapButton('Hold $');
  await phone.getButton('Release').waitFor();
  await phone.takeScreenshots('credit-deposit');
  await phone.tapButton('Release');
  await phone.fillFields({ 'Amount to release': '940' });
  await phone.takeScreenshots('credit-deposit-release');
  await phone.tapButton('Release $');
  await phone.openTab('Credit');
  await phone.takeScreenshots('credit-entries');
  await phone.tapButton('Refund credit');
  await phone.fillFields({ 'Amount paid back': '800' });
  await phone.tapButton('Record $');
  await phone.getText(/^That's more/).waitFor();
  await phone.takeScreenshots('credit-refund-error');
});

test('company with a deposit', async ({ openPhone }) => {
  const phone = await openCompany(openPhone, { company: 'Keel Capital' });
  await phone.takeScreenshots('credit-company');
});

test('credit note, and a payment that is too large', async ({ openPhone }) => {
  const member = await createMember();
  await createInvoice(member);
  const phone = await openCompany(openPhone, member);
  await phone.tapButton('$150.80 Due');
  await phone.tapButton(/INV-/);
  await phone.tapButton('More actions');
  await phone.tapButton('Credit note');
  await phone.tapButton('What to credit');
  await phone.takeScreenshots('credit-note-lines');
  await phone.chooseOption('Day office');
  await phone.page.getByRole('dialog').waitFor({ state: 'hidden' });
  await phone.fillFields({
    'Amount before tax': '40',
    Reason: 'The screen was broken',
  });
  await phone.getText('$46.40').waitFor();
  await phone.takeScreenshots('credit-note-form');
  await phone.tapButton('Issue credit note');
  await phone.getButton('CN-').waitFor();
  await phone.takeScreenshots('credit-desk-invoice');
  await phone.tapButton('CN-');
  await phone.takeScreenshots('credit-note');
  await phone.goBack();
  await phone.tapButton('Record payment');
  await phone.fillFields({ 'Amount received': '200' });
  await phone.getButton('Use for all invoices').waitFor();
  await phone.takeScreenshots('credit-payment-too-large');
});

test("a member's credit and deposit", async ({ openPhone }) => {
  const member = await createMember();
  await createInvoice(member, JANUARY_FEE);
  await recordMovement(member, 'deposits', '940');
  await recordMovement(member, 'payments', '600');
  await recordMovement(member, 'refunds', '20');
  const phone = await openPhone(member);
  await phone.openTab('Billing');
  await phone.takeScreenshots('credit-statement');
  await phone.tapButton('Payments');
  await phone.takeScreenshots('credit-payments');
  await phone.tapButton(/^Payment Feb/);
  await phone.takeScreenshots('credit-receipt');
});

test('overdue statement', async ({ openPhone }) => {
  const phone = await openPhone({ email: 'farid@tidewater.example' });
  await phone.openTab('Billing');
  await phone.takeScreenshots('credit-statement-overdue');
});
