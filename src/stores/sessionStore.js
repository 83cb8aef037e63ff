import { create } from 'zustand';

/** `status` is 'restoring' until storage has been read, then 'signedIn' or 'signedOut'. */
export const useSessionStore = create(() => ({
  status: 'restoring',
  token: null,
  memberId: null,
  // Whether the server, and not the user, ended the last session.
  isExpired: false,
  // Aborts the session's requests when it ends.
  abortController: new AbortController(),
}));

export function startSession({ token, memberId }) {
  useSessionStore.setState({
    status: 'signedIn',
    token,
    memberId,
    isExpired: false,
  });
}

export function endSession() {
  closeSession({ isExpired: false });
}

function closeSession({ isExpired }) {
  useSessionStore.getState().abortController.abort();
  useSessionStore.setState({
    status: 'signedOut',
    isExpired,
    token: null,
    memberId: null,
    abortController: new AbortController(),
  });
}

/** Ends a session that the server has refused, unless the user has already signed out. */
export function expireSession() {
  if (useSessionStore.getState().status === 'signedOut') return;
  closeSession({ isExpired: true });
}
