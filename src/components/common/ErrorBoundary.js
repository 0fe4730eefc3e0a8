import { Component } from 'react';
import { FailureState } from './FailureState.js';

/** Replaces a tree that threw while rendering. Recovering mounts the tree again from its start. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <FailureState
        code="unexpected"
        onBack={() => this.setState({ hasError: false })}
      />
    );
  }
}
