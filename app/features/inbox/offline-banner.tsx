import { useTransition, type ReactNode } from 'react';
import { useCatchUp, useIsOnline } from '../../data';
import { Banner } from '../../ui';

const DEFAULT_MESSAGE = 'Calls are off. Texts and emails will send when you’re back online.';

/** Renders nothing while online. */
export function OfflineBanner({ message = DEFAULT_MESSAGE }: { message?: string }): ReactNode {
  const isOnline = useIsOnline();
  const catchUp = useCatchUp();
  const [isRetrying, startRetry] = useTransition();
  if (isOnline) return null;
  return (
    <Banner
      isFullWidth
      tone="warning"
      icon="cloud-offline-outline"
      title="You’re offline"
      message={message}
      action={{ label: isRetrying ? 'Trying…' : 'Retry', onPress: () => startRetry(catchUp) }}
    />
  );
}
