const { STAFF } = require('./api');

async function openDeskScreen(openPhone, shortcutName) {
  const phone = await openPhone(STAFF);
  await phone.openTab('Desk');
  await phone.tapButton(shortcutName);
  return phone;
}

async function openMemberPage(phone, { email, company }) {
  await phone.fillFields({ 'Name, company or e-mail': email });
  await phone.getButton('Import').waitFor({ state: 'hidden' });
  await phone.tapButton(new RegExp(company));
  await phone.getButton('Invoices').waitFor();
}

/** Answers the file chooser that `buttonName` opens with `lines`, saved as Excel does on Windows. */
async function chooseCsvFile(phone, buttonName, lines) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tapButton(buttonName);
  await (
    await fileChooser
  ).setFiles({
    name: 'members.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n'), 'latin1'),
  });
}

module.exports = { chooseCsvFile, openMemberPage, openDeskScreen };
