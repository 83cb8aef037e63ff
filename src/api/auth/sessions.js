/** @import { Mutation, Query } from '../client/requestHooks' */
/** @import { CodeRequest, CodeResponse, SessionResponse, SignOutReasonResponse, VerifyRequest } from '../schema' */
import { useMutation } from '@tanstack/react-query';
import { useDeviceServices } from '../../contexts/deviceServices';
import { waitForDelay } from '../../lib/delay';
import { endSession, startSession } from '../../stores/sessionStore';
import { sendAnonymousRequest, sendRequest } from '../client/httpClient';
import {
  TRANSIENT_QUERY,
  useApiMutation,
  useApiQuery,
} from '../client/requestHooks';

const REVOCATION_RETRY_DELAY_MS = 5000;

/** @param {SessionResponse} session */
function acceptSession({ token, member }) {
  startSession({ token, memberId: member.id });
}

/** @returns {Mutation<CodeResponse, CodeRequest>} */
export function useSendCode() {
  return useMutation({
    mutationFn: data =>
      sendRequest({ method: 'POST', url: '/auth/code', data }),
  });
}

/** @returns {Mutation<SessionResponse, VerifyRequest>} */
export function useVerifyCode() {
  return useMutation({
    mutationFn: data =>
      sendRequest({ method: 'POST', url: '/auth/verify', data }),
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

/** @returns {Query<SignOutReasonResponse>} */
export function useSignOutReason(token) {
  return useApiQuery({
    queryKey: ['sign-out-reason'],
    request: { method: 'POST', url: '/auth/sign-out-reason', data: { token } },
    ...TRANSIENT_QUERY,
  });
}

/** @returns {Mutation<void, void>} */
export function useRevokeOwnSessions() {
  return useApiMutation(
    null,
    () => ({ method: 'DELETE', url: '/auth/sessions' }),
    { onSuccess: endSession },
  );
}

/** Resolves once the session has ended on the server, which stops its pushes. */
export async function revokeSession(token) {
  const headers = { Authorization: `Bearer ${token}` };
  try {
    await sendAnonymousRequest({
      method: 'DELETE',
      url: '/auth/session',
      headers,
    });
  } catch (error) {
    if (error.code === 'unauthenticated') return;
    await waitForDelay(REVOCATION_RETRY_DELAY_MS);
    await revokeSession(token);
  }
}
