import { QueryClientProvider } from '@tanstack/react-query';
import { render, screen, waitFor } from '@testing-library/react-native';
import { createQueryClient } from '../../src/api/client/queryCache';
import UiProvider from '../../src/components/layout/UiProvider';
import { DeviceServicesContext } from '../../src/contexts/deviceServices';
import RootNavigator from '../../src/navigation/RootNavigator';
import { startSession } from '../../src/stores/sessionStore';
import { buildGuest } from '../factories/guests';
import { buildHome } from '../factories/home';
import { buildPage } from '../factories/page';
import { DEVICE_TOKEN, createFakePush } from '../fakes/createFakePush';
import { mockPendingResponse, mockResponse } from '../support/mockApi';
import { mockMainLists } from '../support/mockMainLists';
import { setUpPhone } from '../support/renderApp';

/** Starts the app without a cache, as a tap on a push does. */
function launchFromPush(deepLink) {
  const push = createFakePush();
  push.subscribeToPushes.mockImplementationOnce(({ onTap }) => onTap(deepLink));
  mockResponse('GET /home', buildHome({ pushToken: DEVICE_TOKEN }));
  mockMainLists();
  startSession({ token: 'token-1', memberId: 'member-1' });
  render(
    <DeviceServicesContext value={{ ...setUpPhone(), push }}>
      <QueryClientProvider client={createQueryClient()}>
        <UiProvider>
          <RootNavigator />
        </UiProvider>
      </QueryClientProvider>
    </DeviceServicesContext>,
  );
  return push;
}

it('opens the item of the push that launched the app', async () => {
  mockResponse('GET /guests', buildPage([buildGuest()]));

  launchFromPush('guests');

  expect(await screen.findByText('Marcus Webb')).toBeOnTheScreen();
});

it('hides only the pushes of the open chat', async () => {
  mockPendingResponse('GET /*');

  const push = launchFromPush('chats/member-2');

  await waitFor(() => {
    const [{ shouldDisplay }] = push.subscribeToPushes.mock.lastCall;
    expect(shouldDisplay('chats/member-2')).toBe(false);
    expect(shouldDisplay('chats/member-3')).toBe(true);
  });
});
