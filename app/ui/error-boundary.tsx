import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { EmptyState } from './empty-state';
import { Screen } from './screen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces children that throw while rendering with a screen that can mount them again. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen edges={['top', 'bottom']}>
        <EmptyState
          icon="alert-circle-outline"
          title="Something went wrong"
          message="Your messages and drafts are safe."
          action={{ label: 'Try again', onPress: () => this.setState({ hasError: false }) }}
        />
      </Screen>
    );
  }
}
