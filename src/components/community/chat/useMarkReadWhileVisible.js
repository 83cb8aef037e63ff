import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useMarkMessagesRead } from '../../../api/community/chat';
import { useIsSocketConnected } from '../../../stores/socketStore';

/** Marks the partner's `messages` (newest first) read, unless the thread is covered or in the background. */
export function useMarkReadWhileVisible(partnerId, messages) {
  const { mutate: markRead } = useMarkMessagesRead();
  const isConnected = useIsSocketConnected();
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  const canMarkRead = isConnected && isScreenFocused && isAppActive;
  const sequence = messages.find(
    message => message.senderId === partnerId && !message.read && message.text,
  )?.sequence;

  useEffect(() => {
    if (canMarkRead && sequence) markRead({ senderId: partnerId, sequence });
  }, [canMarkRead, markRead, partnerId, sequence]);
}
