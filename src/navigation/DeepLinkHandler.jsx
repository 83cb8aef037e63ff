import { getStateFromPath, useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDeepLinkStore } from '../stores/deepLinkStore';
import { LINKING } from './linking';

/** Opens the pending deep link. A path that matches no route is discarded. */
export default function DeepLinkHandler() {
  const linkTo = useLinkTo();
  const pendingPath = useDeepLinkStore(state => state.pendingPath);

  useEffect(() => {
    if (!pendingPath) return;
    useDeepLinkStore.setState({ pendingPath: null });
    if (getStateFromPath(pendingPath, LINKING.config)) linkTo(pendingPath);
  }, [linkTo, pendingPath]);

  return null;
}
