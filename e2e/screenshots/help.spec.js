const {
  MAIN_MEMBER,
  STAFF,
  callApi,
  createInvoice,
  createMember,
} = require('../support/api');
const { API_URL } = require('../support/environment');
const { test } = require('../support/fixtures');
const { pickPhoto } = require('../support/inboxSteps');
const { openDeskSetting } = require('../support/memberSteps');

test('announcements', async ({ openPhone }) => {
  const phone = await openPhone(MAIN_MEMBER);
  await phone.getButton('Elevator').waitFor();
  await phone.takeScreenshots('help-home');
  await phone.tapButton('Elevator');
  await phone.takeScreenshots('help-announcements');
});

test('announcing', async ({ openPhone }) => {
  const phone = await openPhone(STAFF);
  await phone.tapButton('Announce');
  await phone.takeScreenshots('help-desk-announcements');
  await phone.tapButton('End now');
  await phone.takeScreenshots('help-desk-announcement-end');
  await phone.tapButton('Keep it');
  await phone.tapButton('New announcement');
  await phone.fillFields({
    Title: 'Water is off until noon',
    Message: 'A plumber is replacing the main valve.',
  });
  await phone.getControl('switch', 'Choose when it ends').click();
  await phone.takeScreenshots('help-desk-announcement-new');
  await phone.tapButton('Send to everyone');
  await phone.takeScreenshots('help-desk-announcement-confirm');
});

test('tickets as to-dos', async ({ openPhone }) => {
  const phone = await openPhone(STAFF);
  await phone.tapButton('Show all');
  await phone.getButton('The printer').scrollIntoViewIfNeeded();
  await phone.takeScreenshots('help-desk-todos');
});

test('a questioned charge', async ({ openPhone }) => {
  const phone = await openPhone(MAIN_MEMBER);
  await phone.tapButton('Help');
  await phone.takeScreenshots('help-tickets');
  await phone.tapButton('INV-');
  await phone.takeScreenshots('help-charge');
  await phone.tapButton('Extra');
  await phone.takeScreenshots('help-invoice');
  await phone.tapButton('Extra');
  await phone.takeScreenshots('help-invoice-line');
  await phone.tapButton('Question this charge');
  await phone.takeScreenshots('help-charge-new');
});

test('asking for help', async ({ openPhone }) => {
  const phone = await openPhone(await createMember());
  await phone.tapButton('Help');
  await phone.takeScreenshots('help-tickets-empty');
  await phone.tapButton('Ask for help');
  await phone.fillFields({
    'What do you need?': "The Studio's screen stays black.",
  });
  await pickPhoto(phone, 'room-studio.jpg');
  await phone.takeScreenshots('help-ticket-new');
  await phone.tapButton('Send to reception');
  await phone.getButton('Open photo').waitFor();
  await phone.takeScreenshots('help-ticket');
  await phone.page.route(
    `${API_URL}/tickets/*/messages`,
    route =>
      route.fulfill({ status: 429, json: { code: 'too_many_messages' } }),
    { times: 1 },
  );
  await phone.fillFields({ Message: 'I tried another cable.' });
  await phone.tapButton(/^Send$/);
  await phone.takeScreenshots('help-ticket-refused');
  await phone.page.context().setOffline(true);
  await phone.takeScreenshots('help-ticket-offline');
});

test('answering with a credit note @last', async ({ openPhone }) => {
  const member = await createMember({
    name: 'Maximiliana Featherstonehaugh-Cholmondeley de la Santa Cruz',
  });
  const invoice = await createInvoice(member, {
    lines: [
      {
        description: 'Fit-out of the fourth floor',
        quantity: '1',
        unitPrice: '1250000.00',
      },
    ],
  });
  const lineId = invoice.lines[0].id;
  const ticket = await callApi(member, 'POST /tickets', {
    text: 'The quote did not include the kitchen.',
    lineId,
  });
  await callApi(STAFF, `POST /desk/tickets/${ticket.id}/messages`, {
    text: "Sorry about that. I've taken it off.",
  });
  await callApi(STAFF, `POST /desk/invoices/${invoice.id}/credit-notes`, {
    subtotal: '40000.00',
    reason: 'Kitchen',
    lineId,
  });
  const staffPhone = await openDeskSetting(openPhone, 'Help requests');
  await staffPhone.takeScreenshots('help-desk-tickets');
  await staffPhone.tapButton(invoice.number);
  await staffPhone.takeScreenshots('help-desk-charge');
  await staffPhone.tapButton('Mark resolved');
  const memberPhone = await openPhone(member);
  await memberPhone.tapButton('Help');
  await memberPhone.tapButton(invoice.number);
  await memberPhone.takeScreenshots('help-charge-credited');
});
