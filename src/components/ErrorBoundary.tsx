import { Component, type ReactNode } from 'react';

import { ErrorState } from './ErrorState';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a subtree that throws while rendering with an ErrorState whose retry remounts it. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render() {
    if (this.state.hasError) {
      return <ErrorState onRetry={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
