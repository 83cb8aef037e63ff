import PaymentWebView from './PaymentWebView';

/** Shows a bank's pages, from `actionUrl` until one of them navigates to `returnUrl`. */
export default function PaymentActionView({
  actionUrl,
  returnUrl,
  onReturn,
  onFailure,
  onOpenUrl,
}) {
  // A provider appends its own query parameters.
  const isReturnUrl = url => url.startsWith(returnUrl);

  function shouldLoadPage(url) {
    if (!isReturnUrl(url)) return url.startsWith('https:') || url === actionUrl;
    onReturn();
    return false;
  }

  return (
    <PaymentWebView
      source={{ uri: actionUrl }}
      startInLoadingState
      shouldLoadPage={shouldLoadPage}
      // Android loads a page without asking if it is a POST, or if the answer takes over 250 ms.
      onNavigationStateChange={({ url }) => isReturnUrl(url) && onReturn()}
      onOpenUrl={onOpenUrl}
      onError={onFailure}
      onTerminate={onFailure}
    />
  );
}
