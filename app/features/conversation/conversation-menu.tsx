import { isContactBlocked, type Contact } from '@inbox/core/models/contact';
import { getContactName, isWithheldCaller } from '@inbox/core/rules/contact-names';
import { useState, type ReactNode } from 'react';
import { useConversation } from '../../data';
import { ActionMenu, type MenuAction } from '../../ui';
import { useSetBlocked } from '../contacts/use-set-blocked';
import { SnoozeSheet } from '../inbox/snooze-sheet';
import { getTriageMenuActions, listMenuActions } from '../inbox/triage-menu-actions';
import { useTriageActions } from '../inbox/use-triage-actions';
import { AssignMenu } from './assign-menu';
import { useHasTeam } from './team-hooks';

interface ConversationMenuProps {
  contact: Contact;
  isVisible: boolean;
  onClose: () => void;
  onEditContact: () => void;
}

export function ConversationMenu({
  contact,
  onEditContact,
  ...menuProps
}: ConversationMenuProps): ReactNode {
  const conversation = useConversation(contact.id);
  const triage = useTriageActions();
  const setBlocked = useSetBlocked();
  const hasTeam = useHasTeam();
  const [openSheet, setOpenSheet] = useState<'snooze' | 'assign' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const isBlocked = isContactBlocked(contact);
  const actions: MenuAction[] = conversation
    ? listMenuActions(getTriageMenuActions(conversation, triage, () => setOpenSheet('snooze')))
    : [];
  if (conversation && hasTeam) {
    actions.push({
      label: 'Assign',
      icon: 'people-outline',
      onPress: () => setOpenSheet('assign'),
    });
  }
  if (!isWithheldCaller(contact)) {
    const label = contact.name === null ? 'Add to contacts' : 'Edit contact';
    actions.push({ label, icon: 'person-outline', onPress: onEditContact });
  }
  actions.push({
    label: isBlocked ? 'Unblock' : 'Block',
    icon: 'ban-outline',
    isDestructive: !isBlocked,
    onPress: () => setBlocked(contact, !isBlocked),
  });

  return (
    <>
      <ActionMenu title={getContactName(contact)} actions={actions} {...menuProps} />
      {conversation && (
        <>
          <SnoozeSheet
            conversation={conversation}
            isVisible={openSheet === 'snooze'}
            onClose={closeSheet}
          />
          <AssignMenu
            conversation={conversation}
            isVisible={openSheet === 'assign'}
            onClose={closeSheet}
          />
        </>
      )}
    </>
  );
}
