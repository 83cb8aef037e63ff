import { useEffect, useRef } from 'react';

/** Returns a ref for a list, which scrolls to its end when `lastMessage` is a new one to the partner. */
export function useScrollToOwnMessage(partnerId, lastMessage) {
  const { clientMessageId, recipientId } = lastMessage ?? {};
  const listRef = useRef(null);
  const previousId = useRef(clientMessageId);

  useEffect(() => {
    if (recipientId === partnerId && clientMessageId !== previousId.current)
      listRef.current.scrollToEnd({ animated: false });
    previousId.current = clientMessageId;
  }, [clientMessageId, partnerId, recipientId]);

  return listRef;
}
