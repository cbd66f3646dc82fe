import { getContactName } from '@inbox/core/rules/contact-names';
import type { ReactNode } from 'react';
import { useIsReadOnly } from '../../data';
import { useOpenConversation } from '../../navigation/use-open-conversation';
import { Button, EmptyState, MAX_BAR_FONT_SCALE, Screen } from '../../ui';
import { OfflineBanner } from '../inbox/offline-banner';
import { BlockAddressField } from './block-address-field';
import { ContactList } from './contact-list';
import { useContactList } from './use-contact-list';
import { useSetBlocked } from './use-set-blocked';

export function BlockedScreen(): ReactNode {
  const isReadOnly = useIsReadOnly();
  const list = useContactList({ routeName: 'listBlockedContacts' });
  const openConversation = useOpenConversation();
  const setBlocked = useSetBlocked();
  return (
    <Screen isCentered>
      <OfflineBanner message="This list may be incomplete." />
      <ContactList
        list={list}
        header={isReadOnly ? undefined : <BlockAddressField />}
        emptyState={
          <EmptyState
            icon="ban-outline"
            title="Nobody is blocked"
            message="You can also block someone from their conversation."
          />
        }
        renderTrailing={(contact) => (
          <Button
            label="Unblock"
            accessibilityLabel={`Unblock ${getContactName(contact)}`}
            variant="secondary"
            size="compact"
            maxFontScale={MAX_BAR_FONT_SCALE}
            isDisabled={isReadOnly}
            onPress={() => setBlocked(contact, false)}
          />
        )}
        onSelect={({ id }) => openConversation({ conversationId: id })}
      />
    </Screen>
  );
}
