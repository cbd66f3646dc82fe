import { useIsFocused } from '@react-navigation/native';
import { useMemo, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import useLatestCallback from 'use-latest-callback';
import { useTimeline, useVisibleConversation } from '../../data';
import type { ConversationTarget } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { createCustomer, getDefaultPhone } from './addressing';
import { ConversationBody } from './conversation-body';
import { ConversationHeader, type HeaderLayoutProps } from './conversation-header';

interface ConversationViewProps {
  target: ConversationTarget;
  HeaderLayout: ComponentType<HeaderLayoutProps>;
  /** The safe area below the composer, which the open keyboard covers. */
  bottomInset: number;
}

/** A component of its own, so that a change of the unread count re-renders nothing else. */
function ReadTracker({ conversationId }: { conversationId: string | undefined }): ReactNode {
  useVisibleConversation(useIsFocused() ? conversationId : null);
  return null;
}

/** A conversation, as shown by both the stack screen and the wide layout's pane. */
export function ConversationView({
  target,
  HeaderLayout,
  bottomInset,
}: ConversationViewProps): ReactNode {
  const navigation = useAppNavigation();
  const timeline = useTimeline(target);
  const { conversationId, contact, items } = timeline;
  const preferredAddress = 'address' in target ? target.address : undefined;
  const customer = useMemo(
    () => contact ?? (preferredAddress ? createCustomer(preferredAddress) : undefined),
    [contact, preferredAddress],
  );

  const openContact = useLatestCallback(() => {
    if (contact) {
      navigation.navigate('Contact', { contactId: contact.id });
    } else {
      navigation.navigate('NewContact', { phone: customer?.phones[0], email: customer?.emails[0] });
    }
  });
  const editContact = useLatestCallback(() => {
    if (contact) navigation.navigate('EditContact', { contactId: contact.id });
    else openContact();
  });

  return (
    <>
      <ReadTracker conversationId={conversationId} />
      <ConversationHeader
        Layout={HeaderLayout}
        customer={customer}
        contact={contact}
        phone={customer && getDefaultPhone({ customer, items, preferredAddress })}
        onOpenContact={openContact}
        onEditContact={editContact}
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
    </>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
