const {
  MAIN_MEMBER,
  NEW_MEMBER,
  callApi,
  createMember,
} = require('../support/api');
const {
  createMessages,
  openChatFromDirectory,
  searchDirectory,
  sendMessage,
} = require('../support/communitySteps');
const { test } = require('../support/fixtures');
const { openDeskSetting } = require('../support/memberSteps');

test('directory', async ({ openPhone }) => {
  const phone = await openPhone(MAIN_MEMBER);
  await phone.openTab('Community');
  await phone.takeScreenshots('community-directory');
  await phone.getControl('checkbox', 'Design').click();
  await phone.takeScreenshots('community-skill');
  await searchDirectory(phone, 'harbor');
  await phone.takeScreenshots('community-search-staff');
  await searchDirectory(phone, 'd');
  await phone.takeScreenshots('community-search-hint');
  await searchDirectory(phone, 'zzz');
  await phone.takeScreenshots('community-search-empty');
  await searchDirectory(phone, 'design');
  await phone.takeScreenshots('community-search');
  await phone.tapButton('José Núñez');
  await phone.takeScreenshots('community-profile');
});

test('directory offline', async ({ openPhone }) => {
  const phone = await openPhone(MAIN_MEMBER);
  await phone.openTab('Community');
  await phone.getText('New here').waitFor();
  await phone.page.context().setOffline(true);
  await phone.takeScreenshots('community-offline');
});

test('chats', async ({ openPhone }) => {
  const phone = await openPhone(MAIN_MEMBER);
  await phone.openTab('Community');
  await phone.tapButton('Chats');
  await phone.takeScreenshots('chat-list');
  await phone.tapButton('José Núñez ·');
  await phone.takeScreenshots('chat-thread');
  await phone.page.context().setOffline(true);
  await phone.takeScreenshots('chat-offline');
});

test('no chats', async ({ openPhone }) => {
  const phone = await openPhone(NEW_MEMBER);
  await phone.openTab('Community');
  await phone.tapButton('Chats');
  await phone.takeScreenshots('chat-list-empty');
  await phone.tapButton('Browse members');
  await openChatFromDirectory(phone, { company: 'Faro Studio' });
  await phone.takeScreenshots('chat-thread-empty');
});

test('delete, report and block', async ({ openPhone }) => {
  const member = await createMember();
  const partner = await createMember({
    name: 'Maximiliana Featherstonehaugh-Wolfeschlegel de la Torre',
  });
  await createMessages(partner, member, ['Buy ten, get one free!']);
  await createMessages(member, partner, ['Wrong chat, sorry.']);
  await callApi(partner, `PUT /blocks/${member.id}`);
  const phone = await openPhone(member);
  await openChatFromDirectory(phone, partner);
  await phone.tapButton('You: Wrong chat');
  await phone.takeScreenshots('chat-message-actions');
  await phone.tapButton('Delete message');
  await phone.tapButton('Delete for both');
  await phone.tapButton('Buy ten');
  await phone.tapButton('Report message');
  await phone.chooseOption('Spam');
  await phone.takeScreenshots('chat-report');
  await phone.tapButton('Close');
  await sendMessage(phone, 'No, thank you.');
  await phone.takeScreenshots('chat-community-rules');
  await phone.tapButton('Agree and send');
  await phone.takeScreenshots('chat-failed-send');
  await phone.tapButton('More actions');
  await phone.takeScreenshots('chat-options');
  await phone.tapButton('Block');
  await phone.takeScreenshots('chat-block-dialog');
  await phone.tapButton('Block member');
  await phone.takeScreenshots('chat-blocked');
  await phone.goBack();
  await phone.takeScreenshots('community-profile-long-name');
  await phone.goBack();
  await phone.takeScreenshots('community-search-long-name');
  await phone.tapButton('Chats');
  await phone.takeScreenshots('chat-list-long-name');
});

test('blocked members', async ({ openPhone }) => {
  const member = await createMember();
  const blockedMember = await createMember({ name: 'Leo Park' });
  await callApi(member, `PUT /blocks/${blockedMember.id}`);
  const phone = await openPhone(member);
  await phone.tapButton('Profile and settings');
  await phone.tapButton('Blocked members');
  await phone.takeScreenshots('community-blocked');
  await phone.tapButton('Unblock');
  await phone.takeScreenshots('community-blocked-empty');
});

test('desk reports', async ({ openPhone }) => {
  const phone = await openDeskSetting(openPhone, 'Reported messages');
  await phone.takeScreenshots('community-desk-reports');
});
