const {
  MAIN_MEMBER,
  callApi,
  createInvoice,
  createMember,
} = require('../support/api');
const { test } = require('../support/fixtures');
const {
  chooseCsvFile,
  openDeskSetting,
  openMemberPage,
  openPeopleList,
} = require('../support/memberSteps');

const HEADER = 'Email,Name,Company,Plan,Opening balance,Phone';

test('member list and invitation', async ({ openPhone }) => {
  const phone = await openPeopleList(openPhone);
  await phone.takeScreenshots('members-list');
  await phone.openTab('Inactive');
  await phone.tapButton(/Iris Calloway/);
  await phone.takeScreenshots('members-page-inactive');
  await phone.goBack();
  await phone.openTab('Staff');
  await phone.takeScreenshots('members-list-staff');
  await phone.openTab('All');
  await phone.tapButton('Invite');
  await phone.takeScreenshots('members-invite');
  await phone.tapButton('Plan:');
  await phone.takeScreenshots('members-plan-picker');
});

test('member page', async ({ openPhone }) => {
  const phone = await openPeopleList(openPhone);
  await openMemberPage(phone, { ...MAIN_MEMBER, company: 'Northlight' });
  await phone.takeScreenshots('members-page');
  await phone.tapButton('Edit details');
  await phone.takeScreenshots('members-edit');
  await phone.goBack();
  await phone.tapButton('Change plan');
  await phone.takeScreenshots('members-change-plan');
  await phone.goBack();
  await phone.getButton('Sign out everywhere').scrollIntoViewIfNeeded();
  await phone.takeScreenshots('members-page-account');
  await phone.tapButton('More actions');
  await phone.takeScreenshots('members-menu');
  await phone.tapButton('Deactivate account');
  await phone.takeScreenshots('members-deactivate');
});

test('long names and a large balance @last', async ({ openPhone }) => {
  const member = await createMember({
    name: 'Maximiliana-Wilhelmina Featherstonehaugh de la Cruz y Borbón',
    company: 'Featherstonehaugh International Maritime Arbitration Partners',
  });
  await createInvoice(member, {
    lines: [{ description: 'Fit-out', quantity: '1', unitPrice: '1234567.00' }],
  });
  await callApi(member, 'PATCH /me', {
    skills: ['Cross-border maritime arbitration and cargo insurance claims'],
  });
  const phone = await openPhone(member);
  await phone.openTab('Home');
  await phone.takeScreenshots('home-long');
  await phone.tapButton('Profile and settings');
  await phone.takeScreenshots('profile-long');
  await phone.tapButton('Edit profile');
  await phone.takeScreenshots('profile-edit-long');
  const staffPhone = await openPeopleList(openPhone);
  await openMemberPage(staffPhone, member);
  await staffPhone.takeScreenshots('members-page-long');
});

test('sign-in lock', async ({ openPhone }) => {
  const phone = await openPeopleList(openPhone);
  await openMemberPage(phone, {
    email: 'tomas@meridian.example',
    company: 'Meridian',
  });
  await phone.takeScreenshots('members-page-locked');
});

test('import', async ({ openPhone }) => {
  const phone = await openPeopleList(openPhone);
  await phone.tapButton('Import');
  await phone.takeScreenshots('members-import');
  await chooseCsvFile(phone, 'Choose a CSV file', [HEADER]);
  await phone.getText(/header but no members/).waitFor();
  await phone.takeScreenshots('members-import-refused');
  await chooseCsvFile(phone, 'Choose a CSV file', [
    HEADER,
    'ines@atlas,Inés Roca,Atlas Legal,Private Office,1.234,',
    'ben@kiln.example,Ben Ito,,Gold,,',
  ]);
  await phone.takeScreenshots('members-import-errors');
  await chooseCsvFile(phone, 'Choose another file', [
    HEADER,
    'ines@atlas.example,Inés Roca,Atlas Legal,Private Office,1234.00,',
    'ben@kiln.example,Ben Ito,Kiln Ceramics,Virtual Office,,',
    'pau@atlas.example,Pau Serra,Atlas Legal,,,555 0142',
    `${MAIN_MEMBER.email},Ana Díaz,Northlight,Private Office,,`,
  ]);
  await phone.takeScreenshots('members-import-preview');
  await phone.getControl('switch', 'One invoice per company').click();
  await phone.getText('Atlas Legal · one invoice').scrollIntoViewIfNeeded();
  await phone.takeScreenshots('members-import-groups');
});

test('center settings', async ({ openPhone }) => {
  const phone = await openDeskSetting(openPhone, 'Center settings');
  await phone.takeScreenshots('members-center');
  await phone.getButton(/ logo$/).scrollIntoViewIfNeeded();
  await phone.takeScreenshots('members-center-logo');
  await phone.getText(/^Members see these/).scrollIntoViewIfNeeded();
  await phone.takeScreenshots('members-center-invoices');
  await phone.tapButton('Time zone:');
  await phone.fillFields({ 'Nearest large city': 'new' });
  await phone.takeScreenshots('members-center-time-zone');
});
