import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { setApiUrl } from '../../src/api/client/httpClient';
import { eraseChatOutbox } from '../../src/stores/chatOutboxStore';
import { useClockStore } from '../../src/stores/clockStore';
import { useConnectivityStore } from '../../src/stores/connectivityStore';
import { useTapGuardStore } from '../../src/stores/tapGuardStore';
import { eraseWriteNotices } from '../../src/stores/writeNoticeStore';
import { API_URL, mockServer } from './mockApi';
import { resetSessionState } from './resetSessionState';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

const NOW = '2027-02-10T09:41:00-05:00';

// React captures a stack for every element, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;
configure({ asyncUtilTimeout: 20_000 });
notifyManager.setNotifyFunction(notify => act(notify));

// A request times out only in a test that mocks this.
AbortSignal.timeout = () => new AbortController().signal;
setApiUrl(API_URL);

beforeAll(() => mockServer.listen({ onUnhandledRequest: 'error' }));

beforeEach(async () => {
  mockServer.resetHandlers();
  useClockStore.setState({ now: Date.parse(NOW) });
  useConnectivityStore.setState(useConnectivityStore.getInitialState());
  resetSessionState();
  onlineManager.setOnline(true);
  useTapGuardStore.setState({ recentTap: null });
  eraseWriteNotices();
  eraseChatOutbox();
  await AsyncStorage.clear();
});

afterEach(() => jest.clearAllTimers());

afterAll(() => mockServer.close());
