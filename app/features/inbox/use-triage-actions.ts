import type { Conversation } from '@inbox/core/models/conversation';
import { useMemo } from 'react';
import { useUpdateConversation, type ConversationUpdate } from '../../data';
import { getErrorMessage, useSnackbar } from '../../ui';
import { formatFutureTime } from './format-times';

type Changes = Omit<ConversationUpdate, 'id'>;

/** Each action shows at once, and then offers Undo, or says why it failed, in the snackbar. */
export interface TriageActions {
  markDone: (conversation: Conversation) => Promise<void>;
  markUnread: (conversation: Conversation) => Promise<void>;
  markRead: (conversation: Conversation) => Promise<void>;
  snoozeConversation: (conversation: Conversation, snoozedUntil: string) => Promise<void>;
  endSnooze: (conversation: Conversation) => Promise<void>;
}

function getPreviousValues(conversation: Conversation, changes: Changes): Changes {
  return Object.fromEntries(Object.entries(conversation).filter(([field]) => field in changes));
}

export function useTriageActions(): TriageActions {
  const updateConversation = useUpdateConversation();
  const showSnackbar = useSnackbar();

  return useMemo((): TriageActions => {
    async function saveChanges(id: string, changes: Changes): Promise<boolean> {
      try {
        await updateConversation({ id, ...changes });
        return true;
      } catch (error) {
        showSnackbar({ message: getErrorMessage(error) });
        return false;
      }
    }

    async function saveWithUndo(
      row: Conversation,
      changes: Changes,
      message: string,
    ): Promise<void> {
      if (!(await saveChanges(row.id, changes))) return;
      const undoChanges = (): Promise<boolean> =>
        saveChanges(row.id, getPreviousValues(row, changes));
      showSnackbar({ message, action: { label: 'Undo', onPress: undoChanges } });
    }

    return {
      markDone: (row) =>
        saveWithUndo(row, { waitingSince: null, isUrgent: false, unreadCount: 0 }, 'Marked done'),
      markUnread: (row) => saveWithUndo(row, { unreadCount: 1 }, 'Marked unread'),
      markRead: (row) => saveWithUndo(row, { unreadCount: 0 }, 'Marked read'),
      snoozeConversation(row, snoozedUntil) {
        const message = `Snoozed until ${formatFutureTime(snoozedUntil, Date.now())}`;
        return saveWithUndo(row, { snoozedUntil }, message);
      },
      endSnooze: (row) => saveWithUndo(row, { snoozedUntil: null }, 'Back in your inbox'),
    };
  }, [updateConversation, showSnackbar]);
}
