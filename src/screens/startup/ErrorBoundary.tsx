import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { ErrorState } from '../../components/common/ErrorState';
import { FormLayout } from '../../components/common/FormLayout';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces the screens after a render error. The store lives above it, so no data is lost. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <FormLayout>
        <ErrorState
          title="Something went wrong"
          message="Your saved camps and your plan are safe."
          onRetry={() => this.setState({ hasError: false })}
        />
      </FormLayout>
    );
  }
}
