import { useIsRestoring } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen until the query cache is restored, so that a warm start shows no skeleton. */
export default function SplashGate({ children }) {
  const isRestoringCache = useIsRestoring();

  useEffect(() => {
    if (!isRestoringCache) SplashScreen.hide();
  }, [isRestoringCache]);

  return isRestoringCache ? null : children;
}
