const { randomUUID } = require('node:crypto');
const { createMember } = require('../support/api');
const { expect, test } = require('../support/fixtures');
const {
  chooseCsvFile,
  openMemberPage,
  openMembers,
} = require('../support/memberSteps');

test('staff correct and import a spreadsheet, and the member sees the opening balance', async ({
  openPhone,
}) => {
  const email = `jose.${randomUUID().slice(0, 6)}@example.com`;
  const buildLines = balance => [
    'Members of Harbor Point',
    'Name;E-mail;Company;Plan;Opening balance',
    `Joaquín Peña;${email};Peña, Inc.;Private Office;${balance}`,
    'Ana Díaz;ana@northlight.example;Northlight;Private Office;99',
  ];
  const deskPhone = await openMembers(openPhone);
  await deskPhone.tapButton('Import');

  await chooseCsvFile(deskPhone, 'Choose a CSV file', buildLines('1.234'));
  await expect(deskPhone.getText('Row 3 · Opening balance')).toBeVisible();
  await chooseCsvFile(deskPhone, 'Choose another file', buildLines('1.234,50'));
  await expect(deskPhone.getText('1 new · 1 already here')).toBeVisible();
  await deskPhone.tapButton('Import and invite 1 member');
  await expect(deskPhone.getText('1 member imported')).toBeVisible();

  const memberPhone = await openPhone({ email });
  await expect(memberPhone.getText(/Joaquín/)).toBeVisible();
  await expect(memberPhone.getText('$1,234.50')).toBeVisible();
});

test('deactivating a member signs their phone out', async ({ openPhone }) => {
  const member = await createMember();
  const memberPhone = await openPhone(member);
  await expect(memberPhone.getText('Balance due')).toBeVisible();
  const deskPhone = await openMembers(openPhone);
  await openMemberPage(deskPhone, member);

  await deskPhone.tapButton('Deactivate account');
  await deskPhone.tapButton(/^Deactivate$/);

  await expect(deskPhone.getButton('Reactivate account')).toBeVisible();
  await expect(memberPhone.getControl('textbox', 'E-mail')).toBeVisible();
});
