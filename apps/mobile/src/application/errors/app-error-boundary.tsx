import { Component, type ReactNode } from 'react';

import { ErrorScreen } from './error-screen';

interface AppErrorBoundaryState {
  error: Error | null;
}

/** Sits inside the providers, so that unwritten form drafts outlive the screen that threw. */
export class AppErrorBoundary extends Component<{ children: ReactNode }, AppErrorBoundaryState> {
  override state: AppErrorBoundaryState = { error: null };

  static getDerivedStateFromError(error: Error): AppErrorBoundaryState {
    return { error };
  }

  override render() {
    const { error } = this.state;
    if (!error) return this.props.children;
    return <ErrorScreen error={error} onRetry={() => this.setState({ error: null })} />;
  }
}
