const testCards = require('../../dev/testCards.json');
const { callApi, createInvoice, createMember } = require('../support/api');
const {
  downloadFile,
  getBankButton,
  openInvoice,
  submitCard,
} = require('../support/billingSteps');
const { test, expect } = require('../support/fixtures');

test('Check 2: Empty billing', async ({ openPhone }) => {
  const phone = await openPhone(await createMember());

  await phone.openTab('Billing');

  await expect(phone.getText('No invoices yet.')).toBeVisible();
  await expect(phone.getText('Balance $0.00')).toBeVisible();
});

test.describe('with an unpaid invoice of 150.80', () => {
  let member;
  let invoice;
  let phone;

  test.beforeEach(async ({ openPhone }) => {
    member = await createMember();
    invoice = await createInvoice(member);
    phone = await openPhone(member);
    await openInvoice(phone);
    await phone.tapButton('Pay $150.80');
  });

  test('Check 4: Successful payment', async () => {
    await submitCard(phone, testCards.approved);

    await expect(phone.getText('Payment received')).toBeVisible();
    await phone.tapButton('Done');
    await expect(phone.getText('Paid')).toBeVisible();
    await expect(phone.getButton('Pay $')).toBeHidden();
  });

  test('Check 5: Declined payment', async () => {
    await submitCard(phone, testCards.declined);

    await expect(phone.getText(/Insufficient funds/)).toBeVisible();
    await phone.goBack();
    await expect(phone.getText('Unpaid')).toBeVisible();
  });

  test('an approved challenge pays the invoice', async () => {
    await submitCard(phone, testCards.challenge);

    await getBankButton(phone, 'Approve').click();

    await expect(phone.getText('Payment received')).toBeVisible();
  });

  test('a challenge resumes after a restart of the app', async () => {
    await submitCard(phone, testCards.challenge);
    await getBankButton(phone, 'Approve').waitFor();

    await phone.page.goto('/');
    await phone.tapButton('Pay now');
    await getBankButton(phone, 'Approve').click();

    await expect(phone.getText('Payment received')).toBeVisible();
    const { payments } = await callApi(member, `GET /invoices/${invoice.id}`);
    expect(payments.map(({ status }) => status)).toEqual(['succeeded']);
  });

  test('a retry after a decline pays the invoice', async () => {
    await submitCard(phone, testCards.declined);
    await expect(phone.getText('Your card was declined')).toBeVisible();

    await submitCard(phone, testCards.approved);

    await expect(phone.getText('Payment received')).toBeVisible();
  });
});

test('Check 6: PDF download', async ({ openPhone }) => {
  const member = await createMember();
  const invoice = await createInvoice(member);
  const phone = await openPhone(member);
  await openInvoice(phone);

  const { fileName, content } = await downloadFile(phone, 'Download PDF');

  expect(fileName).toBe(`${invoice.number}.pdf`);
  expect(content).toMatch(/^%PDF-.*%%EOF\s*$/s);
});

test("an invoice's dates do not shift in another time zone", async ({
  openPhone,
}) => {
  const member = await createMember();
  await createInvoice(member, {
    periodStart: '2027-01-31',
    periodEnd: '2027-01-31',
  });
  const phone = await openPhone(member, { timezoneId: 'America/Los_Angeles' });

  await openInvoice(phone);

  await expect(phone.getText('Jan 31')).toBeVisible();
  await expect(phone.getText('Feb 24')).toBeVisible();
});
