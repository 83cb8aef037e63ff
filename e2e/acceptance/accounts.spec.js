const { randomUUID } = require('node:crypto');
const { createMember } = require('../support/api');
const { expect, test } = require('../support/fixtures');
const {
  chooseCsvFile,
  openMemberPage,
  openDeskScreen,
} = require('../support/memberSteps');

/** One new member with `balance`, and one who is already registered. */
function buildCsvLines(email, balance) {
  return [
    'Members of Harbor Point',
    'Name;E-mail;Company;Plan;Opening balance',
    `Joaquín Peña;${email};Peña, Inc.;Private Office;${balance}`,
    'Ana Díaz;ana@northlight.example;Northlight;Private Office;99',
  ];
}

test('a corrected file replaces the errors of an import', async ({
  openPhone,
}) => {
  const email = 'joaquin@example.com';
  const phone = await openDeskScreen(openPhone, 'Members');
  await phone.tapButton('Import');
  await chooseCsvFile(
    phone,
    'Choose a CSV file',
    buildCsvLines(email, '1.234'),
  );
  await expect(phone.getText('Row 3 · Opening balance')).toBeVisible();

  await chooseCsvFile(
    phone,
    'Choose another file',
    buildCsvLines(email, '1234'),
  );

  await expect(phone.getText('1 new · 1 already here')).toBeVisible();
});

test('an imported member sees the opening balance', async ({ openPhone }) => {
  const email = `jose.${randomUUID().slice(0, 6)}@example.com`;
  const deskPhone = await openDeskScreen(openPhone, 'Members');
  await deskPhone.tapButton('Import');
  await chooseCsvFile(
    deskPhone,
    'Choose a CSV file',
    buildCsvLines(email, '1.234,50'),
  );

  await deskPhone.tapButton('Import and invite 1 member');

  await expect(deskPhone.getText('1 member imported')).toBeVisible();
  const memberPhone = await openPhone({ email });
  await expect(memberPhone.getText('$1,234.50')).toBeVisible();
});

test('deactivating a member signs their phone out', async ({ openPhone }) => {
  const member = await createMember();
  const memberPhone = await openPhone(member);
  await expect(memberPhone.getText('Balance due')).toBeVisible();
  const deskPhone = await openDeskScreen(openPhone, 'Members');
  await openMemberPage(deskPhone, member);

  await deskPhone.tapButton('Deactivate account');
  await deskPhone.tapButton(/^Deactivate$/);

  await expect(deskPhone.getButton('Reactivate account')).toBeVisible();
  await expect(memberPhone.getControl('textbox', 'E-mail')).toBeVisible();
});
