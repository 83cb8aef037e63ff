const { createInvoice, createMember } = require('../support/api');
const { test, expect } = require('../support/fixtures');
const { openDeskSetting } = require('../support/memberSteps');

test('a questioned charge is answered with a credit note', async ({
  openPhone,
}) => {
  const member = await createMember();
  const invoice = await createInvoice(member);
  const memberPhone = await openPhone(member);
  await memberPhone.openTab('Billing');
  await memberPhone.tapButton('February 2027');
  await memberPhone.tapButton('Parking');
  await memberPhone.tapButton('Question this charge');
  await memberPhone.fillFields({ 'Your question': 'We have no car.' });
  await memberPhone.tapButton('Send to reception');
  const staffPhone = await openDeskSetting(openPhone, 'Help requests');
  await staffPhone.tapButton(invoice.number);

  await staffPhone.fillFields({ Message: 'Sorry, our mistake.' });
  await staffPhone.tapButton('Send');
  await staffPhone.tapButton('Credit note');
  await staffPhone.tapButton('Use all');
  await staffPhone.fillFields({ Reason: 'Billed by mistake' });
  await staffPhone.tapButton('Issue credit note');
  await staffPhone.tapButton('Mark resolved');

  await expect(memberPhone.getText('Sorry, our mistake.')).toBeVisible();
  await expect(memberPhone.getText('$34.80 credited')).toBeVisible();
  await expect(memberPhone.getText('Resolved')).toBeVisible();
});
