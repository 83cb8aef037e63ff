const { randomUUID } = require('node:crypto');
const { createMember } = require('../support/api');
const { expect, test } = require('../support/fixtures');
const {
  chooseCsvFile,
  chooseDate,
  openCompanyPage,
  openDeskPage,
  openMemberPage,
  openPeopleList,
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
  const phone = await openPeopleList(openPhone);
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
  const deskPhone = await openPeopleList(openPhone);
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
  await expect(memberPhone.getText('Nothing to pay')).toBeVisible();
  const deskPhone = await openPeopleList(openPhone);
  await openMemberPage(deskPhone, member);

  await deskPhone.chooseMenuAction('Deactivate account');
  await deskPhone.tapButton(/^Deactivate$/);

  await expect(deskPhone.getText('Inactive')).toBeVisible();
  await expect(memberPhone.getControl('textbox', 'E-mail')).toBeVisible();
});

test('staff invite a firm of two and add a monthly item', async ({
  openPhone,
}) => {
  const suffix = randomUUID().slice(0, 6);
  const company = `Alder ${suffix}`;
  const phone = await openDeskPage(openPhone, 'Clients');
  await phone.tapButton('Invite a member');
  await phone.fillFields({
    Company: company,
    'E-mail': `nora.${suffix}@example.com`,
    Name: 'Nora Alder',
  });
  await phone.tapButton('Plan:');
  await phone.chooseOption('Private Office');
  // 19 of 28 days at 470.00.
  await expect(phone.getText('$318.93')).toBeVisible();
  await phone.getControl('switch', 'Invite a colleague next').click();
  await phone.tapButton('Send invitation');
  await phone.getButton('Choose another company').waitFor();
  await phone.fillFields({
    'E-mail': `otto.${suffix}@example.com`,
    Name: 'Otto Alder',
  });
  await phone.getControl('switch', 'Invite a colleague next').click();
  await phone.tapButton('Send invitation');
  await expect(phone.getText('Otto Alder is invited')).toBeVisible();
  await openCompanyPage(phone, { company });
  await phone.tapButton('Add a monthly item');
  await phone.fillFields({
    Description: 'Parking',
    Quantity: '2',
    'Unit price': '28',
  });
  // 19 of 28 days at 56.00.
  await expect(phone.getText('$38.00')).toBeVisible();

  await phone.tapButton('Add monthly item');

  await expect(phone.getButton('Parking')).toContainText('$56.00');
  await expect(phone.getButton('2 people')).toContainText(
    'Nora Alder gets the invoices',
  );
});

test('a last day shows its effect before it is saved', async ({
  openPhone,
}) => {
  const member = await createMember();
  const phone = await openDeskPage(openPhone, 'Clients');
  await openCompanyPage(phone, member);
  await phone.chooseMenuAction('Set a last day');
  await chooseDate(phone, 'Last day', 14);
  await expect(phone.getText(/^[-−]\$235\.00$/)).toBeVisible();
  await expect(phone.getText(/14 of 28 days/)).toBeVisible();

  await phone.tapButton('Save');

  await expect(phone.getButton('Private Office plan')).toContainText(
    /Until Feb\s14/,
  );
  await expect(phone.getText('Leaves Feb 14')).toBeVisible();
});
