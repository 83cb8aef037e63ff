const path = require('node:path');
const { STAFF, callApi } = require('./api');

const PHOTO_DIRECTORY = path.join(__dirname, '../../server/dev/demo/photos');

function createMailNotice(member, sender) {
  return callApi(STAFF, 'POST /desk/mail-notices', {
    memberId: member.id,
    type: 'letter',
    sender,
  });
}

function createPhoneMessage(member, callerName) {
  return callApi(STAFF, 'POST /desk/phone-messages', {
    memberId: member.id,
    callerName,
    text: 'Please call back.',
  });
}

/** Picks one of the demo center's photos through the Gallery button. */
function pickPhoto(phone, fileName) {
  return phone.chooseFiles('Gallery', path.join(PHOTO_DIRECTORY, fileName));
}

function openCallLog(phone) {
  return phone.tapButton(/^\d+ Calls$/);
}

function openMailLog(phone) {
  return phone.tapButton(/^\d+ Mail$/);
}

function searchMailLog(phone, searchText) {
  return phone.fillFields({ 'Member, company or sender': searchText });
}

function searchRecipients(phone, searchText) {
  return phone.fillFields({ 'Name or company': searchText });
}

module.exports = {
  createMailNotice,
  createPhoneMessage,
  openCallLog,
  openMailLog,
  pickPhoto,
  searchMailLog,
  searchRecipients,
};
