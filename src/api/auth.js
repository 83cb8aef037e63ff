import { useMutation } from '@tanstack/react-query';
import { useDeviceServices } from '../contexts/deviceServices';
import { endSession, startSession } from '../stores/sessionStore';
import { sendRequest } from './client';
import { useApiMutation } from './requestHooks';

/** @import { Mutation } from './requestHooks' */
/** @import { CodeRequest, CodeResponse, SessionResponse, VerifyRequest } from './schema' */

/** @param {SessionResponse} session */
function acceptSession({ token, member }) {
  startSession({ token, memberId: member.id });
}

/** @returns {Mutation<CodeResponse, CodeRequest>} */
export function useSendCode() {
  return useApiMutation({
    buildRequest: data => ({ method: 'POST', url: '/auth/code', data }),
  });
}

/** @returns {Mutation<SessionResponse, VerifyRequest>} */
export function useVerifyCode() {
  return useApiMutation({
    buildRequest: data => ({ method: 'POST', url: '/auth/verify', data }),
    onSuccess: acceptSession,
  });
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

/** Ends the session on this phone even if the server is unreachable. */
export function useSignOut() {
  return useApiMutation({
    buildRequest: () => ({ method: 'DELETE', url: '/auth/session' }),
    onSettled: endSession,
  });
}
