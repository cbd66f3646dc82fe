import { isContactBlocked, type Contact } from '@inbox/core/models/contact';
import { getContactName, isWithheldCaller } from '@inbox/core/rules/contact-names';
import { isDialable } from '@inbox/core/rules/phone-numbers';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../data';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useOpenConversation } from '../../navigation/use-open-conversation';
import { Avatar, Badge, Button, FormScreen, ListRow, ListSection, spacing, Text } from '../../ui';
import { useStartCall } from '../calls/use-start-call';
import { EditNotice } from '../editing/edit-notice';
import { useEditRestriction } from '../editing/use-edit-restriction';
import { AddressSection } from './address-section';
import { useDeleteContact } from './use-delete-contact';
import { useSetBlocked } from './use-set-blocked';

export function ContactCard({ contact }: { contact: Contact }): ReactNode {
  const navigation = useAppNavigation();
  const openConversation = useOpenConversation();
  const startCall = useStartCall();
  const setBlocked = useSetBlocked();
  const deleteContact = useDeleteContact();
  const restriction = useEditRestriction('member');
  const canCall = useIsOnline() && restriction === null;
  const isBlocked = isContactBlocked(contact);
  const isWithheld = isWithheldCaller(contact);
  const mainPhone = contact.phones.find(isDialable);
  const hasSeveralPhones = contact.phones.length > 1;

  return (
    <FormScreen>
      <EditNotice restriction={restriction} />
      <View style={styles.header}>
        <Avatar name={contact.name} size={88} background="surface" />
        <Text role="heading" variant="title" align="center" selectable style={styles.name}>
          {getContactName(contact)}
        </Text>
        {isBlocked && <Badge label="Blocked" tone="danger" />}
      </View>
      <View style={styles.actions}>
        {mainPhone !== undefined && (
          <Button
            label="Call"
            icon="call"
            isDisabled={!canCall}
            style={styles.action}
            onPress={() => startCall(mainPhone)}
          />
        )}
        <Button
          label={isWithheld ? 'See calls' : 'Message'}
          icon="chatbubble"
          style={styles.action}
          onPress={() => openConversation({ conversationId: contact.id })}
        />
      </View>
      {isWithheld ? (
        <Text variant="callout" color="secondaryText" align="center">
          Everyone who hides their number shows up here, so this contact can’t be named, called or
          texted.
        </Text>
      ) : (
        <AddressSection
          contact={contact}
          onCall={canCall && hasSeveralPhones ? startCall : undefined}
        />
      )}
      {contact.note !== null && (
        <ListSection title="Note">
          <Text selectable style={styles.note}>
            {contact.note}
          </Text>
        </ListSection>
      )}
      {restriction === null && (
        <ListSection>
          {!isWithheld && (
            <ListRow
              title={contact.name ? 'Edit contact' : 'Add a name or details'}
              icon="create-outline"
              color="accent"
              onPress={() => navigation.navigate('EditContact', { contactId: contact.id })}
            />
          )}
          <ListRow
            title={isBlocked ? 'Unblock' : 'Block'}
            icon="ban-outline"
            color={isBlocked ? 'accent' : 'danger'}
            onPress={() => setBlocked(contact, !isBlocked)}
          />
          {!isWithheld && (
            <ListRow
              title="Delete contact"
              icon="trash-outline"
              color="danger"
              onPress={() => deleteContact(contact)}
            />
          )}
        </ListSection>
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.sm },
  name: { alignSelf: 'stretch' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  action: { flexGrow: 1, minWidth: '45%' },
  note: { padding: spacing.lg },
});
