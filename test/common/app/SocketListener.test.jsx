import { act, waitFor } from '@testing-library/react-native';
import { io } from 'socket.io-client';
import { useThread } from '../../../src/api/community/chat';
import { useDirectory } from '../../../src/api/community/directory';
import { getThreadKey } from '../../../src/api/community/threadCache';
import { useHome } from '../../../src/api/dashboards/home';
import SocketListener from '../../../src/listeners/SocketListener';
import { buildDirectoryPage } from '../../factories/community';
import { buildHome } from '../../factories/home';
import { buildPage } from '../../factories/page';
import { FakeSocket } from '../../fakes/FakeSocket';
import { mockResponse } from '../../support/mockApi';
import { renderScreen } from '../../support/renderScreen';

/** Mounts the listener beside Home's query and another. `receiveEvent` resolves once the refetches are done. */
async function renderListener(useObservedQuery) {
  function ObservingScreen() {
    useHome();
    useObservedQuery();
    return <SocketListener token="token-1" />;
  }
  const socket = new FakeSocket();
  io.mockReturnValue(socket);
  const { queryClient } = renderScreen(ObservingScreen);
  const waitUntilIdle = () =>
    waitFor(() => expect(queryClient.isFetching()).toBe(0));
  async function receiveEvent(eventName) {
    await act(async () => socket.emit(eventName, {}));
    await waitUntilIdle();
  }
  await waitUntilIdle();
  return { queryClient, receiveEvent };
}

function useFullDirectory() {
  return useDirectory('');
}

function usePartnerThread() {
  return useThread('member-2');
}

it.each([
  ['member:changed', 'GET /members', buildDirectoryPage([])],
  ['profile:changed', 'GET /members', buildDirectoryPage([])],
  ['profile:changed', 'GET /home', buildHome()],
])('on %s, sends %s', async (eventName, route, response) => {
  mockResponse('GET /members', buildDirectoryPage([]));
  const { receiveEvent } = await renderListener(useFullDirectory);
  const requests = mockResponse(route, response);

  await receiveEvent(eventName);

  expect(requests).toHaveLength(1);
});

it('refetches only the newest page of an open thread after a reconnect', async () => {
  const page = buildPage([], 'cursor-1');
  const requests = mockResponse('GET /conversations/{memberId}/messages', page);
  const { queryClient, receiveEvent } = await renderListener(usePartnerThread);
  queryClient.setQueryData(getThreadKey('member-2'), {
    pages: [page, page],
    pageParams: [null, 'cursor-1'],
  });

  await receiveEvent('connect');

  expect(requests.map(request => request.query)).toEqual([{}, {}]);
});
