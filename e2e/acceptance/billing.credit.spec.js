const { STAFF, createInvoice, createMember } = require('../support/api');
const { openDeskInvoice, openInvoice } = require('../support/billingSteps');
const { test, expect } = require('../support/fixtures');
const { openCompanyPage, openDeskPage } = require('../support/memberSteps');
const { dropNextResponse } = require('../support/networkSteps');

test('a transfer whose response is lost pays two invoices once, and is reversed', async ({
  openPhone,
}) => {
  const member = await createMember();
  await createInvoice(member);
  const { number } = await createInvoice(member);
  const phone = await openDeskPage(openPhone, 'Clients');
  await openCompanyPage(phone, member);
  await phone.tapButton('Payment');
  await phone.fillFields({ 'Amount received': '400' });
  await dropNextResponse(phone, `/desk/companies/${member.companyId}/payments`);

  await phone.tapButton('Record $400.00');
  await phone.getText(/won't be saved twice/).waitFor();
  await phone.tapButton('Record $400.00');
  await phone.getText(/^\$400\.00 recorded on 2 invoices/).waitFor();

  await phone.tapButton('$98.40 Credit');
  await phone.tapButton('Left over from a payment');
  await phone.chooseMenuAction('Reverse this payment');
  await expect(
    phone.getText(new RegExp(`${number} will have \\$150.80 due`)),
  ).toBeVisible();
  await phone.tapButton('Reverse payment');
  await phone.getText('Had gone to').waitFor();
  await phone.tapButton(new RegExp(`${member.company}$`));
  await expect(phone.getButton('$301.60 Due')).toBeVisible();
});

test("a credit note lowers the member's amount due", async ({ openPhone }) => {
  const member = await createMember();
  const invoice = await createInvoice(member);
  const memberPhone = await openPhone(member);
  await openInvoice(memberPhone);
  const staffPhone = await openPhone(STAFF);
  await openDeskInvoice(staffPhone, invoice);

  await staffPhone.chooseMenuAction('Credit note');
  await staffPhone.fillFields({
    'Amount before tax': '40',
    Reason: 'Broken screen',
  });
  await staffPhone.tapButton('Issue credit note');

  await expect(memberPhone.getButton('Pay $104.40')).toBeVisible();
  await expect(memberPhone.getButton(/^CN-.*Broken screen/)).toBeVisible();
});
