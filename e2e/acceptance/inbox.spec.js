const { STAFF, createMember } = require('../support/api');
const { startCall } = require('../support/callSteps');
const { test, expect } = require('../support/fixtures');
const {
  createMailNotice,
  createPhoneMessage,
  openCallLog,
  openMailLog,
  pickPhoto,
  searchMailLog,
  searchRecipients,
} = require('../support/inboxSteps');
const {
  tapPush,
  waitForPushRegistration,
  waitForPushes,
} = require('../support/pushSteps');

/** Opens a new member's Inbox and the Desk. `name` tells the member apart in the Desk's shared logs. */
async function openPhones(openPhone, name) {
  const member = await createMember({ name });
  const memberPhone = await openPhone(member);
  const staffPhone = await openPhone(STAFF);
  await memberPhone.openTab('Inbox');
  await staffPhone.openTab('Desk');
  return { member, memberPhone, staffPhone };
}

/** Like openPhones, with a waiting letter open on the member's phone and the requests on the Desk. */
async function openLetter(openPhone, name) {
  const { member, memberPhone, staffPhone } = await openPhones(openPhone, name);
  await createMailNotice(member, 'Tax Office');
  await memberPhone.openTab('Mail');
  await memberPhone.tapButton('Tax Office');
  await openMailLog(staffPhone);
  await staffPhone.openTab('Requests');
  return { memberPhone, staffPhone };
}

test('Check 10: Mail notice', async ({ openPhone }) => {
  const { member, memberPhone, staffPhone } = await openPhones(
    openPhone,
    'Iris Bell',
  );
  await waitForPushRegistration(memberPhone);
  await memberPhone.openTab('Mail');
  await expect(memberPhone.getText('No mail waiting')).toBeVisible();

  await staffPhone.tapButton('Log mail');
  await staffPhone.openTab('Package');
  await staffPhone.tapButton('Add photo');
  await pickPhoto(staffPhone, 'mail-package.jpg');
  await staffPhone.page.getByRole('dialog').waitFor({ state: 'hidden' });
  await searchRecipients(staffPhone, member.company);
  await staffPhone.tapButton('Log package for Iris Bell');

  const [push] = await waitForPushes(memberPhone);
  expect(push.body).toBe('Mail received: package');
  await expect(memberPhone.getButton(/Package.*Waiting/)).toBeVisible();

  await staffPhone.tapButton('Done');
  await openMailLog(staffPhone);
  await searchMailLog(staffPhone, member.company);
  await staffPhone.getText('1 item for 1 member').waitFor();
  await staffPhone.tapButton('Mark collected: Iris Bell');

  await expect(memberPhone.getButton(/Package.*Collected/)).toBeVisible();
  await tapPush(memberPhone, push);
  await expect(memberPhone.getButton('View photo')).toBeVisible();
});

test("Log call shows the member's call instructions", async ({ openPhone }) => {
  const { member, memberPhone, staffPhone } = await openPhones(
    openPhone,
    'Una Cole',
  );
  await memberPhone.tapButton('Call instructions');
  await memberPhone.fillFields({
    'When someone calls': 'Put the bank through',
  });
  await memberPhone.tapButton('Save instructions');

  await startCall(staffPhone, member);

  await expect(staffPhone.getText('Put the bank through')).toBeVisible();
});

test('a logged call is unread until the member opens it', async ({
  openPhone,
}) => {
  const { member, memberPhone, staffPhone } = await openPhones(
    openPhone,
    'Tess Cole',
  );
  await startCall(staffPhone, member);
  await staffPhone.fillFields({
    Caller: 'Marcus Webb',
    Message: 'Please call back.',
  });

  await staffPhone.tapButton('Save and notify Tess');

  await expect(memberPhone.getControl('tab', 'Inbox, 1 unread')).toBeVisible();
  await memberPhone.tapButton('Marcus Webb');
  await memberPhone.goBack();
  await expect(memberPhone.getControl('tab', /^Inbox$/)).toBeVisible();
});

test('the member sees when reception has passed on a reply', async ({
  openPhone,
}) => {
  const { member, memberPhone, staffPhone } = await openPhones(
    openPhone,
    'Vera Cole',
  );
  await createPhoneMessage(member, 'Marcus Webb');
  await memberPhone.tapButton('Marcus Webb');
  await memberPhone.tapButton('Reply');
  await memberPhone.fillFields({ 'Your reply': "I'll call at 15:00" });
  await memberPhone.tapButton('Send to reception');
  await openCallLog(staffPhone);
  await staffPhone.openTab('Replies');
  await expect(staffPhone.getText("I'll call at 15:00")).toBeVisible();

  await staffPhone.tapButton('Mark done: Vera Cole');

  await expect(staffPhone.getButton(/→ Vera Cole/)).toBeHidden();
  await expect(memberPhone.getText(/^Done today at/)).toBeVisible();
});

test('a withdrawn request leaves the Desk', async ({ openPhone }) => {
  const { memberPhone, staffPhone } = await openLetter(openPhone, 'Yara Adler');
  await memberPhone.tapButton('Discard');
  await memberPhone.tapButton('Ask to discard');
  await expect(staffPhone.getButton('Yara Adler')).toBeVisible();

  await memberPhone.tapButton('Withdraw request');

  await expect(staffPhone.getButton('Yara Adler')).toBeHidden();
});

test('reception scans mail on request', async ({ openPhone }) => {
  const { memberPhone, staffPhone } = await openLetter(openPhone, 'Wren Adler');
  await memberPhone.tapButton('Scan');

  await staffPhone.tapButton(/^Wren Adler.*Scan requested/);
  await pickPhoto(staffPhone, 'mail-scan-1.png');
  await staffPhone.tapButton('Send scan to Wren');

  await expect(memberPhone.getButton('Page 1')).toBeVisible();
});

test('reception forwards mail on request', async ({ openPhone }) => {
  const { memberPhone, staffPhone } = await openLetter(openPhone, 'Xena Adler');
  await memberPhone.tapButton('Forward');
  await memberPhone.fillFields({ Address: '7 Elm Street, Dover' });
  await memberPhone.tapButton('Ask to forward');

  await staffPhone.tapButton('Xena Adler');
  await staffPhone.tapButton('Mark forwarded');
  await expect(staffPhone.getText('7 Elm Street, Dover')).toBeVisible();
  await staffPhone.fillFields({ 'Tracking number': '1Z999' });
  await staffPhone.tapButton('Save and notify Xena');

  await expect(memberPhone.getText('Forwarded')).toBeVisible();
  await expect(memberPhone.getText('1Z999')).toBeVisible();
});
