import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { endSession } from '../../../src/stores/sessionStore';
import { buildInvoice, buildStatement } from '../../factories/billing';
import {
  mockDelayedResponse,
  mockError,
  mockNetworkError,
  mockResponse,
} from '../../support/mockApi';
import {
  buildMemberHome,
  emitSocketEvent,
  findGreeting,
  openTab,
  readStorage,
  renderApp,
  restartApp,
  setUpPhone,
  setUpSignedInPhone,
  signInWithGoogle,
  waitUntilStored,
} from '../../support/renderApp';

it('restores the session after a restart', async () => {
  const deviceServices = setUpPhone();
  const requests = mockResponse('GET /invoices', buildStatement([]));
  renderApp(deviceServices);
  await signInWithGoogle(buildMemberHome('Ana'));
  await findGreeting('Ana');

  restartApp(deviceServices);
  await openTab('Billing');

  await screen.findByText(/^No invoices yet/);
  expect(requests.at(-1).headers.authorization).toBe('Bearer token-Ana');
});

it('clears a token that outlived a reinstall', async () => {
  const deviceServices = setUpPhone();
  await deviceServices.tokenStore.writeToken('keychain-token');

  renderApp(deviceServices);

  expect(await screen.findByText('Send me a code')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await deviceServices.tokenStore.readToken()).toBeNull(),
  );
});

it('erases the token, cache, files, images and pushes on a 401', async () => {
  const deviceServices = await setUpSignedInPhone();
  renderApp(deviceServices);
  await waitUntilStored('Ana');
  mockError('GET /home', 401, 'unauthenticated');

  await emitSocketEvent('profile:changed');

  expect(await screen.findByText('Send me a code')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await deviceServices.tokenStore.readToken()).toBeNull(),
  );
  expect(await readStorage()).toBe('[]');
  expect(deviceServices.fileSharing.deleteSavedFiles).toHaveBeenCalled();
  expect(Image.clearDiskCache).toHaveBeenCalled();
  expect(deviceServices.push.dismissPushes).toHaveBeenCalled();
});

it('says why the server ended the session', async () => {
  const deviceServices = await setUpSignedInPhone();
  mockError('GET /home', 401, 'unauthenticated');
  const requests = mockResponse('POST /auth/sign-out-reason', {
    reason: 'email_changed',
  });

  renderApp(deviceServices);

  expect(await screen.findByText(/address was changed/)).toBeOnTheScreen();
  expect(requests[0].body).toEqual({ token: 'stored-token' });
});

describe("a response to A's request that arrives after B signed in", () => {
  it.each([
    ['data', 200, buildStatement([buildInvoice({ number: 'INV-OF-A' })])],
    ['a 401', 401, { code: 'unauthenticated', message: 'Revoked' }],
  ])('is dropped if it is %s', async (_, status, body) => {
    renderApp(await setUpSignedInPhone());
    const { requests, sendResponse } = mockDelayedResponse('GET /invoices');
    await openTab('Billing');
    await waitFor(() => expect(requests).toHaveLength(1));
    act(endSession);
    mockResponse(
      'GET /invoices',
      buildStatement([buildInvoice({ number: 'INV-OF-B' })]),
    );
    await signInWithGoogle(buildMemberHome('Ben'));
    await findGreeting('Ben');

    await sendResponse(body, status);
    await openTab('Billing');

    await waitUntilStored('INV-OF-B');
    expect(screen.getByText(/INV-OF-B/)).toBeOnTheScreen();
    expect(screen.queryByText(/INV-OF-A/)).not.toBeOnTheScreen();
    expect(await readStorage()).not.toMatch(/INV-OF-A|Ana/);
  });
});

it('revokes after a restart a session that ended offline', async () => {
  const deviceServices = await setUpSignedInPhone();
  const lostRequests = mockNetworkError('DELETE /auth/session');
  renderApp(deviceServices);
  await findGreeting('Ana');
  act(endSession);
  await waitFor(() => expect(lostRequests).toHaveLength(1));
  jest.clearAllTimers();
  const requests = mockResponse('DELETE /auth/session');

  restartApp(deviceServices);

  await waitFor(async () =>
    expect(await deviceServices.tokenStore.readToken()).toBeNull(),
  );
  expect(requests[0].headers.authorization).toBe('Bearer stored-token');
});
