const {
  STAFF,
  callApi,
  createBooking,
  createInvoice,
  createMember,
} = require('../support/api');
const { openInvoice } = require('../support/billingSteps');
const { openRoomDay, tapRange } = require('../support/bookingSteps');
const { test, expect } = require('../support/fixtures');
const {
  createMailNotice,
  createPhoneMessage,
  openMailLog,
  searchMailLog,
} = require('../support/inboxSteps');
const { openDeskMember } = require('../support/memberSteps');
const {
  delayResponses,
  dropNextResponse,
  holdNextRequest,
  holdRequestsUntil,
} = require('../support/networkSteps');
const {
  enableAirplaneMode,
  waitUntilCached,
} = require('../support/offlineSteps');

const DOUBLE_TAP_INTERVAL_MS = 300;

async function listCalls(member) {
  return (await callApi(member, 'GET /phone-messages')).items;
}

test("a stale form keeps a colleague's reassignment", async ({ openPhone }) => {
  const member = await createMember();
  const newOwner = await createMember({ name: 'Ben Ortiz' });
  const { id, callerName, text } = await createPhoneMessage(member, 'Lena Fox');
  const phone = await openDeskMember(openPhone, member);
  await phone.tapButton('Calls');
  await phone.tapButton(/Lena Fox/);
  await phone.tapButton('Edit or reassign');
  await phone.fillFields({ Message: 'Urgent' });
  await callApi(STAFF, `PUT /desk/phone-messages/${id}`, {
    memberId: newOwner.id,
    callerName,
    text,
  });
  await delayResponses(phone, `**/phone-messages/${id}`, 500);

  await phone.tapButton('Save');
  await expect(phone.getText(/^Member: Ben Ortiz/)).toBeVisible();
  await phone.tapButton('Save changes');

  await expect(phone.getText('Call saved for Ben Ortiz')).toBeVisible();
  expect(await listCalls(newOwner)).toMatchObject([{ text: 'Urgent' }]);
});

test('an edited retry after a lost response logs one call', async ({
  openPhone,
}) => {
  const member = await createMember();
  const phone = await openDeskMember(openPhone, member);
  await phone.tapButton('Log call');
  await phone.fillFields({ Caller: 'Lena Fox', Message: 'First' });
  await dropNextResponse(phone, '/desk/phone-messages');
  await phone.tapButton('Save');
  await expect(phone.getText(/won't be saved twice/)).toBeVisible();

  await phone.fillFields({ Message: 'Second' });
  await phone.tapButton('Save');

  await expect(phone.getText('This was already saved')).toBeVisible();
  expect(await listCalls(member)).toMatchObject([{ text: 'First' }]);
});

test('a save that fails after Back can be sent again', async ({
  openPhone,
}) => {
  const member = await createMember();
  const phone = await openDeskMember(openPhone, member);
  await phone.tapButton('Log call');
  await phone.fillFields({ Caller: 'Lena Fox', Message: 'Call back' });
  const failRequest = await holdNextRequest(phone, '/desk/phone-messages');
  await phone.tapButton('Save');
  await phone.goBack();
  await phone.getButton('Log call').waitFor();

  await failRequest();
  await phone.tapButton('Try again');

  await expect(phone.getText(/^Call logged/)).toBeVisible();
  expect(await listCalls(member)).toHaveLength(1);
});

test("a double tap collects one member's mail", async ({ openPhone }) => {
  const members = [await createMember(), await createMember()];
  const sender = members[0].id;
  for (const member of members) await createMailNotice(member, sender);
  const phone = await openPhone(STAFF);
  await openMailLog(phone);
  await searchMailLog(phone, sender);
  await phone.getText('2 items for 2 members').waitFor();
  await delayResponses(phone, '**/collect', 50);
  await phone.getButton('Mark collected').click({ trial: true });
  const { x, y } = await phone.getButton('Mark collected').boundingBox();

  await phone.page.mouse.click(x + 20, y + 20, {
    clickCount: 2,
    delay: DOUBLE_TAP_INTERVAL_MS / 2,
  });

  await expect(phone.getButton('Undo')).toBeEnabled();
  const { items } = await callApi(
    STAFF,
    `GET /desk/mail-notices?query=${sender}`,
  );
  expect(items).toHaveLength(1);
});

test('Reserve refuses a price that rose after it was shown', async ({
  openPhone,
}) => {
  const member = await createMember();
  const roomName = 'Studio';
  const phone = await openPhone(member);

  await openRoomDay(phone, { roomName, date: '2027-02-27' });
  await tapRange(phone, { start: '09:00', end: '12:00' });
  await expect(phone.getText('No extra charge')).toBeVisible();
  await holdRequestsUntil(phone, '/bookings/preview', '/bookings');
  await createBooking(member, {
    roomName,
    date: '2027-02-26',
    start: '08:00',
    end: '16:00',
  });

  await phone.tapButton('Reserve');

  await expect(phone.getText('$20.00 plus tax')).toBeVisible();
  expect((await callApi(member, 'GET /bookings')).items).toHaveLength(1);
});

test('a paid invoice never reads Unpaid offline', async ({ openPhone }) => {
  const member = await createMember();
  const invoice = await createInvoice(member);
  const phone = await openPhone(member);
  await openInvoice(phone, invoice.number);
  await expect(phone.getText('Day office')).toBeVisible();
  await phone.goBack();
  await delayResponses(phone, '**/invoices', 500);
  await callApi(STAFF, `POST /desk/invoices/${invoice.id}/payments`, {
    amount: invoice.total,
    method: 'cash',
  });
  await waitUntilCached(phone, 'cash');

  await enableAirplaneMode(phone);
  await openInvoice(phone, invoice.number);

  await expect(phone.getText('Cash')).toBeVisible();
  await expect(phone.getText('Unpaid')).toBeHidden();
});
