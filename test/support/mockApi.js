import { waitFor } from '@testing-library/react-native';
import { Ajv2020 } from 'ajv/dist/2020';
import { HttpResponse, http } from 'msw';
import { setupServer } from 'msw/native';
import openApi from '../../server/openapi.json';

export const API_URL = 'http://portico.test';
export const mockServer = setupServer();

const ajv = new Ajv2020({
  strict: false,
  validateFormats: false,
  // Each test file compiles its own validators, so compile time outweighs their speed.
  validateSchema: false,
  code: { optimize: false },
}).addSchema({ components: openApi.components }, 'openapi');

function getSuccessResponse(route) {
  const [method, path] = route.split(' ');
  const operation = openApi.paths[path]?.[method.toLowerCase()];
  if (!operation) throw new Error(`${route} is not in openapi.json`);
  const [status, response] = Object.entries(operation.responses)[0];
  return {
    status: Number(status),
    schemaReference: response.content?.['application/json']?.schema.$ref,
  };
}

/** Returns the list to which each request is appended as `{ body, params, query, headers }`. */
export function mockRoute(route, buildResponse) {
  const [method, path] = route.split(' ');
  const requests = [];
  mockServer.use(
    http[method.toLowerCase()](
      API_URL + path.replace(/{(\w+)}/g, ':$1'),
      async ({ request, params }) => {
        const isJson =
          request.headers.get('Content-Type') === 'application/json';
        const recordedRequest = {
          body: isJson ? await request.json() : undefined,
          params: { ...params },
          query: Object.fromEntries(new URL(request.url).searchParams),
          headers: Object.fromEntries(request.headers),
        };
        requests.push(recordedRequest);
        return buildResponse(recordedRequest);
      },
    ),
  );
  return requests;
}

/** Answers a route such as `GET /invoices/{invoiceId}` with `body`, which must match openapi.json. */
export function mockResponse(route, body) {
  const { status, schemaReference } = getSuccessResponse(route);
  if (schemaReference && !ajv.validate(`openapi${schemaReference}`, body)) {
    throw new Error(
      `Mock of ${route} does not match ${schemaReference}: ${ajv.errorsText()}`,
    );
  }
  return mockRoute(route, () => HttpResponse.json(body, { status }));
}

export function mockError(route, status, code, field) {
  const fieldErrors = field ? [{ field, code, message: code }] : [];
  return mockRoute(route, () =>
    HttpResponse.json({ code, message: code, fieldErrors }, { status }),
  );
}

export function mockNetworkError(route) {
  return mockRoute(route, () => HttpResponse.error());
}

export function mockPendingResponse(route) {
  return mockRoute(route, () => new Promise(() => {}));
}

/** Holds each request until the returned `sendResponse(body, status)` is called. */
export function mockDelayedResponse(route) {
  const resolvers = [];
  const requests = mockRoute(
    route,
    () => new Promise(resolve => resolvers.push(resolve)),
  );

  async function sendResponse(body, status = 200) {
    await waitFor(() => expect(resolvers).not.toHaveLength(0));
    resolvers.shift()(HttpResponse.json(body, { status }));
  }

  return { requests, sendResponse };
}

export function mockAmountChange(route, amount) {
  const code = 'amount_changed';
  return mockRoute(route, () =>
    HttpResponse.json(
      { code, message: code, fieldErrors: [], amount, currency: 'USD' },
      { status: 409 },
    ),
  );
}
