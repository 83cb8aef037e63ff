const { MAIN_MEMBER, STAFF, callApi, createMember } = require('../support/api');
const { API_URL } = require('../support/environment');
const { test } = require('../support/fixtures');
const {
  openMailLog,
  pickPhoto,
  searchMailLog,
  searchRecipients,
} = require('../support/inboxSteps');
const { openDeskScreen } = require('../support/memberSteps');

const KEYBOARD_HEIGHT = 293;

test('log mail', async ({ openPhone }) => {
  const phone = await openDeskScreen(openPhone, 'Log mail');
  await phone.takeScreenshots('mail-log-recent');
  await phone.openTab('Package');
  await phone.tapButton('One more');
  await phone.tapButton('From Tax Office');
  await phone.tapButton('Add photo');
  await phone.takeScreenshots('mail-log-photo');
  await pickPhoto(phone, 'mail-package.jpg');
  await phone.page.getByRole('dialog').waitFor({ state: 'hidden' });
  await searchRecipients(phone, 'north');
  await phone.takeScreenshots('mail-log-search');
  await searchRecipients(phone, 'quinn');
  await phone.tapButton('Log 2 packages');
  await phone.takeScreenshots('mail-log-logged');
  const { width, height } = phone.page.viewportSize();
  await phone.page.setViewportSize({ width, height: height - KEYBOARD_HEIGHT });
  await phone.takeScreenshots('mail-log-above-keyboard');
  await searchRecipients(phone, 'north');
  await phone.takeScreenshots('mail-log-above-keyboard-search');
});

test('log mail with long names and failures', async ({ openPhone }) => {
  const member = await createMember({
    name: 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Torre',
  });
  const colleague = await createMember({
    name: 'Tom Baker',
    company: undefined,
    companyId: member.companyId,
  });
  await callApi(STAFF, `PATCH /desk/members/${colleague.id}`, {
    endDate: '2027-02-05',
  });
  await callApi(member, 'PUT /mail-instruction', { action: 'scan' });
  const phone = await openDeskScreen(openPhone, 'Log mail');
  await searchRecipients(phone, 'zzz');
  await phone.takeScreenshots('mail-log-no-results');
  await searchRecipients(phone, member.company);
  const pendingRoute = new Promise(resolve =>
    phone.page.route(`${API_URL}/desk/mail-notices`, resolve),
  );
  await phone.tapButton('Log letter');
  await phone.takeScreenshots('mail-log-sending');
  await (await pendingRoute).fulfill({ status: 500 });
  await phone.takeScreenshots('mail-log-failed');
  await phone.tapButton('Review');
  await phone.takeScreenshots('mail-log-review');
  await phone.tapButton('Close');
  await phone.page.context().setOffline(true);
  await phone.takeScreenshots('mail-log-offline');
  await phone.tapButton('Done');
  await phone.takeScreenshots('mail-log-leave');
});

test('parcel', async ({ openPhone }) => {
  const phone = await openPhone(STAFF);
  await openMailLog(phone);
  await phone.takeScreenshots('mail-waiting');
  await searchMailLog(phone, 'Coastal Mutual');
  await phone.getText('1 item for 1 member').waitFor();
  await phone.tapButton(/Coastal Mutual/);
  await phone.tapButton('Mark forwarded');
  await phone.takeScreenshots('mail-parcel');
  await phone.fillFields({ 'Postage in USD': '0' });
  await phone.tapButton('Save and notify');
  await phone.takeScreenshots('mail-parcel-error');
});

test('mail instructions', async ({ openPhone }) => {
  const phone = await openPhone(MAIN_MEMBER);
  await phone.openTab('Inbox');
  await phone.openTab('Mail');
  await phone.tapButton('Mail instructions');
  await phone.chooseOption('Scan');
  await phone.takeScreenshots('mail-instructions-scan');
  await phone.chooseOption('Forward');
  await phone.tapButton('Save instructions');
  await phone.takeScreenshots('mail-instructions-forward');
});
