import type { ReactNode } from 'react';
import { EmptyState } from './empty-state';
import { getErrorMessage } from './get-error-message';

interface ErrorStateProps {
  title?: string;
  error: unknown;
  onRetry: () => unknown;
}

export function ErrorState({
  title = 'This didn’t load',
  error,
  onRetry,
}: ErrorStateProps): ReactNode {
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={title}
      message={getErrorMessage(error)}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
