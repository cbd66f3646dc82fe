import type { Member } from '@inbox/core/models/business';
import { useBusiness, useCurrentMember } from '../../data';

export function useActiveMembers(): Member[] {
  return useBusiness().members.filter((member) => member.status === 'active');
}

export function useHasTeam(): boolean {
  return useActiveMembers().length > 1;
}

/** Returns who handled an item, or undefined if it is the user and they work alone. */
export function useHandlerName(memberId: string | null): string | undefined {
  const { members } = useBusiness();
  const hasTeam = useHasTeam();
  if (useCurrentMember().id === memberId) return hasTeam ? 'You' : undefined;
  return members.find((member) => member.id === memberId)?.displayName;
}
