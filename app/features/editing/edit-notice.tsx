import type { ReactNode } from 'react';
import { useIsOnline } from '../../data';
import { Banner } from '../../ui';

/** Says why changes cannot be saved: `restriction`, or a lost connection. */
export function EditNotice({ restriction }: { restriction?: string | null }): ReactNode {
  const isOnline = useIsOnline();
  if (restriction) return <Banner tone="info" icon="lock-closed-outline" message={restriction} />;
  if (isOnline) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      message="You’re offline. You can save changes once you’re connected."
    />
  );
}
