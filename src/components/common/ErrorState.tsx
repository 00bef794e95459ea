import type { ReactElement } from 'react';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({
  title,
  message = 'Check your connection and try again.',
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      artwork="outdoor"
      timeOfDay="night"
      title={title}
      message={message}
      actions={[{ label: 'Try again', onPress: onRetry }]}
    />
  );
}
