const { MAIN_MEMBER, STAFF, callApi, createMember } = require('../support/api');
const { startCall } = require('../support/callSteps');
const { test } = require('../support/fixtures');
const { createPhoneMessage } = require('../support/inboxSteps');
const { patchResponses } = require('../support/networkSteps');

const KEYBOARD_HEIGHT = 260;

test('log call', async ({ openPhone }) => {
  const phone = await openPhone(STAFF);
  // The demo booking starts at 11:00, later than the test clock.
  await patchResponses(phone, '**/call-context', () => ({
    location: { roomName: 'Studio', until: '2027-02-10T12:30:00-05:00' },
  }));
  await phone.tapButton('Log call');
  await phone.takeScreenshots('inbox-desk-log-call-search');
  await phone.goBack();
  await startCall(phone, MAIN_MEMBER);
  await phone.getButton('Marcus Webb').waitFor();
  await phone.takeScreenshots('inbox-desk-log-call');
  await phone.tapButton('Save and notify');
  await phone.takeScreenshots('inbox-desk-log-call-errors');
  const { width, height } = phone.page.viewportSize();
  await phone.page.setViewportSize({ width, height: height - KEYBOARD_HEIGHT });
  await phone.fillFields({ Caller: 'Mar' });
  await phone.getButton('Marcus Webb').scrollIntoViewIfNeeded();
  await phone.takeScreenshots('inbox-desk-log-call-keyboard');
  await phone.page.setViewportSize({ width, height });
  await phone.tapButton('Marcus Webb');
  await phone.takeScreenshots('inbox-desk-log-call-known-caller');
});

test('log call with long names', async ({ openPhone }) => {
  const member = await createMember({
    name: 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Torre',
    phone: '+44 (0)20 7946 0958 extension 4417',
  });
  await callApi(STAFF, `PATCH /desk/companies/${member.companyId}`, {
    greeting: 'Good morning, you have reached the office of Hart and partners.',
  });
  await createPhoneMessage(
    member,
    'The Metropolitan Chamber of Commerce, Industry and Tourism',
  );
  const phone = await openPhone(STAFF);
  await startCall(phone, member);
  await phone.getButton('The Metropolitan').waitFor();
  await phone.takeScreenshots('inbox-desk-log-call-long-names');
});
