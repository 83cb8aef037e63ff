const { expect } = require('@playwright/test');
const { readLastEmail } = require('./api');

async function requestCode(phone, { email }) {
  await phone.fillFields({ 'E-mail': email });
  await phone.tapButton('Send me a code');
}

async function signInByCode(phone, member) {
  await requestCode(phone, member);
  await expect.poll(() => readLastEmail(member)).toContain('sign-in code');
  const [code] = (await readLastEmail(member)).match(/\d{6}/);
  await phone.fillFields({ '6-digit code': code });
}

module.exports = { requestCode, signInByCode };
