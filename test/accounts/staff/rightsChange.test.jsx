import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { buildPage } from '../../factories/page';
import { buildPlan } from '../../factories/usage';
import { mockPendingResponse, mockResponse } from '../../support/mockApi';
import { mockDeskHub } from '../../support/mockDeskHub';
import {
  buildMemberHome,
  emitSocketEvent,
  readStorage,
  renderApp,
  restartApp,
  setUpSignedInPhone,
  waitUntilStored,
} from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

const CACHE_KEY = 'portico.queryCache';
const PLANS_ROUTE = 'GET /desk/plans';
const PLAN_NAME = 'Corner Suite';

let home;
let deviceServices;

function revokeBilling() {
  mockResponse('GET /home', {
    ...home,
    member: { ...home.member, permissions: [] },
  });
  mockPendingResponse(PLANS_ROUTE);
}

function waitUntilErased() {
  return waitFor(async () =>
    expect(await readStorage()).not.toContain(PLAN_NAME),
  );
}

beforeEach(async () => {
  home = buildMemberHome('Imani', { role: 'staff', permissions: ['billing'] });
  deviceServices = await setUpSignedInPhone(home);
  mockDeskHub();
  mockResponse(PLANS_ROUTE, buildPage([{ ...buildPlan(), name: PLAN_NAME }]));
  renderApp(deviceServices);
  await waitUntilStored('desk-summary');
  await pressButton('Desk settings');
  await pressButton(/Monthly fees/);
  await waitUntilStored(PLAN_NAME);
});

it('closes the screen, and erases its data and the saved files, when a permission is revoked', async () => {
  revokeBilling();

  await emitSocketEvent('connect');

  await waitUntilErased();
  expect(screen.getByText('What members can book')).toBeOnTheScreen();
  expect(deviceServices.fileSharing.deleteSavedFiles).toHaveBeenCalledTimes(1);
});

it('says why the screen closed', async () => {
  revokeBilling();

  await emitSocketEvent('connect');

  expect(
    await screen.findByText('Your staff rights have changed'),
  ).toBeOnTheScreen();
});

it('erases the data of a permission that was revoked while the app was closed', async () => {
  revokeBilling();
  restartApp(deviceServices);
  await screen.findByRole('button', { name: 'Desk settings' });

  await emitSocketEvent('connect');

  await waitUntilErased();
  expect(deviceServices.fileSharing.deleteSavedFiles).toHaveBeenCalledTimes(1);
});

it('erases the saved files with an expired cache, which held the previous rights', async () => {
  const cache = JSON.parse(await AsyncStorage.getItem(CACHE_KEY));
  await AsyncStorage.setItem(
    CACHE_KEY,
    JSON.stringify({ ...cache, timestamp: 1 }),
  );
  revokeBilling();

  restartApp(deviceServices);

  await screen.findByRole('button', { name: 'Desk settings' });
  expect(deviceServices.fileSharing.deleteSavedFiles).toHaveBeenCalledTimes(1);
});

it('keeps the saved files while the rights stay', async () => {
  mockResponse('GET /home', {
    ...home,
    member: { ...home.member, name: 'Imani Cole' },
  });

  await emitSocketEvent('connect');

  await waitUntilStored('Imani Cole');
  expect(deviceServices.fileSharing.deleteSavedFiles).not.toHaveBeenCalled();
});
