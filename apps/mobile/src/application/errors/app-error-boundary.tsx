import { Component, type ReactNode } from 'react';

import { ErrorScreen } from './error-screen';
import type { CrashReporter } from '../../infrastructure/crash-reporter/crash-reporter';
import { useServices } from '../services';

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

interface ErrorBoundaryState {
  error: Error | null;
}

class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { error: null };

  static getDerivedStateFromError(error: Error): ErrorBoundaryState {
    return { error };
  }

  override componentDidCatch(error: Error) {
    this.props.crashReporter.reportError(error);
  }

  override render() {
    const { error } = this.state;
    if (!error) return this.props.children;
    return <ErrorScreen error={error} onRetry={() => this.setState({ error: null })} />;
  }
}

/** Sits inside the providers, so that unwritten form drafts outlive the screen that threw. */
export function AppErrorBoundary({ children }: { children: ReactNode }) {
  return <ErrorBoundary crashReporter={useServices().crashReporter}>{children}</ErrorBoundary>;
}
