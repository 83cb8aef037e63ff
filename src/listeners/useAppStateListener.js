import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { updateClock } from '../stores/clockStore';

const CLOCK_INTERVAL_MS = 20_000;

/** Keeps the clock current, and refetches stale queries when the app returns to the foreground. */
export function useAppStateListener() {
  useEffect(() => {
    const timer = setInterval(updateClock, CLOCK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', state => {
      updateClock();
      focusManager.setFocused(state === 'active');
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);
}
