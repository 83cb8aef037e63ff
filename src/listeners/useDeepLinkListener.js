import { useEffect } from 'react';
import { Linking } from 'react-native';
import { useDeepLinkStore } from '../stores/deepLinkStore';

// Path parameters become part of API URLs, so dots and escapes are refused. The query is ignored.
const LINK_PATTERN = /^portico:\/+([\w/-]+)(?:[?#]|$)/;

function storeLink(url) {
  const match = url?.match(LINK_PATTERN);
  if (match) useDeepLinkStore.setState({ pendingPath: `/${match[1]}` });
}

/** Records the link that launched the app and each later one, with or without a session. */
export function useDeepLinkListener() {
  useEffect(() => {
    Linking.getInitialURL().then(storeLink);
    const subscription = Linking.addEventListener('url', ({ url }) =>
      storeLink(url),
    );
    return () => subscription.remove();
  }, []);
}
