import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import PaymentWebView from './PaymentWebView';

function normalizeUrl(url) {
  return new URL(url).href.split('#')[0];
}

/** Shows the payment gateway's page. `onMessage` receives each string that the page posts. */
export default function CardFormView({
  ref,
  html,
  baseUrl,
  height,
  onMessage,
  onOpenUrl,
  onTerminate,
}) {
  const webViewRef = useRef(null);

  useImperativeHandle(ref, () => ({
    submitCard: () =>
      webViewRef.current.injectJavaScript('window.submitCard(); true;'),
  }));

  // iOS reports the load of `html` as a navigation to `baseUrl`. Any other page would replace the form.
  function shouldLoadPage(url) {
    const isForm = normalizeUrl(url) === normalizeUrl(baseUrl);
    if (!isForm) onOpenUrl(url);
    return isForm;
  }

  return (
    <View style={{ height }}>
      <PaymentWebView
        ref={webViewRef}
        source={{ html, baseUrl }}
        shouldLoadPage={shouldLoadPage}
        onMessage={event => onMessage(event.nativeEvent.data)}
        onOpenUrl={onOpenUrl}
        onTerminate={onTerminate}
        scrollEnabled={false}
        style={styles.webView}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
