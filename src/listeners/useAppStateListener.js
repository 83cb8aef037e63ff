import * as NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { updateClock } from '../stores/clockStore';

const CLOCK_INTERVAL_MS = 20_000;

function handleAppStateChange(state) {
  updateClock();
  // iOS is 'inactive' under a system prompt, which is no reason to refetch.
  focusManager.setFocused(state !== 'background');
  // iOS delivers no network events to an app in the background.
  if (state === 'active') NetInfo.refresh();
}

/** Keeps the clock current, and refetches stale queries when the app returns to the foreground. */
export function useAppStateListener() {
  useEffect(() => {
    // Otherwise the 'active' event of the launch would count as a return.
    focusManager.setFocused(true);
    const timer = setInterval(updateClock, CLOCK_INTERVAL_MS);
    const subscription = AppState.addEventListener(
      'change',
      handleAppStateChange,
    );
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);
}
