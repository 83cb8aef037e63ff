import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  notifyManager,
  onlineManager,
  timeoutManager,
} from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
// Its mock replaces requestAnimationFrame, so it must load before the wrapper below.
import 'react-native-worklets';
import { setApiUrl } from '../../src/api/client';
import { useClockStore } from '../../src/stores/clockStore';
import { useConnectivityStore } from '../../src/stores/connectivityStore';
import { useSessionStore } from '../../src/stores/sessionStore';
import { API_URL, mockServer } from './mockApi';

const NOW = '2027-02-10T09:41:00-05:00';
const MAX_TIMER_DELAY_MS = 60_000;

// React captures a stack for every element, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;
configure({ asyncUtilTimeout: 20_000 });
notifyManager.setNotifyFunction(notify => act(notify));
// FlashList sets state in an animation frame after its first layout.
const requestFrame = global.requestAnimationFrame;
global.requestAnimationFrame = callback =>
  requestFrame(timestamp =>
    act(() => {
      callback(timestamp);
    }),
  );
// A pending garbage-collection timer would keep every module of its test file in memory.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) =>
    delayMs > MAX_TIMER_DELAY_MS ? undefined : setTimeout(callback, delayMs),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearTimeout: timer => clearTimeout(timer),
  clearInterval: timer => clearInterval(timer),
});
// A request times out only in a test that mocks this.
AbortSignal.timeout = () => new AbortController().signal;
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
