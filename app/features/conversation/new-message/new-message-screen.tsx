import type { Contact } from '@inbox/core/models/contact';
import { listContactAddresses } from '@inbox/core/rules/contact-addresses';
import { formatAddress, isEmailAddress, isWithheldCaller } from '@inbox/core/rules/contact-names';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useAccount, useBusiness } from '../../../data';
import type { ConversationTarget } from '../../../navigation/routes';
import { useOpenConversation } from '../../../navigation/use-open-conversation';
import { Button, ListRow, Screen, spacing, Text, TextField } from '../../../ui';
import { ContactList } from '../../contacts/contact-list';
import { useContactList } from '../../contacts/use-contact-list';
import { OfflineBanner } from '../../inbox/offline-banner';
import { parseRecipient } from './parse-recipient';

/** Chooses the recipient. The message is written in their conversation, below any history. */
export function NewMessageScreen(): ReactNode {
  const openConversation = useOpenConversation();
  const [typedRecipient, setTypedRecipient] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { allowedCountries } = useAccount();
  const { address, error } = parseRecipient(typedRecipient, useBusiness(), allowedCountries);
  const query = address ?? typedRecipient.trim();
  const contactList = useContactList({ routeName: 'listContacts', query });
  const contacts = contactList.contacts.filter((contact) => !isWithheldCaller(contact));

  const openTarget = (target: ConversationTarget): void =>
    openConversation(target, { shouldReplace: true });

  function submitRecipient(): void {
    if (address) openTarget({ address });
    else setIsSubmitted(true);
  }

  function selectContact(contact: Contact): void {
    const hasTypedAddress = address && listContactAddresses(contact).includes(address);
    openTarget(hasTypedAddress ? { address } : { conversationId: contact.id });
  }

  return (
    <Screen isCentered>
      <OfflineBanner />
      <TextField
        label="To"
        placeholder="Name, number or email"
        value={typedRecipient}
        error={isSubmitted ? error : undefined}
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        trailing={<Button label="Next" variant="plain" size="compact" onPress={submitRecipient} />}
        style={styles.field}
        onChangeText={(text) => {
          setTypedRecipient(text);
          setIsSubmitted(false);
        }}
        onSubmitEditing={submitRecipient}
      />
      {address !== undefined && (
        <ListRow
          title={`${isEmailAddress(address) ? 'Email' : 'Text'} ${formatAddress(address)}`}
          icon={isEmailAddress(address) ? 'mail-outline' : 'chatbubble-outline'}
          color="accent"
          onPress={submitRecipient}
        />
      )}
      <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.results}>
        <ContactList
          list={{ ...contactList, contacts }}
          emptyState={
            <Text variant="callout" color="secondaryText" align="center" style={styles.field}>
              {address === undefined && !isSubmitted && 'Enter a phone number or email address.'}
            </Text>
          }
          onSelect={selectContact}
        />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { padding: spacing.lg }, results: { flex: 1 } });
