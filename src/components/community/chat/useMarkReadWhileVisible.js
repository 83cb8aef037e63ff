import { useEffect, useState } from 'react';
import { useMarkMessagesRead } from '../../../api/community/chat';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import { useIsSocketConnected } from '../../../stores/socketStore';

// Within this distance of the list's end, the newest bubble is on screen.
const END_THRESHOLD_POINTS = 48;

/**
 * Marks the partner's `messages` (newest first) read while the end of the thread is visible.
 * Returns the `onScroll` handler of the list, which must open at its end.
 */
export function useMarkReadWhileVisible(partnerId, messages) {
  const { mutate: markRead } = useMarkMessagesRead();
  const isConnected = useIsSocketConnected();
  const isScreenVisible = useIsScreenVisible();
  const [isAtEnd, setIsAtEnd] = useState(true);
  const canMarkRead = isConnected && isScreenVisible && isAtEnd;
  const sequence = messages.find(
    message => message.senderId === partnerId && !message.read && message.text,
  )?.sequence;

  useEffect(() => {
    if (canMarkRead && sequence) markRead({ senderId: partnerId, sequence });
  }, [canMarkRead, markRead, partnerId, sequence]);

  return function handleScroll({ nativeEvent }) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const endDistance =
      contentSize.height - layoutMeasurement.height - contentOffset.y;
    setIsAtEnd(endDistance <= END_THRESHOLD_POINTS);
  };
}
