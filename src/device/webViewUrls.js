// Classifies the URLs to which a payment page navigates.
const WEB_SCHEMES = ['http', 'https'];
const INLINE_SCHEMES = ['about', 'blob', 'data'];
const BLOCKED_SCHEMES = ['content', 'file', 'intent', 'javascript'];
const INTENT_URL_PATTERN = /^intent:([^#]*)#Intent;(?:.*;)?scheme=([^;]+);/i;

function getScheme(url) {
  return url.split(':')[0].toLowerCase();
}

export function isWebUrl(url) {
  return WEB_SCHEMES.includes(getScheme(url));
}

/** True for content that the page itself supplies, such as an empty frame. */
export function isInlineUrl(url) {
  return INLINE_SCHEMES.includes(getScheme(url));
}

/** Returns the URL with which another app opens `url`, or null if it must not leave the WebView. */
export function getExternalUrl(url) {
  // Linking.openURL does not parse Android's intent: syntax.
  const intentMatch = url.match(INTENT_URL_PATTERN);
  const appUrl = intentMatch ? `${intentMatch[2]}:${intentMatch[1]}` : url;
  const isBlocked =
    isInlineUrl(appUrl) || BLOCKED_SCHEMES.includes(getScheme(appUrl));
  return isBlocked ? null : appUrl;
}
