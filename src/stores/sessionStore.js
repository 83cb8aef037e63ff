import { create } from 'zustand';

/** `status` is 'restoring' until storage has been read, then 'signedIn' or 'signedOut'. */
export const useSessionStore = create(() => ({
  status: 'restoring',
  token: null,
  memberId: null,
  // Set if the server, and not the user, ended the last session.
  expiredToken: null,
  // Aborts the session's requests when it ends.
  abortController: new AbortController(),
}));

export function startSession({ token, memberId }) {
  useSessionStore.setState({
    status: 'signedIn',
    token,
    memberId,
    expiredToken: null,
  });
}

export function endSession() {
  closeSession({ expiredToken: null });
}

function closeSession({ expiredToken }) {
  useSessionStore.getState().abortController.abort();
  useSessionStore.setState({
    status: 'signedOut',
    expiredToken,
    token: null,
    memberId: null,
    abortController: new AbortController(),
  });
}

/** Ends a session that the server has refused, unless the user has already signed out. */
export function expireSession() {
  const { status, token } = useSessionStore.getState();
  if (status !== 'signedOut') closeSession({ expiredToken: token });
}
