const { STAFF, createMember } = require('../support/api');
const { test, expect } = require('../support/fixtures');

let member;
let memberPhone;
let staffPhone;

test.beforeEach(async ({ openPhone }) => {
  member = await createMember();
  memberPhone = await openPhone(member);
  staffPhone = await openPhone(STAFF);
  await memberPhone.openTab('Inbox');
  await staffPhone.openTab('Desk');
});

test('a logged package appears in Mail without a reload', async () => {
  await memberPhone.openTab('Mail');
  await expect(memberPhone.getText('No mail waiting')).toBeVisible();

  await staffPhone.tapButton('Log mail');
  await staffPhone.chooseMember(member);
  await staffPhone.chooseOption('Package');
  await staffPhone.tapButton('Save and notify Zoe');

  await expect(memberPhone.getButton(/Package.*Waiting/)).toBeVisible();
});

test('opening a logged call clears the unread badge', async () => {
  await staffPhone.tapButton('Log call');
  await staffPhone.chooseMember(member);
  await staffPhone.fillFields({
    Caller: 'Marcus Webb',
    Message: 'Please call back.',
  });
  await staffPhone.tapButton('Save and notify Zoe');
  await expect(memberPhone.getControl('tab', 'Inbox, 1 unread')).toBeVisible();

  await memberPhone.tapButton('Marcus Webb');
  await expect(memberPhone.getText('Received')).toBeVisible();

  await memberPhone.goBack();
  await expect(memberPhone.getControl('tab', /^Inbox$/)).toBeVisible();
});
