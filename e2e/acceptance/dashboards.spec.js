const {
  RECEPTIONIST,
  STAFF,
  callApi,
  createInvoice,
  createMember,
} = require('../support/api');
const { startCall } = require('../support/callSteps');
const { test, expect } = require('../support/fixtures');
const { openDeskScreen } = require('../support/memberSteps');
const { startTapCounter } = require('../support/tapCounter');

// What the keyboard leaves of a 320-point phone.
const KEYBOARD_VIEWPORT = { width: 320, height: 400 };
const GREETING = 'Hart and partners, how may I help you?';
const CALLER_NAMES = [
  'Marcus Webb',
  'Priya Raman',
  'Dana Whitfield',
  'Helen Marsh',
  'Carlos Mendes',
];

test('five calls from known callers take at most 25 taps', async ({
  openPhone,
}) => {
  const member = await createMember();
  const callers = CALLER_NAMES.map((callerName, index) => ({
    callerName,
    callerNumber: `555 010${index}`,
  }));
  await callApi(STAFF, `PATCH /desk/companies/${member.companyId}`, {
    greeting: GREETING,
  });
  for (const caller of callers)
    await callApi(STAFF, 'POST /desk/phone-messages', {
      memberId: member.id,
      text: 'An earlier call',
      ...caller,
    });
  const phone = await openPhone(RECEPTIONIST, { viewport: KEYBOARD_VIEWPORT });
  const getTapCount = await startTapCounter(phone);

  for (const { callerName } of callers) {
    await startCall(phone, member);
    await expect(phone.getText(`“${GREETING}”`)).toBeInViewport({ ratio: 1 });
    await phone.tapButton(callerName);
    await expect(
      phone.page.getByRole('textbox', { name: 'Message' }),
    ).toBeFocused();
    await expect(phone.getButton('Please call back')).toBeInViewport();
    await phone.tapButton('Please call back');
    await phone.tapButton('Save and notify');
  }

  await expect(phone.getButton('Log call')).toBeVisible();
  expect(await getTapCount()).toBeLessThanOrEqual(25);
  const { items } = await callApi(member, 'GET /phone-messages');
  expect(items.slice(0, callers.length).reverse()).toMatchObject(
    callers.map(caller => ({ ...caller, text: 'Please call back' })),
  );
});

test("the Desk's search opens an invoice by its number", async ({
  openPhone,
}) => {
  const invoice = await createInvoice(await createMember());
  const phone = await openDeskScreen(openPhone, 'Search');

  await phone.fillFields({ 'Person, company or invoice': invoice.number });
  await phone.tapButton(new RegExp(invoice.number));

  await expect(phone.getText('Day office')).toBeVisible();
});

test("Home's Pay now opens the older of two open invoices", async ({
  openPhone,
}) => {
  const member = await createMember();
  const olderInvoice = await createInvoice(member);
  await createInvoice(member);
  const phone = await openPhone(member);

  await phone.tapButton('Pay now');

  await expect(
    phone.getText(`${olderInvoice.number} · February 2027`),
  ).toBeVisible();
});
