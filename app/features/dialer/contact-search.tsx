import { formatPhoneNumber, isDialable } from '@inbox/core/rules/phone-numbers';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ScreenList } from '../../navigation/screen-list';
import { Avatar, EmptyState, ErrorState, LoadingState, SearchField, spacing } from '../../ui';
import { useContactList } from '../contacts/use-contact-list';
import { DialerRow } from './dialer-row';

function ContactPhoneList({ query }: { query: string }): ReactNode {
  const list = useContactList({ routeName: 'listContacts', query });
  const rows = list.contacts.flatMap((contact) =>
    contact.phones.filter(isDialable).map((phone) => ({ contact, phone })),
  );
  if (list.error) return <ErrorState error={list.error} onRetry={list.retry} />;
  if (rows.length === 0 && list.isLoading) return <LoadingState />;
  if (rows.length === 0) {
    return (
      <EmptyState
        icon="people-outline"
        title={query.trim() === '' ? 'No contacts to call' : 'No matches'}
        message="Only contacts with a phone number show up here."
      />
    );
  }
  return (
    <ScreenList
      data={rows}
      keyExtractor={({ phone }) => phone}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={list.loadMore}
      renderItem={({ item: { contact, phone } }) => (
        <DialerRow
          conversationId={contact.id}
          phone={phone}
          avatar={<Avatar name={contact.name} />}
          title={contact.name ?? formatPhoneNumber(phone)}
          subtitle={contact.name === null ? 'No name saved' : formatPhoneNumber(phone)}
        />
      )}
    />
  );
}

export function ContactSearch(): ReactNode {
  const [query, setQuery] = useState('');
  return (
    <>
      <SearchField
        label="Search contacts"
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <ContactPhoneList query={query} />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
