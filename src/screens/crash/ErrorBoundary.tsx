import React, { Component } from 'react';
import { CrashScreen } from './CrashScreen';

interface ErrorBoundaryProps {
  children: React.ReactNode;
}

interface ErrorBoundaryState {
  hasFailed: boolean;
}

/** Replaces `children` after a render error, and mounts them anew on Restart. React logs the error. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  render(): React.ReactNode {
    return this.state.hasFailed ? (
      <CrashScreen onRestart={() => this.setState({ hasFailed: false })} />
    ) : (
      this.props.children
    );
  }
}
