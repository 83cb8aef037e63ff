import { create } from 'zustand';

/** `status` is 'restoring' until storage has been read, then 'signedIn' or 'signedOut'. */
export const useSessionStore = create(() => ({
  status: 'restoring',
  token: null,
  memberId: null,
  // Aborts the session's requests when it ends.
  abortController: new AbortController(),
}));

export function startSession({ token, memberId }) {
  useSessionStore.setState({ status: 'signedIn', token, memberId });
}

export function endSession() {
  useSessionStore.getState().abortController.abort();
  useSessionStore.setState({
    status: 'signedOut',
    token: null,
    memberId: null,
    abortController: new AbortController(),
  });
}
