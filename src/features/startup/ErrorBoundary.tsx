import { Component, type ReactNode } from 'react';
import { FailureScreen } from './FailureScreen';

/** Sits below the storage provider, so that recovery remounts the screens and keeps the draft. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailureScreen
        title="Something went wrong"
        message="Your saved profiles and your unsaved changes are safe."
        actionLabel="Back to Planner"
        onAction={() => this.setState({ hasError: false })}
      />
    );
  }
}
