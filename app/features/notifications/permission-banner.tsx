import type { ReactNode } from 'react';
import { Banner, openSystemSettings } from '../../ui';
import { useIsPermissionDenied } from './notification-permission';

export function PermissionBanner({ isFullWidth }: { isFullWidth?: boolean }): ReactNode {
  if (!useIsPermissionDenied()) return null;
  return (
    <Banner
      isFullWidth={isFullWidth}
      tone="warning"
      icon="notifications-off-outline"
      message="Notifications are off, so calls will not ring."
      action={{ label: 'Turn on', onPress: openSystemSettings }}
    />
  );
}
