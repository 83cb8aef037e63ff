const { STAFF, callApi, createMember } = require('../support/api');
const { test } = require('../support/fixtures');
const {
  createMailNotice,
  openCallLog,
  openMailLog,
  pickPhoto,
  searchMailLog,
} = require('../support/inboxSteps');

let phone;

test.beforeEach(async ({ openPhone }) => {
  phone = await openPhone(STAFF);
  await phone.openTab('Desk');
});

test('call log', async () => {
  await openCallLog(phone);
  await phone.takeScreenshots('inbox-desk-calls');
  await phone.openTab('Replies');
  await phone.takeScreenshots('inbox-desk-replies');
  await phone.tapButton(/Priya Raman/);
  await phone.takeScreenshots('inbox-desk-call');
  await phone.tapButton('Edit or reassign');
  await phone.takeScreenshots('inbox-desk-edit-call');
});

test('mail log', async () => {
  await openMailLog(phone);
  await phone.openTab('Flagged');
  await phone.tapButton(/Zoning Board/);
  await phone.takeScreenshots('inbox-desk-flagged');
  await phone.goBack();
  await phone.openTab('History');
  await phone.takeScreenshots('inbox-desk-history');
  await searchMailLog(phone, 'zzz');
  await phone.getText('No mail found').waitFor();
  await phone.takeScreenshots('inbox-desk-no-results');
});

test('mail request queue', async () => {
  await openMailLog(phone);
  await phone.openTab('Requests');
  await phone.takeScreenshots('inbox-desk-requests');
  await phone.tapButton(/State University/);
  await pickPhoto(phone, 'mail-scan-1.png');
  await phone.getButton('Page 1').waitFor();
  await phone.takeScreenshots('inbox-desk-scan');
  await phone.goBack();
  await phone.tapButton(/Circuit Supply/);
  await phone.takeScreenshots('inbox-desk-forward');
  await phone.tapButton('Mark forwarded');
  await phone.takeScreenshots('inbox-desk-tracking');
});

test('long names', async () => {
  const longName = 'The Metropolitan Chamber of Commerce, Industry and Tourism';
  const member = await createMember({
    name: 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Torre',
  });
  await createMailNotice(member, longName);
  await callApi(STAFF, 'POST /desk/phone-messages', {
    memberId: member.id,
    callerName: longName,
    callerNumber: '+44 (0)20 7946 0958 extension 4417',
    text: 'Asks whether the delegation can visit on Thursday. '.repeat(6),
  });
  await openCallLog(phone);
  await phone.takeScreenshots('inbox-desk-calls-long-names');
  await phone.tapButton(/Metropolitan/);
  await phone.takeScreenshots('inbox-desk-call-long-names');
  await phone.tapButton('Delete');
  await phone.takeScreenshots('inbox-desk-delete-call');
  await phone.tapButton('Keep it');
  await phone.goBack();
  await openMailLog(phone);
  await searchMailLog(phone, member.company);
  await phone.takeScreenshots('inbox-desk-mail-long-names');
  await phone.tapButton(/Metropolitan/);
  await phone.takeScreenshots('inbox-desk-notice-long-names');
});
