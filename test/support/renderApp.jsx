import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Image } from 'expo-image';
import { io } from 'socket.io-client';
import App from '../../App';
import { useClockStore } from '../../src/stores/clockStore';
import { buildHome, buildProfile } from '../factories/home';
import { buildNextInvoice } from '../factories/invoicing';
import { buildUsage } from '../factories/usage';
import { createFakePush } from '../fakes/createFakePush';
import { FakeSocket } from '../fakes/FakeSocket';
import { API_URL, mockResponse } from './mockApi';
import { mockMainLists } from './mockMainLists';
import { resetSessionState } from './resetSessionState';

io.mockImplementation(() => new FakeSocket());
jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);
jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);

// The app copies the system time into the clock store, and refetches if that changes the date.
beforeEach(() => jest.setSystemTime(useClockStore.getState().now));

/** The id is unique, so that a throttled cache write of an earlier test is refused. */
export function buildMemberHome(name, overrides) {
  return buildHome({
    member: buildProfile({ id: randomUUID(), name, ...overrides }),
  });
}

/** Returns fake device services, and answers the requests that the app makes on its own. */
export function setUpPhone() {
  let storedToken = null;
  mockResponse('GET /health', { status: 'ok' });
  mockResponse('GET /usage', buildUsage());
  mockResponse('GET /usage/next-invoice', buildNextInvoice());
  mockResponse('DELETE /auth/session');
  mockResponse('POST /auth/sign-out-reason', { reason: null });
  mockMainLists();
  return {
    tokenStore: {
      readToken: async () => storedToken,
      writeToken: async token => (storedToken = token),
      deleteToken: async () => (storedToken = null),
    },
    fileSharing: { deleteSavedFiles: jest.fn() },
    photoPicker: { recoverPhoto: async () => null },
    googleSignIn: { requestIdToken: async () => 'id-token' },
    crashReporter: { reportError: jest.fn() },
    push: createFakePush('denied'),
  };
}

/** Like setUpPhone, with the stored session of `home.member`. */
export async function setUpSignedInPhone(home = buildMemberHome('Ana')) {
  const deviceServices = setUpPhone();
  mockResponse('GET /home', home);
  await deviceServices.tokenStore.writeToken('stored-token');
  await AsyncStorage.setItem('portico.memberId', home.member.id);
  return deviceServices;
}

export function renderApp(deviceServices) {
  render(<App apiUrl={API_URL} deviceServices={deviceServices} />);
}

/** Keeps only what is in storage. */
export function restartApp(deviceServices) {
  screen.unmount();
  resetSessionState();
  renderApp(deviceServices);
}

export function findGreeting(name) {
  return screen.findByText(new RegExp(`^Good \\w+, ${name}$`));
}

export function emitSocketEvent(eventName, payload) {
  return act(async () => io.mock.results.at(-1).value.emit(eventName, payload));
}

/** Calls each listener that was passed to a mocked `addEventListener(eventName, listener)`. */
export function emitNativeEvent({ addEventListener }, eventName, payload) {
  return act(async () => {
    for (const [name, listener] of addEventListener.mock.calls)
      if (name === eventName) listener(payload);
  });
}

export async function readStorage() {
  return JSON.stringify(
    await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
  );
}

export function waitUntilStored(text) {
  return waitFor(async () => expect(await readStorage()).toContain(text));
}

// userEvent would pause after the press, and the app's own updates would run outside act().
export async function openTab(name) {
  fireEvent.press(await screen.findByRole('tab', { name }));
}

/** Signs in from the sign-in screen as `home.member`. */
export async function signInWithGoogle(home) {
  const { member } = home;
  mockResponse('POST /auth/google', { token: `token-${member.name}`, member });
  mockResponse('GET /home', home);
  fireEvent.press(await screen.findByText('Continue with Google'));
}
