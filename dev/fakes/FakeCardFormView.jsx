import { useEffect, useImperativeHandle, useRef } from 'react';

const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = { postMessage: data => parent.postMessage(data, '*') };
</script>`;

/** Shows the card form in an iframe, with the bridge that a WebView provides. */
export default function FakeCardFormView({ ref, html, height, onMessage }) {
  const frameRef = useRef(null);

  useImperativeHandle(ref, () => ({
    submitCard: () => frameRef.current.contentWindow.submitCard(),
  }));

  useEffect(() => {
    function handleMessage(event) {
      if (event.source === frameRef.current?.contentWindow)
        onMessage(event.data);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={frameRef}
      title="Card details"
      srcDoc={html.replace('<head>', `<head>${BRIDGE_SCRIPT}`)}
      style={{ width: '100%', height, border: 0 }}
    />
  );
}
