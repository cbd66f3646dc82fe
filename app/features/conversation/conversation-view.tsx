import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useIsReadOnly, useTimeline, useVisibleConversation } from '../../data';
import type { ConversationTarget } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { IconButton } from '../../ui';
import { useStartCall } from '../calls/use-start-call';
import { createCustomer, getDefaultPhone } from './addressing';
import { ConversationBody } from './conversation-body';
import { ConversationMenu } from './conversation-menu';
import { ConversationTitle } from './conversation-title';

export interface ConversationHeaderProps {
  title: ReactNode;
  buttons: ReactNode;
}

interface ConversationViewProps {
  target: ConversationTarget;
  Header: ComponentType<ConversationHeaderProps>;
  /** The safe area below the composer, which the open keyboard covers. */
  bottomInset: number;
}

/** A conversation, as shown by both the stack screen and the wide layout's pane. */
export function ConversationView({
  target,
  Header,
  bottomInset,
}: ConversationViewProps): ReactNode {
  const navigation = useAppNavigation();
  const startCall = useStartCall();
  const isReadOnly = useIsReadOnly();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const timeline = useTimeline(target);
  const { conversationId, contact, items } = timeline;
  useVisibleConversation(useIsFocused() ? conversationId : null);

  const preferredAddress = 'address' in target ? target.address : undefined;
  const customer = useMemo(
    () => contact ?? (preferredAddress ? createCustomer(preferredAddress) : undefined),
    [contact, preferredAddress],
  );
  const phone = customer && getDefaultPhone({ customer, items, preferredAddress });

  function openContact(): void {
    const newContact = { phone: customer?.phones[0], email: customer?.emails[0] };
    navigation.navigate('Contact', contact ? { contactId: contact.id } : newContact);
  }

  function editContact(): void {
    if (contact) navigation.navigate('EditContact', { contactId: contact.id });
    else openContact();
  }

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
          onPress={() => setIsMenuVisible(true)}
        />
      )}
    </View>
  );

  return (
    <>
      <Header
        title={
          customer && <ConversationTitle customer={customer} phone={phone} onPress={openContact} />
        }
        buttons={hasButtons ? buttons : null}
      />
      <KeyboardAvoidingView
        automaticOffset
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={styles.body}
      >
        <ConversationBody
          timeline={timeline}
          customer={customer}
          preferredAddress={preferredAddress}
          onEditContact={editContact}
        />
        <View style={{ height: bottomInset }} />
      </KeyboardAvoidingView>
      {contact && (
        <ConversationMenu
          contact={contact}
          isVisible={isMenuVisible}
          onClose={() => setIsMenuVisible(false)}
          onEditContact={editContact}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 }, buttons: { flexDirection: 'row' } });
