import { act } from '@testing-library/react-native';
import { io } from 'socket.io-client';
import SocketListener from '../../src/listeners/SocketListener';
import ChatScreen from '../../src/screens/community/ChatScreen';
import { startSession } from '../../src/stores/sessionStore';
import { buildPublicProfile } from '../factories/community';
import { buildPage } from '../factories/page';
import { FakeSocket } from '../fakes/FakeSocket';
import { mockResponse } from './mockApi';
import { renderScreen, waitUntilLoaded } from './renderScreen';

export const THREAD_ROUTE = 'GET /conversations/{memberId}/messages';

function ConnectedChatScreen(props) {
  return (
    <>
      <SocketListener token="token-1" />
      <ChatScreen {...props} />
    </>
  );
}

/** `messages` are oldest first. */
export function mockThread(messages, nextCursor) {
  return mockResponse(
    THREAD_ROUTE,
    buildPage([...messages].reverse(), nextCursor),
  );
}

/** Opens the mocked thread with member-2, on a connected FakeSocket. */
export async function renderChat(partnerOverrides, renderOptions) {
  const socket = new FakeSocket();
  const receiveEvent = (name, payload) =>
    act(async () => socket.emit(name, payload));
  io.mockReturnValue(socket);
  startSession({ token: 'token-1', memberId: 'member-1' });
  mockResponse('GET /members/{memberId}', buildPublicProfile(partnerOverrides));
  const result = renderScreen(ConnectedChatScreen, {
    params: { memberId: 'member-2' },
    ...renderOptions,
  });
  await receiveEvent('connect');
  await waitUntilLoaded();
  return { ...result, socket, receiveEvent };
}
