// Sets up test data through the HTTP API.
const { randomUUID } = require('node:crypto');
const demoLogins = require('../../dev/demoLogins.json');
const { API_URL } = require('./environment');

const [MAIN_MEMBER, NEW_MEMBER, STAFF, RECEPTIONIST, UNINVITED] = demoLogins;

async function sendRequest(token, route, body) {
  const [method, path] = route.split(' ');
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'application/json',
    },
    body: JSON.stringify(body),
  });
  if (!response.ok)
    throw new Error(
      `${route} answered ${response.status}: ${await response.text()}`,
    );
  return response.status === 204 ? null : response.json();
}

function createSession({ email }) {
  return sendRequest(null, 'POST /auth/google', { idToken: email });
}

/** Sends a request such as `POST /bookings` as `member`. */
async function callApi(member, route, body) {
  return sendRequest((await createSession(member)).token, route, body);
}

async function findByName(route, name) {
  const { items } = await callApi(STAFF, route);
  return items.find(item => item.name === name);
}

/** Invites a member with a unique company, on a plan with 10 room hours. */
async function createMember(overrides) {
  const suffix = randomUUID().slice(0, 6);
  const plan = await findByName('GET /desk/plans', 'Private Office');
  return callApi(STAFF, 'POST /desk/members', {
    email: `zoe.${suffix}@example.com`,
    name: 'Zoe Hart',
    company: `Hart ${suffix}`,
    planId: plan.id,
    ...overrides,
  });
}

/** The default lines total 150.80 with tax. */
function createInvoice(member, overrides) {
  return callApi(STAFF, 'POST /desk/invoices', {
    memberId: member.id,
    periodStart: '2027-02-01',
    periodEnd: '2027-02-28',
    lines: [
      { description: 'Day office', quantity: '2', unitPrice: '50.00' },
      { description: 'Parking', quantity: '1', unitPrice: '30.00' },
    ],
    ...overrides,
  });
}

/** Books weekly through `lastDate`, if it is given. */
async function createBooking(member, { roomName, date, start, end, lastDate }) {
  const room = await findByName('GET /rooms', roomName);
  return callApi(
    member,
    lastDate ? 'POST /bookings/series' : 'POST /bookings',
    {
      roomId: room.id,
      title: 'Planning',
      start: `${date}T${start}:00-05:00`,
      end: `${date}T${end}:00-05:00`,
      lastDate,
    },
  );
}

function readLastEmail({ email }) {
  return sendRequest(null, `GET /dev/last-email?recipient=${email}`);
}

module.exports = {
  MAIN_MEMBER,
  NEW_MEMBER,
  RECEPTIONIST,
  STAFF,
  UNINVITED,
  callApi,
  createBooking,
  createInvoice,
  createMember,
  createSession,
  readLastEmail,
};
