const { API_URL } = require('./environment');

/** Lets the next request to `path` reach the server, and drops its response. */
function dropNextResponse({ page }, path) {
  return page.route(
    API_URL + path,
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}

/** Holds the next request to `path`. Returns a function that fails it. */
async function holdNextRequest({ page }, path) {
  let holdRoute;
  const heldRoute = new Promise(resolve => (holdRoute = resolve));
  await page.route(API_URL + path, holdRoute, { times: 1 });
  return async () => (await heldRoute).abort();
}

/** Holds every request to `path` until one to `awaitedPath` has been answered. */
function holdRequestsUntil({ page }, path, awaitedPath) {
  const response = page.waitForResponse(API_URL + awaitedPath);
  return page.route(API_URL + path, async route => {
    await response;
    await route.continue();
  });
}

/** Delays the response to each request whose URL matches `urlPattern`. */
function delayResponses({ page }, urlPattern, delayMs) {
  return page.route(urlPattern, async route => {
    const response = await route.fetch();
    await page.waitForTimeout(delayMs);
    await route.fulfill({ response });
  });
}

/** Merges `buildOverrides(body)` into the server's responses to `url`. */
function patchResponses(phone, url, buildOverrides) {
  return phone.page.route(url, async route => {
    const response = await route.fetch();
    const body = await response.json();
    await route.fulfill({
      response,
      json: { ...body, ...buildOverrides(body) },
    });
  });
}

module.exports = {
  delayResponses,
  dropNextResponse,
  holdNextRequest,
  holdRequestsUntil,
  patchResponses,
};
