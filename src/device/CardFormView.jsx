import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

/** Shows the payment gateway's page. `onMessage` receives each string that the page posts. */
export default function CardFormView({
  ref,
  html,
  baseUrl,
  height,
  onMessage,
}) {
  const webViewRef = useRef(null);

  useImperativeHandle(ref, () => ({
    submitCard: () =>
      webViewRef.current.injectJavaScript('window.submitCard(); true;'),
  }));

  return (
    <View style={{ height }}>
      <WebView
        ref={webViewRef}
        source={{ html, baseUrl }}
        // An HTML source requires the wildcard.
        originWhitelist={['*']}
        onMessage={event => onMessage(event.nativeEvent.data)}
        scrollEnabled={false}
        incognito
        style={styles.webView}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
