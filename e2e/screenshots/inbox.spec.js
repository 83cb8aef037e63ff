const {
  MAIN_MEMBER,
  NEW_MEMBER,
  STAFF,
  callApi,
  createMember,
} = require('../support/api');
const { test } = require('../support/fixtures');
const { createMailNotice } = require('../support/inboxSteps');

test('phone messages', async ({ openPhone }) => {
  const phone = await openPhone(MAIN_MEMBER);
  await phone.openTab('Inbox');
  await phone.takeScreenshots('inbox-calls');
  await phone.tapButton('Priya Raman');
  await phone.takeScreenshots('inbox-call-replied');
  await phone.goBack();
  await phone.tapButton('Dana Whitfield');
  await phone.takeScreenshots('inbox-call-done');
  await phone.tapButton('Reply');
  await phone.takeScreenshots('inbox-reply');
  await phone.goBack();
  await phone.goBack();
  await phone.tapButton('Call instructions');
  await phone.takeScreenshots('inbox-instructions');
});

test('mail', async ({ openPhone }) => {
  const phone = await openPhone(MAIN_MEMBER);
  await phone.openTab('Inbox');
  await phone.openTab('Mail');
  await phone.takeScreenshots('inbox-mail');
  await phone.tapButton(/Forwarded/);
  await phone.takeScreenshots('inbox-mail-forwarded');
  await phone.goBack();
  await phone.tapButton(/Certified/);
  await phone.takeScreenshots('inbox-mail-scanned');
  await phone.tapButton('Page 1');
  await phone.takeScreenshots('inbox-scan-page');
  await phone.page.mouse.dblclick(160, 350, { delay: 30 });
  await phone.takeScreenshots('inbox-scan-zoomed');
  await phone.goBack();
  await phone.tapButton('Forward');
  await phone.takeScreenshots('inbox-forward');
});

test('mail requests and long names', async ({ openPhone }) => {
  const longName = 'The International Association of Independent Harbor Pilots';
  const member = await createMember();
  await createMailNotice(member, longName);
  await callApi(STAFF, 'POST /desk/phone-messages', {
    memberId: member.id,
    callerName: longName,
    text: 'Will call again.',
  });
  const phone = await openPhone(member);
  await phone.openTab('Inbox');
  await phone.tapButton(longName);
  await phone.takeScreenshots('inbox-call-long-name');
  await phone.goBack();
  await phone.openTab('Mail');
  await phone.tapButton(longName);
  await phone.takeScreenshots('inbox-mail-waiting');
  await phone.tapButton('Discard');
  await phone.takeScreenshots('inbox-discard');
  await phone.tapButton('Ask to discard');
  await phone.getButton('Withdraw request').waitFor();
  await phone.takeScreenshots('inbox-mail-requested');
});

test('empty inbox', async ({ openPhone }) => {
  const phone = await openPhone(NEW_MEMBER);
  await phone.openTab('Inbox');
  await phone.openTab('Mail');
  await phone.takeScreenshots('inbox-empty');
  await phone.openTab('Phone messages');
  await phone.tapButton('Call instructions');
  await phone.takeScreenshots('inbox-instructions-empty');
});
