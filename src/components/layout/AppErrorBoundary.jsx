import { useQueryClient } from '@tanstack/react-query';
import { useDeviceServices } from '../../contexts/deviceServices';
import { useIsOnline } from '../../stores/connectivityStore';
import ErrorBoundary from './ErrorBoundary';

/** Reports a rendering error, and discards the cached responses that can have caused it. */
export default function AppErrorBoundary({ children }) {
  const { crashReporter } = useDeviceServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  function resetCache() {
    // Offline, nothing could replace the cache.
    if (isOnline) queryClient.resetQueries();
  }

  return (
    <ErrorBoundary onError={crashReporter.reportError} onReset={resetCache}>
      {children}
    </ErrorBoundary>
  );
}
