const { randomUUID } = require('node:crypto');
const { io } = require('socket.io-client');
const { createSession } = require('./api');
const { API_URL } = require('./environment');

function searchDirectory(phone, text) {
  return phone.fillFields({ 'Name, company or skill': text });
}

async function openChatFromDirectory(phone, { company }) {
  await phone.openTab('Community');
  await searchDirectory(phone, company);
  await phone.getText('1 member').waitFor();
  await phone.tapButton(new RegExp(company));
  await phone.tapButton(/^Message$/);
}

async function sendMessage(phone, text) {
  await phone.fillFields({ Message: text });
  await phone.tapButton('Send');
}

async function sendFirstMessage(phone, text) {
  await sendMessage(phone, text);
  await phone.tapButton('Agree and send');
}

/** Sends `texts` through the socket, without a phone. */
async function createMessages(sender, recipient, texts) {
  const { token } = await createSession(sender);
  const socket = io(API_URL, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
  });
  for (const text of texts) {
    await socket.emitWithAck('message:send', {
      toId: recipient.id,
      text,
      clientMessageId: randomUUID(),
    });
  }
  socket.disconnect();
}

module.exports = {
  createMessages,
  openChatFromDirectory,
  searchDirectory,
  sendFirstMessage,
  sendMessage,
};
