import { t } from 'i18next';
import { Component, type ReactNode } from 'react';

import { ErrorStateView } from './ErrorStateView';

interface CrashBoundaryProps {
  onError: (error: Error) => void;
  children: ReactNode;
}

interface CrashBoundaryState {
  hasError: boolean;
}

/** Replaces a tree that threw while rendering with a screen that can mount it again. */
export class CrashBoundary extends Component<CrashBoundaryProps, CrashBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): CrashBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <ErrorStateView
        message={t('error.crashMessage')}
        onRetry={() => this.setState({ hasError: false })}
        className="flex-1 bg-background"
      />
    );
  }
}
