const { STAFF, callApi, createMember } = require('../support/api');
const { test, expect } = require('../support/fixtures');
const {
  createMailNotice,
  createPhoneMessage,
} = require('../support/inboxSteps');
const { openDeskMember } = require('../support/memberSteps');
const {
  dropNextResponse,
  holdNextRequest,
} = require('../support/networkSteps');

async function fillCallForm(openPhone) {
  const phone = await openDeskMember(openPhone, await createMember());
  await phone.tapButton('Log call');
  await phone.fillFields({ Caller: 'Lena Fox', Message: 'Call back' });
  return phone;
}

test("conflict with a colleague's edit", async ({ openPhone }) => {
  const member = await createMember();
  const { id, text } = await createPhoneMessage(member, 'Lena Fox');
  const phone = await openDeskMember(openPhone, member);
  await phone.tapButton('Calls');
  await phone.tapButton(/Lena Fox/);
  await phone.tapButton('Edit or reassign');
  await phone.fillFields({ Message: 'Urgent' });
  await callApi(STAFF, `PUT /desk/phone-messages/${id}`, {
    memberId: member.id,
    callerName: 'Lena Foxworth',
    text,
  });
  await phone.tapButton('Save');
  await phone.takeScreenshots('write-conflict');
});

test('lost response', async ({ openPhone }) => {
  const phone = await fillCallForm(openPhone);
  await dropNextResponse(phone, '/desk/phone-messages');
  await phone.tapButton('Save');
  await phone.takeScreenshots('write-outcome-unknown');
  await phone.fillFields({ Message: 'Call back today' });
  await phone.tapButton('Save');
  await phone.takeScreenshots('write-already-saved');
});

test('failure after Back', async ({ openPhone }) => {
  const phone = await fillCallForm(openPhone);
  const failRequest = await holdNextRequest(phone, '/desk/phone-messages');
  await phone.tapButton('Save');
  await phone.goBack();
  await phone.getButton('Log call').waitFor();
  await failRequest();
  await phone.takeScreenshots('write-failed-after-back');
});

test('undo', async ({ openPhone }) => {
  const member = await createMember();
  await createMailNotice(member, 'Tax Office');
  const phone = await openDeskMember(openPhone, member);
  await phone.tapButton('Mail');
  await phone.tapButton('Mark collected');
  await expect(phone.getButton('Undo')).toBeVisible();
  await phone.takeScreenshots('write-undo');
});
