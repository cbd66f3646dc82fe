import { useIsOwner, useIsReadOnly } from '../../data';

export type EditAccess = 'member' | 'owner';

/** Returns the user-facing reason why the server would refuse a change, or null if it would not. */
export function useEditRestriction(access: EditAccess): string | null {
  const isOwner = useIsOwner();
  const isReadOnly = useIsReadOnly();
  if (access === 'owner' && !isOwner) return 'Only the owner can change this.';
  return isReadOnly ? 'The plan has ended, so this can’t be changed.' : null;
}
