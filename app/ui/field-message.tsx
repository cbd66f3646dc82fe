import type { ReactNode } from 'react';
import { Text } from './text';
import { useIosAnnouncement } from './use-ios-announcement';

export interface FieldMessageProps {
  hint?: string;
  /** Replaces `hint` and is announced by screen readers. */
  error?: string;
}

export function FieldMessage({ hint, error }: FieldMessageProps): ReactNode {
  useIosAnnouncement(error);
  if (error) {
    return (
      <Text role="alert" aria-live="polite" variant="caption" color="danger">
        {error}
      </Text>
    );
  }
  return hint ? (
    <Text variant="caption" color="secondaryText">
      {hint}
    </Text>
  ) : null;
}
