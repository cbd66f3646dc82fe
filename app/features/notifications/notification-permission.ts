import { useEffect } from 'react';
import * as v from 'valibot';
import { useIsForeground, useStoredValue } from '../../data';
import { hasNotificationPermission, requestNotificationPermission } from './system-notifications';

const permissionSchema = v.nullable(v.boolean());

/** Null until the user has answered the prompt. */
function useStoredPermission(): [boolean | null, (isGranted: boolean) => void] {
  return useStoredValue('hasNotificationPermission', permissionSchema, null);
}

export function useIsPermissionDenied(): boolean {
  const [isGranted] = useStoredPermission();
  return isGranted === false;
}

/** Asks once per sign-in, and then follows what the user changes in the system settings. */
export function usePermissionSync(): void {
  const [isGranted, setIsGranted] = useStoredPermission();
  const hasAnswered = isGranted !== null;
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!hasAnswered) void requestNotificationPermission().then(setIsGranted);
  }, [hasAnswered, setIsGranted]);

  useEffect(() => {
    if (hasAnswered && isForeground) void hasNotificationPermission().then(setIsGranted);
  }, [hasAnswered, isForeground, setIsGranted]);
}
