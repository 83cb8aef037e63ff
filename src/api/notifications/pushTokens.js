/** @import { Mutation } from '../client/requestHooks' */
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useDeviceServices } from '../../contexts/deviceServices';
import { TRANSIENT_QUERY, useApiMutation } from '../client/requestHooks';
import { updateCachedHome } from '../dashboards/home';

/** The permission is read again whenever the app returns to the foreground. */
export function usePushPermission() {
  const { push } = useDeviceServices();
  const { data: permission, refetch } = useQuery({
    queryKey: ['push-permission'],
    queryFn: () => push.getPermission(),
    networkMode: 'always',
    ...TRANSIENT_QUERY,
  });
  return {
    permission,
    requestPermission: () => push.requestPermission().then(() => refetch()),
    openSettings: () => push.openSettings().then(() => refetch()),
  };
}

/** Returns this phone's token, null without the permission, or undefined while either is unknown. */
export function useDevicePushToken() {
  const { push } = useDeviceServices();
  const { permission } = usePushPermission();
  const { data: token } = useQuery({
    queryKey: ['push-token'],
    queryFn: () => push.getToken(),
    enabled: permission === 'granted',
    ...TRANSIENT_QUERY,
    staleTime: Infinity,
  });
  return permission && permission !== 'granted' ? null : token;
}

/**
 * Null unregisters the session's token.
 * @returns {Mutation<void, string | null>}
 */
export function useSetPushToken() {
  const queryClient = useQueryClient();
  const url = '/me/push-token';
  return useApiMutation(
    null,
    token =>
      token
        ? { method: 'PUT', url, data: { token } }
        : { method: 'DELETE', url },
    {
      onSuccess: (_, pushToken) => updateCachedHome(queryClient, { pushToken }),
    },
  );
}
