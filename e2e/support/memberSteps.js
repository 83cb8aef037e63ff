const { STAFF } = require('./api');

async function openDeskScreen(openPhone, shortcutName) {
  const phone = await openPhone(STAFF);
  await phone.openTab('Desk');
  await phone.tapButton(shortcutName);
  return phone;
}

/** Opens one of the screens behind the Desk's gear. */
async function openDeskSetting(openPhone, title) {
  const phone = await openDeskScreen(openPhone, 'Desk settings');
  await phone.getText('What members can book').waitFor();
  await phone.tapButton(title);
  return phone;
}

async function openDeskPage(openPhone, pageTitle) {
  const phone = await openPhone(STAFF);
  await phone.openTab(pageTitle);
  return phone;
}

async function openPeopleList(openPhone) {
  const phone = await openDeskScreen(openPhone, 'Search');
  await phone.tapButton('All people');
  return phone;
}

/** Opens the page of the company named `company` from the Clients list. */
async function openCompanyPage(phone, { company }) {
  await phone.fillFields({ 'Company, person or office': company });
  await phone.getControl('radio', /^All 1$/).waitFor();
  await phone.tapButton(company);
  await phone.getButton('Add charge').waitFor();
}

/** Picks a day of February 2027 in the date field with `label`. */
async function chooseDate(phone, label, dayOfMonth) {
  await phone.tapButton(`${label}:`);
  await phone.tapButton(new RegExp(` ${dayOfMonth} February 2027`));
  await phone.page.getByRole('dialog').waitFor({ state: 'hidden' });
}

async function openMemberPage(phone, { email, company }) {
  await phone.fillFields({ 'Name, company or e-mail': email });
  await phone.getButton('Import').waitFor({ state: 'hidden' });
  await phone.tapButton(new RegExp(company));
  await phone.getButton('Invoices').waitFor();
}

/** Answers the file chooser that `buttonName` opens with `lines`, saved as Excel does on Windows. */
function chooseCsvFile(phone, buttonName, lines) {
  return phone.chooseFiles(buttonName, {
    name: 'members.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n'), 'latin1'),
  });
}

async function openDeskMember(openPhone, member) {
  const phone = await openPeopleList(openPhone);
  await openMemberPage(phone, member);
  return phone;
}

module.exports = {
  chooseCsvFile,
  chooseDate,
  openCompanyPage,
  openDeskMember,
  openDeskPage,
  openDeskScreen,
  openDeskSetting,
  openMemberPage,
  openPeopleList,
};
