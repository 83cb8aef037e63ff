import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  notifyManager,
  onlineManager,
  timeoutManager,
} from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { setApiUrl } from '../../src/api/client';
import { useClockStore } from '../../src/stores/clockStore';
import { useConnectivityStore } from '../../src/stores/connectivityStore';
import { useSessionStore } from '../../src/stores/sessionStore';
import { API_URL, mockServer } from './mockApi';

const NOW = '2027-02-10T09:41:00-05:00';

configure({ asyncUtilTimeout: 10_000 });
notifyManager.setNotifyFunction(notify => act(notify));
// The cache's garbage-collection timers must not keep the Jest process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout: timer => clearTimeout(timer),
  clearInterval: timer => clearInterval(timer),
});
setApiUrl(API_URL);

beforeAll(() => mockServer.listen({ onUnhandledRequest: 'error' }));

beforeEach(async () => {
  mockServer.resetHandlers();
  useClockStore.setState({ now: Date.parse(NOW) });
  useConnectivityStore.setState(useConnectivityStore.getInitialState());
  useSessionStore.setState(useSessionStore.getInitialState());
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});

afterEach(() => jest.useRealTimers());

afterAll(() => mockServer.close());
