const { expect } = require('@playwright/test');
const { STAFF, callApi } = require('./api');
const { API_URL } = require('./environment');

function readStorageItem(phone, key) {
  return phone.page.evaluate(name => localStorage.getItem(name), key);
}

async function fetchSessionPushToken(phone) {
  const sessionToken = await readStorageItem(phone, 'portico.previewToken');
  const response = await fetch(`${API_URL}/home`, {
    headers: { Authorization: `Bearer ${sessionToken}` },
  });
  return (await response.json()).pushToken;
}

function waitForPushRegistration(phone) {
  return expect.poll(() => fetchSessionPushToken(phone)).toBeTruthy();
}

/** Waits for a first push, and returns every `{ title, body, deepLink }` sent to the phone. */
async function waitForPushes(phone) {
  const token = await readStorageItem(phone, 'portico.previewPushToken');
  const listPushes = () => callApi(STAFF, `GET /dev/pushes?token=${token}`);
  await expect.poll(listPushes).not.toEqual([]);
  return listPushes();
}

function tapPush(phone, { deepLink }) {
  return phone.page.evaluate(
    detail =>
      window.dispatchEvent(new CustomEvent('portico:push-tap', { detail })),
    deepLink,
  );
}

async function restartWithPushPermission(phone, permission) {
  await phone.page.evaluate(
    value => localStorage.setItem('portico.previewPushPermission', value),
    permission,
  );
  await phone.page.goto('/');
}

module.exports = {
  restartWithPushPermission,
  tapPush,
  waitForPushRegistration,
  waitForPushes,
};
