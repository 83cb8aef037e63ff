const { randomUUID } = require('node:crypto');
const { callApi, createMember } = require('../support/api');
const {
  createMessages,
  openChatFromDirectory,
  searchDirectory,
  sendFirstMessage,
} = require('../support/communitySteps');
const { test, expect } = require('../support/fixtures');

test('Check 11: Directory visibility', async ({ openPhone }) => {
  const surname = `Vale${randomUUID().slice(0, 6)}`;
  const member = await createMember({ name: `Iris ${surname}` });
  const searcherPhone = await openPhone(await createMember());
  await searcherPhone.openTab('Community');
  await searchDirectory(searcherPhone, surname);
  await expect(searcherPhone.getText('1 member')).toBeVisible();

  const memberPhone = await openPhone(member);
  await memberPhone.tapButton('Profile and settings');
  await memberPhone.getControl('switch', 'Listed in directory').click();
  await expect
    .poll(() => callApi(member, 'GET /me'))
    .toMatchObject({ listed: false });
  await searchDirectory(searcherPhone, member.name);

  await expect(searcherPhone.getText('No members found')).toBeVisible();
});

test('a skill leads to a chat with someone who has it', async ({
  openPhone,
}) => {
  const phone = await openPhone(await createMember());
  await phone.openTab('Community');

  await phone.getControl('checkbox', 'Tax, 3 members').click();
  await expect(phone.getText('3 members')).toBeVisible();
  await phone.tapButton('Message Ben Kowalski');

  await expect(phone.getControl('textbox', 'Message')).toBeVisible();
});

test('two members chat live', async ({ openPhone }) => {
  const recipient = await createMember({ name: 'Leo Park' });
  const senderPhone = await openPhone(await createMember());
  const recipientPhone = await openPhone(recipient);
  await recipientPhone.openTab('Community');
  await openChatFromDirectory(senderPhone, recipient);

  await sendFirstMessage(senderPhone, 'Coffee at ten?');
  await expect(
    recipientPhone.getControl('tab', 'Community, 1 unread'),
  ).toBeVisible();

  await recipientPhone.tapButton('Chats, 1 unread');
  await recipientPhone.tapButton('Zoe Hart · 1 unread · Coffee at ten?');
  await expect(senderPhone.getText(/· Read$/)).toBeVisible();

  await sendFirstMessage(recipientPhone, 'See you in the lounge.');
  await expect(senderPhone.getText('See you in the lounge.')).toBeVisible();

  await recipientPhone.goBack();
  await recipientPhone.goBack();
  await expect(recipientPhone.getControl('tab', /^Community$/)).toBeVisible();
});

test('a long thread opens at its end and scrolls back to its start', async ({
  openPhone,
}) => {
  const [member, partner] = [await createMember(), await createMember()];
  await createMessages(
    partner,
    member,
    Array.from({ length: 60 }, (_, index) => `Note ${index + 1}`),
  );
  const phone = await openPhone(member);
  await openChatFromDirectory(phone, partner);
  await expect(phone.getText('Note 60')).toBeInViewport();

  await phone.getText('Note 60').hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, -600);
    await expect(phone.getText('Note 1')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });

  await sendFirstMessage(phone, 'All read.');
  await expect(phone.getButton('You: All read.')).toBeInViewport();
});
