import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { isNotFound } from '../../api/client/httpClient';
import { getErrorMessage } from '../../api/errorMessages';
import { useIsOnline } from '../../stores/connectivityStore';
import EmptyState from '../ui/EmptyState';
import Skeleton from '../ui/Skeleton';

/** What a query without data shows: that its record is gone, the offline explanation, its error with Retry, or `skeleton`. */
export default function QueryFallback({
  query,
  skeleton = <Skeleton rowCount={5} />,
}) {
  const isOnline = useIsOnline();
  if (isNotFound(query.error)) {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title="Nothing here now"
        message={getErrorMessage(query.error)}
      />
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="warning"
        title="You're offline"
        message="This isn't saved on your phone yet. It will load when you're back online."
      />
    );
  }
  if (query.isError) {
    return (
      <EmptyState
        icon={CloudAlert}
        tone="error"
        title="We couldn't load this"
        message={getErrorMessage(query.error)}
        action={{ title: 'Retry', onPress: query.refetch }}
      />
    );
  }
  return skeleton;
}
