import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { HOME_KEY } from '../../src/api/dashboards/queryKeys';
import { useDevicePushToken } from '../../src/api/notifications/pushTokens';
import { usePushRegistration } from '../../src/listeners/usePushRegistration';
import { buildHome } from '../factories/home';
import { DEVICE_TOKEN, createFakePush } from '../fakes/createFakePush';
import { mockError, mockResponse } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';

function RegistrationScreen() {
  usePushRegistration();
  return <Text>{useDevicePushToken()}</Text>;
}

async function renderRegistration(pushToken) {
  const push = createFakePush();
  const { queryClient } = renderScreen(RegistrationScreen, {
    home: buildHome({ pushToken }),
    deviceServices: { push },
  });
  await screen.findByText(DEVICE_TOKEN);
  const refreshHome = () =>
    act(() => queryClient.refetchQueries({ queryKey: HOME_KEY }));
  return { push, refreshHome };
}

it.each([null, 'ExponentPushToken[old]'])(
  'registers the token if the session has %s',
  async pushToken => {
    const requests = mockResponse('PUT /me/push-token');

    await renderRegistration(pushToken);

    await waitFor(() =>
      expect(requests).toMatchObject([{ body: { token: DEVICE_TOKEN } }]),
    );
  },
);

it('sends nothing if the session has the token', async () => {
  const requests = mockResponse('PUT /me/push-token');
  const { refreshHome } = await renderRegistration(DEVICE_TOKEN);

  await refreshHome();

  expect(requests).toEqual([]);
});

it('retries a failed registration when Home refreshes', async () => {
  const requests = mockError('PUT /me/push-token', 500, 'server_error');
  const { refreshHome } = await renderRegistration(null);

  await refreshHome();

  await waitFor(() => expect(requests).toHaveLength(2));
});

it('unregisters on returning to the app with the permission revoked', async () => {
  const requests = mockResponse('DELETE /me/push-token');
  const { push } = await renderRegistration(DEVICE_TOKEN);
  push.getPermission.mockResolvedValue('denied');

  focusManager.setFocused(true);

  await waitFor(() => expect(requests).toHaveLength(1));
});
