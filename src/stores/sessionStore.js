import { create } from 'zustand';

/** `status` is 'restoring' until storage has been read, then 'signedIn' or 'signedOut'. */
export const useSessionStore = create(() => ({
  status: 'restoring',
  token: null,
  memberId: null,
}));

export function startSession({ token, memberId }) {
  useSessionStore.setState({ status: 'signedIn', token, memberId });
}

export function endSession() {
  useSessionStore.setState({
    status: 'signedOut',
    token: null,
    memberId: null,
  });
}
