import { getContactName } from '@inbox/core/rules/contact-names';
import type { ReactNode } from 'react';
import { useContact, useConversation } from '../../data';
import { ActionMenu } from '../../ui';
import { SnoozeSheet } from './snooze-sheet';
import { getTriageMenuActions, listMenuActions } from './triage-menu-actions';
import { useTriageActions } from './use-triage-actions';

export interface TriageMenuState {
  conversationId: string;
  /** Null once closed. The conversation stays set, so that the sheet can animate out. */
  openSheet: 'actions' | 'snooze' | null;
}

interface TriageMenuProps extends TriageMenuState {
  onChange: (state: TriageMenuState) => void;
}

/** The inbox's one action menu and snooze sheet, shared by all rows. */
export function TriageMenu({ conversationId, openSheet, onChange }: TriageMenuProps): ReactNode {
  const conversation = useConversation(conversationId);
  const contact = useContact(conversationId);
  const triage = useTriageActions();
  if (!conversation || !contact) return null;

  const closeSheet = (): void => onChange({ conversationId, openSheet: null });
  const openSnoozeSheet = (): void => onChange({ conversationId, openSheet: 'snooze' });
  return (
    <>
      <ActionMenu
        title={getContactName(contact)}
        actions={listMenuActions(getTriageMenuActions(conversation, triage, openSnoozeSheet))}
        isVisible={openSheet === 'actions'}
        onClose={closeSheet}
      />
      <SnoozeSheet
        conversation={conversation}
        isVisible={openSheet === 'snooze'}
        onClose={closeSheet}
      />
    </>
  );
}
