import type { Conversation } from '@inbox/core/models/conversation';
import type { ReactNode } from 'react';
import { useCurrentMember, useUpdateConversation } from '../../data';
import { ActionMenu, getErrorMessage, useSnackbar } from '../../ui';
import { useActiveMembers } from './team-hooks';

interface AssignMenuProps {
  conversation: Conversation;
  isVisible: boolean;
  onClose: () => void;
}

export function AssignMenu({ conversation, ...menuProps }: AssignMenuProps): ReactNode {
  const updateConversation = useUpdateConversation();
  const showSnackbar = useSnackbar();
  const currentMemberId = useCurrentMember().id;
  const memberOptions = useActiveMembers().map(({ id, displayName }) => ({
    assigneeId: id,
    label: id === currentMemberId ? `${displayName} (you)` : displayName,
  }));

  async function assignConversation(assigneeId: string | null): Promise<void> {
    try {
      await updateConversation({ id: conversation.id, assigneeId });
    } catch (error) {
      showSnackbar({ message: getErrorMessage(error) });
    }
  }

  return (
    <ActionMenu
      title="Assign to"
      actions={[...memberOptions, { assigneeId: null, label: 'No one' }].map(
        ({ assigneeId, label }) => ({
          label,
          isSelected: assigneeId === conversation.assigneeId,
          onPress: () => assignConversation(assigneeId),
        }),
      )}
      {...menuProps}
    />
  );
}
