import { valibotResolver } from '@hookform/resolvers/valibot';
import { blockingRoutes } from '@inbox/core/contract/blocking';
import { getContactName } from '@inbox/core/rules/contact-names';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { api, useIsReadOnly } from '../../data';
import { useOpenConversation } from '../../navigation/use-open-conversation';
import {
  Button,
  EmptyState,
  FormTextField,
  getErrorMessage,
  Screen,
  showToast,
  spacing,
} from '../../ui';
import { OfflineBanner } from '../inbox/offline-banner';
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
      {!isReadOnly && <BlockAddressField />}
      <ContactList
        list={list}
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
            isDisabled={isReadOnly}
            onPress={() => setBlocked(contact, false)}
          />
        )}
        onSelect={({ id }) => openConversation({ conversationId: id })}
      />
    </Screen>
  );
}

function BlockAddressField(): ReactNode {
  const [blockAddress, { isLoading }] = api.useBlockAddressMutation();
  const form = useForm({
    resolver: valibotResolver(blockingRoutes.blockAddress.input),
    defaultValues: { address: '' },
    reValidateMode: 'onSubmit',
  });
  const submitForm = form.handleSubmit(async (values) => {
    try {
      await blockAddress(values).unwrap();
      showToast('Blocked');
      form.resetField('address');
    } catch (error) {
      form.setError('address', { message: getErrorMessage(error) });
    }
  });
  return (
    <FormTextField
      control={form.control}
      name="address"
      label="Number or email address to block"
      hint="They won’t ring, alert you or get automatic replies. Tap anyone below to see what they sent."
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      style={styles.field}
      trailing={
        <Button
          label="Block"
          variant="plain"
          size="compact"
          isLoading={isLoading}
          onPress={submitForm}
        />
      }
      onSubmitEditing={() => void submitForm()}
    />
  );
}

const styles = StyleSheet.create({ field: { padding: spacing.lg } });
