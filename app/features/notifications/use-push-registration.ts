import { useEffect, useRef } from 'react';
import { api, useIsForeground, useIsOnline, useProviders } from '../../data';
import type { Push } from '../../providers/push';

/** Keeps the server's push token for this device current. It does not depend on the permission. */
export function usePushRegistration(): void {
  const { push } = useProviders();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const [registerPushToken] = api.useRegisterPushTokenMutation();
  const registeredTokenRef = useRef<string>(null);

  useEffect(() => {
    async function registerDevice(provider: Push): Promise<void> {
      const pushToken = await provider.getToken();
      if (pushToken === registeredTokenRef.current) return;
      await registerPushToken({ pushToken }).unwrap();
      registeredTokenRef.current = pushToken;
    }
    // A failure is retried at the next reconnect or resume, which also picks up a rotated token.
    if (push && isOnline && isForeground) registerDevice(push).catch(() => undefined);
  }, [push, isOnline, isForeground, registerPushToken]);
}
