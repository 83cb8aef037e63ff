import { useEffect, useRef } from 'react';

/** Returns the ref for an iframe, and calls `onMessage` with the data that its page posts. */
export function useFrameMessages(onMessage) {
  const frameRef = useRef(null);

  useEffect(() => {
    function handleMessage(event) {
      if (event.source === frameRef.current?.contentWindow)
        onMessage(event.data);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return frameRef;
}
