/** @import { Mutation } from '../client/requestHooks' */
/** @import { CodeRequest, CodeResponse, SessionResponse, VerifyRequest } from '../schema' */
import { onlineManager, useMutation } from '@tanstack/react-query';
import { useDeviceServices } from '../../contexts/deviceServices';
import {
  endSession,
  startSession,
  useSessionStore,
} from '../../stores/sessionStore';
import { sendAnonymousRequest, sendRequest } from '../client/httpClient';
import { useApiMutation } from '../client/requestHooks';

/** @param {SessionResponse} session */
function acceptSession({ token, member }) {
  startSession({ token, memberId: member.id });
}

/** @returns {Mutation<CodeResponse, CodeRequest>} */
export function useSendCode() {
  return useApiMutation(null, data => ({
    method: 'POST',
    url: '/auth/code',
    data,
  }));
}

/** @returns {Mutation<SessionResponse, VerifyRequest>} */
export function useVerifyCode() {
  return useApiMutation(
    null,
    data => ({ method: 'POST', url: '/auth/verify', data }),
    { onSuccess: acceptSession },
  );
}

export function useGoogleSignIn() {
  const { googleSignIn } = useDeviceServices();
  return useMutation({
    mutationFn: async () => {
      const idToken = await googleSignIn.requestIdToken();
      if (!idToken) return;
      acceptSession(
        await sendRequest({
          method: 'POST',
          url: '/auth/google',
          data: { idToken },
        }),
      );
    },
  });
}

/** Returns a function that ends the session on this phone and removes its pushes from the tray. */
export function useEndSession() {
  const { push } = useDeviceServices();
  return () => {
    endSession();
    push.dismissPushes();
  };
}

/** Returns a function that signs out at once, without waiting for the server. */
export function useSignOut() {
  const endLocalSession = useEndSession();
  return () => {
    revokeSession(useSessionStore.getState().token);
    endLocalSession();
  };
}

/** If the server is unreachable, tries again when the connection returns while the app is running. */
async function revokeSession(token) {
  const headers = { Authorization: `Bearer ${token}` };
  try {
    await sendAnonymousRequest({
      method: 'DELETE',
      url: '/auth/session',
      headers,
    });
  } catch (error) {
    if (error.code === 'unauthenticated') return;
    const unsubscribe = onlineManager.subscribe(isOnline => {
      if (!isOnline) return;
      unsubscribe();
      revokeSession(token);
    });
  }
}
