import type { Conversation } from '@inbox/core/models/conversation';
import type { ReactNode } from 'react';
import { FutureTimeSheet } from '../scheduling/future-time-sheet';
import { useTriageActions } from './use-triage-actions';

interface SnoozeSheetProps {
  conversation: Conversation;
  isVisible: boolean;
  onClose: () => void;
}

export function SnoozeSheet({ conversation, ...sheetProps }: SnoozeSheetProps): ReactNode {
  const { snoozeConversation } = useTriageActions();
  return (
    <FutureTimeSheet
      {...sheetProps}
      title="Snooze until"
      confirmLabel="Snooze"
      hint="It comes back sooner if they get in touch."
      onPick={(snoozedUntil) => void snoozeConversation(conversation, snoozedUntil)}
    />
  );
}
