import type { Conversation } from '@inbox/core/models/conversation';
import type { Action, IconName } from '../../ui';
import type { TriageActions } from './use-triage-actions';

export interface TriageMenuAction extends Action {
  icon: IconName;
}

export interface TriageMenuActions {
  /** Undefined unless the conversation needs a reply or is urgent. */
  done: TriageMenuAction | undefined;
  toggleUnread: TriageMenuAction;
  toggleSnooze: TriageMenuAction;
}

export function getTriageMenuActions(
  conversation: Conversation,
  { markDone, markRead, markUnread, endSnooze }: TriageActions,
  openSnoozeSheet: () => void,
): TriageMenuActions {
  const { waitingSince, isUrgent, unreadCount, snoozedUntil } = conversation;
  return {
    done:
      waitingSince !== null || isUrgent
        ? {
            label: 'Mark done',
            icon: 'checkmark-done-outline',
            onPress: () => markDone(conversation),
          }
        : undefined,
    toggleUnread:
      unreadCount > 0
        ? { label: 'Mark read', icon: 'mail-open-outline', onPress: () => markRead(conversation) }
        : {
            label: 'Mark unread',
            icon: 'mail-unread-outline',
            onPress: () => markUnread(conversation),
          },
    toggleSnooze:
      snoozedUntil === null
        ? { label: 'Snooze', icon: 'alarm-outline', onPress: openSnoozeSheet }
        : { label: 'Unsnooze', icon: 'alarm-outline', onPress: () => endSnooze(conversation) },
  };
}

export function listMenuActions(actions: TriageMenuActions): TriageMenuAction[] {
  return [...(actions.done ? [actions.done] : []), actions.toggleUnread, actions.toggleSnooze];
}
