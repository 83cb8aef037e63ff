import { useSessionStore } from '../../src/stores/sessionStore';

/** Resets what a restart of the app resets, and leaves storage as it is. */
export function resetSessionState() {
  useSessionStore.setState({
    ...useSessionStore.getInitialState(),
    abortController: new AbortController(),
  });
}
