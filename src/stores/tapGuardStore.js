// The second tap of a double tap is delivered to the control that has replaced the first one's target.
import { useState } from 'react';
import { create } from 'zustand';

export const TAP_GUARD_MS = 750;

/** `recentTap` is `{ isAction, fixedRowKey }` for TAP_GUARD_MS after a tap, and otherwise null. */
export const useTapGuardStore = create(() => ({ recentTap: null }));

let expiryTimer;

export function recordTap(isAction, fixedRowKey) {
  useTapGuardStore.setState({ recentTap: { isAction, fixedRowKey } });
  clearTimeout(expiryTimer);
  expiryTimer = setTimeout(
    () => useTapGuardStore.setState({ recentTap: null }),
    TAP_GUARD_MS,
  );
}

/**
 * An action is guarded just after a tap on any action, and after the tap that made it appear. Rows that
 * a tap never moves pass a `fixedRowKey`, and are not guarded by a tap on one with another key.
 */
export function useIsTapGuarded(isAction, fixedRowKey) {
  const [tapBeforeMount] = useState(getRecentTap);
  return useTapGuardStore(({ recentTap }) => {
    if (!isAction || recentTap === null) return false;
    if (fixedRowKey && recentTap.fixedRowKey)
      return fixedRowKey === recentTap.fixedRowKey;
    return recentTap.isAction || recentTap === tapBeforeMount;
  });
}

function getRecentTap() {
  return useTapGuardStore.getState().recentTap;
}
