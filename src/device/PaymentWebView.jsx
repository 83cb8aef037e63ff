import { WebView } from 'react-native-webview';
import { getExternalUrl, isInlineUrl, isWebUrl } from './webViewUrls';

/**
 * The WebView of a card provider's or a bank's page. Frames load freely, and `shouldLoadPage` decides
 * on each top-level web URL. New windows and app links go to `onOpenUrl`. After `onTerminate`, the view
 * is unusable and must be remounted.
 */
export default function PaymentWebView({
  shouldLoadPage,
  onOpenUrl,
  onTerminate,
  ...props
}) {
  function openExternally(url) {
    const externalUrl = getExternalUrl(url);
    if (externalUrl) onOpenUrl(externalUrl);
  }

  // Android omits `isTopFrame`, and reports no web URL of a frame.
  function shouldStartLoad({ url, isTopFrame = true }) {
    if (isInlineUrl(url)) return true;
    if (isWebUrl(url)) return !isTopFrame || shouldLoadPage(url);
    openExternally(url);
    return false;
  }

  return (
    <WebView
      // A URL outside the list goes to Linking.canOpenURL, which refuses the scheme of a bank's app.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={shouldStartLoad}
      onOpenWindow={event => openExternally(event.nativeEvent.targetUrl)}
      onContentProcessDidTerminate={onTerminate}
      onRenderProcessGone={onTerminate}
      incognito
      {...props}
    />
  );
}
