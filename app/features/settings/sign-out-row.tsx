import type { ReactNode } from 'react';
import { useSession, useUnsentCount } from '../../data';
import { confirmAction, ListRow } from '../../ui';

function getSignOutWarning(unsentCount: number): string {
  if (unsentCount === 0) return 'Business calls won’t ring on this phone until you sign in again.';
  return unsentCount === 1
    ? '1 message hasn’t been sent yet. Signing out deletes it.'
    : `${unsentCount} messages haven’t been sent yet. Signing out deletes them.`;
}

export function SignOutRow(): ReactNode {
  const { signOut } = useSession();
  const unsentCount = useUnsentCount();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Sign out?',
      message: getSignOutWarning(unsentCount),
      confirmLabel: 'Sign out',
      isDestructive: unsentCount > 0,
    });
    if (isConfirmed) await signOut();
  }

  return (
    <ListRow icon="log-out-outline" title="Sign out" color="accent" onPress={confirmSignOut} />
  );
}
