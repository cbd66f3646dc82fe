import type { Contact } from '@inbox/core/models/contact';
import { memo, useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsReadOnly } from '../../data';
import { IconButton } from '../../ui';
import { useStartCall } from '../calls/use-start-call';
import type { Customer } from './addressing';
import { ConversationMenu } from './conversation-menu';
import { ConversationTitle } from './conversation-title';

export interface HeaderLayoutProps {
  title: ReactNode;
  buttons: ReactNode;
}

interface ConversationHeaderProps {
  Layout: ComponentType<HeaderLayoutProps>;
  customer: Customer | undefined;
  contact: Contact | undefined;
  /** The number that the call button dials. */
  phone: string | undefined;
  onOpenContact: () => void;
  onEditContact: () => void;
}

/** Memoized, because each render of a stack header also renders the navigator. */
export const ConversationHeader = memo(function ConversationHeader(
  props: ConversationHeaderProps,
): ReactNode {
  const { Layout, customer, contact, phone, onOpenContact, onEditContact } = props;
  const startCall = useStartCall();
  const isReadOnly = useIsReadOnly();
  const [menuState, setMenuState] = useState<'unmounted' | 'open' | 'closed'>('unmounted');

  const hasButtons = !isReadOnly && (phone !== undefined || contact !== undefined);
  const buttons = (
    <View style={styles.buttons}>
      {phone !== undefined && (
        <IconButton icon="call-outline" label="Call" onPress={() => startCall(phone)} />
      )}
      {contact && (
        <IconButton
          icon="ellipsis-horizontal"
          label="Conversation options"
          onPress={() => setMenuState('open')}
        />
      )}
    </View>
  );

  return (
    <>
      <Layout
        title={
          customer && (
            <ConversationTitle customer={customer} phone={phone} onPress={onOpenContact} />
          )
        }
        buttons={hasButtons ? buttons : null}
      />
      {contact && menuState !== 'unmounted' && (
        <ConversationMenu
          contact={contact}
          isVisible={menuState === 'open'}
          onClose={() => setMenuState('closed')}
          onEditContact={onEditContact}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({ buttons: { flexDirection: 'row' } });
