import { useEffect, useRef } from 'react';

/** Returns a ref for a list, which scrolls to its end when the id of the newest own message changes. */
export function useScrollToOwnMessage(clientMessageId) {
  const listRef = useRef(null);
  const previousId = useRef(clientMessageId);

  useEffect(() => {
    if (clientMessageId === previousId.current) return;
    previousId.current = clientMessageId;
    listRef.current?.scrollToEnd({ animated: false });
  }, [clientMessageId]);

  return listRef;
}
