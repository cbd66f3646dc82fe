import { isContactBlocked } from '@inbox/core/models/contact';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsReadOnly } from '../../data';
import type { RootScreenProps } from '../../navigation/routes';
import {
  Badge,
  EmptyState,
  IconButton,
  MAX_BAR_FONT_SCALE,
  Screen,
  SearchField,
  spacing,
} from '../../ui';
import { OfflineBanner } from '../inbox/offline-banner';
import { ContactList } from './contact-list';
import { useContactList } from './use-contact-list';

export function ContactsScreen({ navigation }: RootScreenProps<'Contacts'>): ReactNode {
  const isReadOnly = useIsReadOnly();
  const [query, setQuery] = useState('');
  const list = useContactList({ routeName: 'listContacts', query });

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () =>
        isReadOnly ? null : (
          <IconButton
            icon="add"
            iconSize={28}
            label="Add contact"
            onPress={() => navigation.navigate('NewContact', {})}
          />
        ),
    });
  }, [navigation, isReadOnly]);

  const addAction = {
    label: 'Add your first contact',
    onPress: () => navigation.navigate('NewContact', {}),
  };
  const emptyState = query ? (
    <EmptyState
      icon="search"
      title="No matches"
      message="Try part of a name, a number or an email address."
    />
  ) : (
    <EmptyState
      icon="people-outline"
      title="No contacts yet"
      message="Everyone who calls, texts or emails you shows up here. Your phone’s contacts are never copied."
      action={isReadOnly ? undefined : addAction}
    />
  );
  return (
    <Screen isCentered>
      <OfflineBanner message="These are the contacts saved on this phone." />
      <SearchField
        label="Search contacts"
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <ContactList
        list={list}
        emptyState={emptyState}
        renderTrailing={(contact) =>
          isContactBlocked(contact) && <Badge label="Blocked" maxFontScale={MAX_BAR_FONT_SCALE} />
        }
        onSelect={({ id }) => navigation.navigate('Contact', { contactId: id })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
