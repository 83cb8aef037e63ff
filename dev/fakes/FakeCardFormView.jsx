import { useImperativeHandle } from 'react';
import { useFrameMessages } from './useFrameMessages';

const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = { postMessage: data => parent.postMessage(data, '*') };
</script>`;

/** Shows the card form in an iframe, with the bridge that a WebView provides. */
export default function FakeCardFormView({ ref, html, height, onMessage }) {
  const frameRef = useFrameMessages(onMessage);

  useImperativeHandle(ref, () => ({
    submitCard: () => frameRef.current.contentWindow.submitCard(),
  }));

  return (
    <iframe
      ref={frameRef}
      title="Card details"
      srcDoc={html.replace('<head>', `<head>${BRIDGE_SCRIPT}`)}
      style={{ width: '100%', height, border: 0 }}
    />
  );
}
