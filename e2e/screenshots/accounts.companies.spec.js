const {
  STAFF,
  callApi,
  createInvoice,
  createMember,
} = require('../support/api');
const { API_URL } = require('../support/environment');
const { test } = require('../support/fixtures');
const {
  chooseDate,
  openCompanyPage,
  openDeskPage,
  openDeskScreen,
} = require('../support/memberSteps');
const { holdNextRequest } = require('../support/networkSteps');
const { enableAirplaneMode } = require('../support/offlineSteps');

/** Returns the billing contact of a firm of three, which is invoiced for February and has a pending item. */
async function createFirm(overrides, parkingPrice = '30.00') {
  const contact = await createMember(overrides);
  const { companyId } = contact;
  const path = `/desk/companies/${companyId}`;
  for (const name of ['Leo Varga', 'Mina Cho'])
    await createMember({ name, companyId, company: null, planId: null });
  await callApi(STAFF, `PATCH ${path}`, {
    officeNumber: '412',
    billingAddress: '18 Pier Street\nBoston, MA 02110',
    billingEmail: 'accounts@hart.example',
    taxId: '04-3921877',
    note: 'Renews in June. Asked about a second office.',
  });
  for (const item of [
    { description: 'Parking', quantity: 2, unitPrice: parkingPrice },
    {
      description: 'First-year discount',
      quantity: 1,
      unitPrice: '-47.00',
      endDate: '2027-03-31',
    },
  ])
    await callApi(STAFF, `POST ${path}/subscriptions`, {
      ...item,
      startDate: '2027-02-01',
    });
  await createInvoice(contact, { lines: [], includePlanFee: true });
  await callApi(STAFF, `POST ${path}/pending-items`, {
    description: 'Postage, forwarded letter',
    quantity: 1,
    unitPrice: '4.20',
  });
  return contact;
}

async function openCompany(openPhone, member) {
  const phone = await openDeskPage(openPhone, 'Clients');
  await openCompanyPage(phone, member);
  return phone;
}

function scrollToEffect(phone) {
  return phone.getText(/^Lines are before tax/).scrollIntoViewIfNeeded();
}

/** Answers each request to `path` with a server error. */
function failRequests({ page }, path) {
  return page.route(API_URL + path, route =>
    route.fulfill({
      status: 500,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { code: 'server_error' },
    }),
  );
}

test('clients', async ({ openPhone }) => {
  const phone = await openDeskPage(openPhone, 'Clients');
  await phone.takeScreenshots('companies-list');
  for (const group of ['Overdue', 'Leaving', 'Former']) {
    await phone.chooseOption(group);
    await phone.takeScreenshots(`companies-list-${group.toLowerCase()}`);
  }
  await phone.fillFields({ 'Company, person or office': 'zzzz' });
  await phone.getText('No company found').waitFor();
  await phone.takeScreenshots('companies-list-no-match');
});

test('company page', async ({ openPhone }) => {
  const phone = await openCompany(openPhone, await createFirm());
  await phone.takeScreenshots('companies-page');
  await phone.tapButton('3 people');
  await phone.takeScreenshots('companies-people');
  await phone.goBack();
  await phone.tapButton('Preview');
  await phone.takeScreenshots('companies-next-invoice');
  await phone.tapButton('Close');
  await phone.getText(/^Renews in June/).scrollIntoViewIfNeeded();
  await phone.takeScreenshots('companies-page-details');
  await phone.tapButton('Edit billing details');
  await phone.takeScreenshots('companies-edit');
  await phone.goBack();
  await enableAirplaneMode(phone);
  await phone.getText('Credit').scrollIntoViewIfNeeded();
  await phone.takeScreenshots('companies-page-offline');
});

test('company without charges', async ({ openPhone }) => {
  const phone = await openCompany(
    openPhone,
    await createMember({ planId: null }),
  );
  await phone.takeScreenshots('companies-page-empty');
});

test('company that is loading', async ({ openPhone }) => {
  const { company, companyId } = await createMember();
  const phone = await openDeskPage(openPhone, 'Clients');
  await holdNextRequest(phone, `/desk/companies/${companyId}`);
  await phone.fillFields({ 'Company, person or office': company });
  await phone.getControl('radio', /^All 1$/).waitFor();
  await phone.tapButton(company);
  await phone.takeScreenshots('companies-page-loading', { isLoading: true });
});

test('long names and large amounts @last', async ({ openPhone, viewport }) => {
  const contact = await createFirm(
    {
      name: 'Bartholomew-Alexander Cholmondeley de los Santos y Aragón',
      company: `Cholmondeley Transatlantic Reinsurance Intermediaries ${viewport.width}`,
    },
    '617283.50',
  );
  const phone = await openCompany(openPhone, contact);
  await phone.takeScreenshots('companies-page-long');
  await phone.goBack();
  await phone.takeScreenshots('companies-list-long');
});

test('pending items', async ({ openPhone }) => {
  const phone = await openCompany(openPhone, await createFirm());
  await phone.tapButton('Add charge');
  await phone.takeScreenshots('companies-charge');
  await phone.tapButton('Add to next invoice');
  await phone.takeScreenshots('companies-charge-invalid');
  await phone.goBack();
  await phone.tapButton('Postage');
  await phone.takeScreenshots('companies-charge-edit');
  await phone.chooseMenuAction('Delete charge');
  await phone.takeScreenshots('companies-charge-delete');
});

test('monthly item', async ({ openPhone }) => {
  const contact = await createFirm();
  const phone = await openCompany(openPhone, contact);
  await phone.tapButton('Add a monthly item');
  await phone.takeScreenshots('companies-monthly-item');
  await phone.fillFields({ Description: 'Locker', 'Unit price': '15' });
  await scrollToEffect(phone);
  await phone.takeScreenshots('companies-monthly-item-effect');
  await failRequests(
    phone,
    `/desk/companies/${contact.companyId}/subscriptions/preview`,
  );
  await phone.fillFields({ 'Unit price': '18' });
  await phone.getButton('Retry').waitFor();
  await phone.takeScreenshots('companies-monthly-item-error');
});

test('subscription', async ({ openPhone }) => {
  const phone = await openCompany(openPhone, await createFirm());
  await phone.tapButton('Parking');
  await phone.takeScreenshots('companies-subscription');
  await chooseDate(phone, 'End date', 21);
  await scrollToEffect(phone);
  await phone.takeScreenshots('companies-subscription-effect');
  await phone.chooseMenuAction('Remove item');
  await phone.takeScreenshots('companies-subscription-remove');
});

test("company's last day", async ({ openPhone }) => {
  const phone = await openCompany(openPhone, await createFirm());
  await phone.tapButton('More actions');
  await phone.takeScreenshots('companies-menu');
  await phone.tapButton('Set a last day');
  await phone.takeScreenshots('companies-last-day');
  await chooseDate(phone, 'Last day', 21);
  await scrollToEffect(phone);
  await phone.takeScreenshots('companies-last-day-effect');
  await phone.tapButton('Save');
  await phone.getText('Leaves Feb 21').waitFor();
  await phone.takeScreenshots('companies-page-leaving');
});

test.describe('billing contact', () => {
  async function openContactForm(openPhone, buttonName) {
    const contact = await createFirm();
    const phone = await openCompany(openPhone, contact);
    await phone.tapButton('3 people');
    await phone.tapButton(contact.name);
    await phone.tapButton(buttonName);
    return phone;
  }

  test('plan change', async ({ openPhone }) => {
    const phone = await openContactForm(openPhone, 'Change plan');
    await phone.tapButton('Plan:');
    await phone.chooseOption('Virtual Office');
    await chooseDate(phone, 'Start date', 15);
    await scrollToEffect(phone);
    await phone.takeScreenshots('companies-plan-change-effect');
  });

  test('last day', async ({ openPhone }) => {
    const phone = await openContactForm(openPhone, 'Last day');
    await chooseDate(phone, 'Last day', 21);
    await phone.takeScreenshots('companies-member-last-day');
  });

  test('move', async ({ openPhone }) => {
    const phone = await openContactForm(openPhone, 'More actions');
    await phone.tapButton('Move to another company');
    await phone.takeScreenshots('companies-move');
    await phone.fillFields({ 'Move to': 'Northlight' });
    await phone.takeScreenshots('companies-move-suggestions');
    await phone.tapButton('Northlight');
    await scrollToEffect(phone);
    await phone.takeScreenshots('companies-move-effect');
  });
});

test('invitation to a company', async ({ openPhone }) => {
  const phone = await openDeskPage(openPhone, 'Clients');
  await phone.tapButton('Invite a member');
  await phone.fillFields({ Company: 'North' });
  await phone.getButton('Northlight').waitFor();
  await phone.takeScreenshots('companies-invite-suggestions');
  await phone.tapButton('Northlight');
  await phone.takeScreenshots('companies-invite-colleague');
  await phone.tapButton('Plan:');
  await phone.chooseOption('Virtual Office');
  await scrollToEffect(phone);
  await phone.takeScreenshots('companies-invite-effect');
});

test('to-dos', async ({ openPhone }) => {
  const { companyId } = await createFirm();
  await callApi(STAFF, `PATCH /desk/companies/${companyId}`, {
    endDate: '2027-02-08',
  });
  const phone = await openDeskScreen(openPhone, 'Show all');
  await phone.scrollToButton(/A last day has passed/);
  await phone.tapButton(/A last day has passed/);
  await phone.takeScreenshots('companies-todos');
  await phone.tapButton('Mark done');
  await phone.takeScreenshots('companies-todos-done');
});
