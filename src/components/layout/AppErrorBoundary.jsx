import { useQueryClient } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';
import { useDeviceServices } from '../../contexts/deviceServices';
import { useIsOnline } from '../../stores/connectivityStore';
import EmptyState from '../ui/EmptyState';
import ScrollContent from './ScrollContent';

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

/** Replaces children that throw while rendering. Its button calls `onReset`, then mounts them afresh. */
class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  handleReset = () => {
    this.props.onReset();
    this.setState({ hasError: false });
  };

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <ScrollContent>
        <EmptyState
          icon={TriangleAlert}
          tone="error"
          title="Something went wrong"
          message="Portico couldn't show this screen. Anything you already saved is safe."
          action={{ title: 'Back to start', onPress: this.handleReset }}
        />
      </ScrollContent>
    );
  }
}
