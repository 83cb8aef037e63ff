import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';
import EmptyState from '../ui/EmptyState';
import ScrollContent from './ScrollContent';

/** Replaces children that throw while rendering. Its button calls `onReset`, then mounts them afresh. */
export default class ErrorBoundary extends Component {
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
