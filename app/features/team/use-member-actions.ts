import type { Member } from '@inbox/core/models/business';
import { api, useIsOwner, useIsReadOnly } from '../../data';
import { confirmAction, showToast, type MenuAction } from '../../ui';
import { useAwaitMutation } from '../editing/use-await-mutation';

/** Lists what the signed-in member may do to `member`. */
export function useMemberActions({ id, email, displayName, role, status }: Member): MenuAction[] {
  const isOwner = useIsOwner();
  const isReadOnly = useIsReadOnly();
  const awaitMutation = useAwaitMutation();
  const [inviteTeammate] = api.useInviteTeammateMutation();
  const [resendInvite] = api.useResendInviteMutation();
  const [removeMember] = api.useRemoveMemberMutation();

  async function reportResult(
    request: Promise<{ error?: unknown }>,
    confirmation: string,
  ): Promise<void> {
    if (await awaitMutation(request)) showToast(confirmation);
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Remove ${displayName}?`,
      message: 'They’ll be signed out right away and stop getting your calls and messages.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await reportResult(removeMember({ id }), 'Teammate removed');
  }

  const actionsByStatus: Record<Member['status'], MenuAction[]> = {
    invited: [
      {
        label: 'Resend invite',
        icon: 'mail-outline',
        onPress: () => reportResult(resendInvite({ id }), 'Invite sent'),
      },
      {
        label: 'Cancel invite',
        icon: 'close-circle-outline',
        isDestructive: true,
        onPress: () => reportResult(removeMember({ id }), 'Invite canceled'),
      },
    ],
    active: [
      {
        label: 'Remove from team',
        icon: 'person-remove-outline',
        isDestructive: true,
        onPress: confirmRemoval,
      },
    ],
    removed: [
      {
        label: 'Invite again',
        icon: 'mail-outline',
        onPress: () => reportResult(inviteTeammate({ email }), 'Invite sent'),
      },
    ],
  };

  if (!isOwner || role === 'owner') return [];
  // A canceled plan sends no invites, but its owner can still withdraw access.
  return actionsByStatus[status].filter((action) => !isReadOnly || action.isDestructive);
}
