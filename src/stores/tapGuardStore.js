// The second tap of a double tap is delivered to the control that has replaced the first one's target.
import { useState } from 'react';
import { create } from 'zustand';

export const TAP_GUARD_MS = 750;

/** `recentTap` is `{ isAction }` for TAP_GUARD_MS after a tap, and otherwise null. */
export const useTapGuardStore = create(() => ({ recentTap: null }));

let expiryTimer;

export function recordTap(isAction) {
  useTapGuardStore.setState({ recentTap: { isAction } });
  clearTimeout(expiryTimer);
  expiryTimer = setTimeout(
    () => useTapGuardStore.setState({ recentTap: null }),
    TAP_GUARD_MS,
  );
}

/** An action is guarded just after a tap on any action, and after the tap that made it appear. */
export function useIsTapGuarded(isAction) {
  const [tapBeforeMount] = useState(getRecentTap);
  return useTapGuardStore(
    ({ recentTap }) =>
      isAction &&
      recentTap !== null &&
      (recentTap.isAction || recentTap === tapBeforeMount),
  );
}

function getRecentTap() {
  return useTapGuardStore.getState().recentTap;
}
