import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useBottomBarStore } from '../stores/bottomBarStore';

/** Returns the `onLayout` of a bar at the bottom of the screen. Toasts stay above it while it is in front. */
export function useToastClearance() {
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      useBottomBarStore.setState({ height });
      return () => useBottomBarStore.setState({ height: 0 });
    }, [height]),
  );
  return ({ nativeEvent }) => setHeight(nativeEvent.layout.height);
}
