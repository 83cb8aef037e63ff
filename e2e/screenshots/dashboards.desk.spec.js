const { RECEPTIONIST, STAFF } = require('../support/api');
const { API_URL } = require('../support/environment');
const { test } = require('../support/fixtures');
const { openDeskScreen } = require('../support/memberSteps');

const TODOS_URL = `${API_URL}/desk/todos*`;
const LONG_NAME =
  'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Torre';

/** Restarts the app without its cache, with `handleRoute` answering for the to-do list. */
async function restartWithTodos({ page }, handleRoute) {
  await page.route(TODOS_URL, handleRoute);
  await page.addInitScript(() =>
    globalThis.localStorage.removeItem('portico.queryCache'),
  );
  await page.reload();
}

test('today', async ({ openPhone }) => {
  const phone = await openPhone(STAFF);
  await phone.getText('Next').waitFor();
  await phone.takeScreenshots('desk');
  await phone.getButton('Check in Greta').scrollIntoViewIfNeeded();
  await phone.takeScreenshots('desk-next');
  await phone.openTab('Clients');
  await phone.takeScreenshots('desk-clients');
  await phone.openTab('Today');
  await phone.page.context().setOffline(true);
  await phone.takeScreenshots('desk-offline');
});

test('today while loading, after an error and without to-dos', async ({
  openPhone,
}) => {
  const phone = await openPhone(RECEPTIONIST);
  let releaseRequests;
  const release = new Promise(resolve => (releaseRequests = resolve));
  await restartWithTodos(phone, async route => {
    await release;
    await route.fulfill({ status: 500 });
  });
  await phone.getButton('Log call').waitFor();
  await phone.takeScreenshots('desk-loading', { isLoading: true });
  releaseRequests();
  await phone.takeScreenshots('desk-error');
  await phone.page.route(TODOS_URL, route =>
    route.fulfill({ json: { items: [], nextCursor: null, todoCount: 0 } }),
  );
  await phone.tapButton('Retry');
  await phone.takeScreenshots('desk-empty');
});

test('many to-dos with long names', async ({ openPhone }) => {
  const phone = await openPhone(STAFF);
  await restartWithTodos(phone, async route => {
    const page = await (await route.fetch()).json();
    const items = page.items.map(todo => ({ ...todo, name: LONG_NAME }));
    await route.fulfill({ json: { items, nextCursor: null, todoCount: 120 } });
  });
  await phone.tapButton('Show all');
  await phone.takeScreenshots('desk-todos-long-names');
});

test('search', async ({ openPhone }) => {
  const phone = await openDeskScreen(openPhone, 'Search');
  await phone.takeScreenshots('desk-search');
  await phone.fillFields({ 'Person, company or invoice': 'north' });
  await phone.getButton(/INV-/).waitFor();
  await phone.takeScreenshots('desk-search-results');
  await phone.fillFields({ 'Person, company or invoice': 'zzz' });
  await phone.getText('Nothing found').waitFor();
  await phone.takeScreenshots('desk-search-no-results');
});
