import type { Contact } from '@inbox/core/models/contact';
import { listContactAddresses } from '@inbox/core/rules/contact-addresses';
import { formatAddress, getContactName } from '@inbox/core/rules/contact-names';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenList } from '../../navigation/screen-list';
import { Avatar, ErrorState, LoadingState, Separator, spacing, Text, Touchable } from '../../ui';
import type { ContactListState } from './use-contact-list';

const AVATAR_SIZE = 40;

interface ContactListProps {
  list: ContactListState;
  /** Scrolls with the rows. */
  header?: ReactElement;
  emptyState: ReactElement;
  renderTrailing?: (contact: Contact) => ReactNode;
  onSelect: (contact: Contact) => void;
}

/** An unnamed contact's first address is already its title. */
function describeAddresses(contact: Contact): string {
  const addresses = listContactAddresses(contact).slice(contact.name ? 0 : 1);
  return addresses.map(formatAddress).join(' · ');
}

function RowSeparator(): ReactNode {
  return <Separator inset={spacing.lg + AVATAR_SIZE + spacing.md} />;
}

function ListStatus({
  list,
  emptyState,
}: Pick<ContactListProps, 'list' | 'emptyState'>): ReactNode {
  if (list.isLoading) return <LoadingState />;
  if (list.error) return <ErrorState error={list.error} onRetry={list.retry} />;
  return list.contacts.length === 0 ? emptyState : null;
}

export function ContactList({
  list,
  header,
  emptyState,
  renderTrailing,
  onSelect,
}: ContactListProps): ReactNode {
  const insets = useSafeAreaInsets();

  function renderRow({ item: contact }: { item: Contact }): ReactElement {
    const subtitle = describeAddresses(contact);
    return (
      <View style={styles.row}>
        <Touchable style={styles.target} onPress={() => onSelect(contact)}>
          <Avatar name={contact.name} size={AVATAR_SIZE} />
          <View style={styles.labels}>
            <Text weight="500" numberOfLines={2}>
              {getContactName(contact)}
            </Text>
            {subtitle !== '' && (
              <Text variant="callout" color="secondaryText" numberOfLines={1}>
                {subtitle}
              </Text>
            )}
          </View>
        </Touchable>
        {renderTrailing?.(contact)}
      </View>
    );
  }

  return (
    <ScreenList
      data={list.contacts}
      keyExtractor={(contact) => contact.id}
      renderItem={renderRow}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={header}
      ListFooterComponent={<ListStatus list={list} emptyState={emptyState} />}
      onEndReached={list.loadMore}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: insets.bottom }}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 62,
    paddingVertical: spacing.sm,
  },
  labels: { flex: 1 },
});
