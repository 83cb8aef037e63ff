const {
  STAFF,
  callApi,
  createInvoice,
  createMember,
} = require('../support/api');
const {
  createColleague,
  createLeavingMember,
  recordCopies,
} = require('../support/billingRecords');
const { downloadFile, openDeskInvoice } = require('../support/billingSteps');
const { test, expect } = require('../support/fixtures');
const { openInvoiceForm } = require('../support/invoicingSteps');

test.describe('in a company of two with an invoice', () => {
  let contact;
  let colleague;

  test.beforeEach(async () => {
    contact = await createMember();
    colleague = await createColleague(contact);
    await createInvoice(contact);
    await recordCopies(contact, 120, 'Merger papers');
    await recordCopies(colleague, 30, 'Job application');
  });

  test('a colleague sees the pool and no invoice', async ({ openPhone }) => {
    const phone = await openPhone(colleague);
    await expect(phone.getText('See who handles the invoices')).toBeVisible();
    await expect(phone.getText(/^Balance/)).toBeHidden();

    await phone.openTab('Billing');
    await expect(phone.getText('Zoe handles the invoices')).toBeVisible();
    await expect(phone.getText(/INV-/)).toBeHidden();

    await phone.tapButton('Services this month');
    await expect(
      phone.getButton(/^Copies.*150 used.*50 remaining/),
    ).toBeVisible();
    await expect(phone.getText('Next invoice so far')).toBeHidden();

    await phone.tapButton('Copies');
    await expect(phone.getText('Job application')).toBeVisible();
    await expect(phone.getText('Merger papers')).toBeHidden();
  });

  test("a billing contact sees a colleague's entry without its description", async ({
    openPhone,
  }) => {
    const phone = await openPhone(contact);
    await phone.openTab('Billing');
    await phone.tapButton('Services this month');

    await phone.tapButton(/^Copies.*Luis Vega/);

    await expect(phone.getText('Merger papers')).toBeVisible();
    await expect(phone.getText('Job application')).toBeHidden();
  });
});

test("the credit note for a leaver's unused days pays part of the open invoice", async ({
  openPhone,
}) => {
  const member = await createLeavingMember();
  const memberPhone = await openPhone(member);
  await memberPhone.openTab('Billing');
  const staffPhone = await openPhone(STAFF);
  await openInvoiceForm(staffPhone, member);

  await staffPhone.getControl('switch', 'Add the unbilled fees').click();
  await staffPhone.tapButton('Issue credit note');
  await staffPhone.tapButton('Issue and send');

  await expect(memberPhone.getText('$194.72')).toBeVisible();
  await memberPhone.tapButton(/^CN-.*\$350\.48/);
  const { content } = await downloadFile(memberPhone, 'Download PDF');
  expect(content).toMatch(/^%PDF-/);
});

test('a voided invoice is reissued with its typed lines and its fee', async ({
  openPhone,
}) => {
  const member = await createMember();
  const invoice = await createInvoice(member, { includePlanFee: true });
  await callApi(STAFF, `POST /desk/invoices/${invoice.id}/void`, {
    reason: 'Wrong address',
  });
  const phone = await openPhone(STAFF);
  await openDeskInvoice(phone, invoice);

  await phone.chooseMenuAction('Correct and reissue');
  await phone.tapButton('Issue invoice');
  await phone.tapButton('Issue and send');

  await expect(phone.getText(/^INV-\d+ issued to/)).toBeVisible();
  expect((await callApi(member, 'GET /invoices')).balance).toBe(invoice.total);
});
