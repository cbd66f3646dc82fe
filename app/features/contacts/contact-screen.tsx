import type { Contact } from '@inbox/core/models/contact';
import { useLayoutEffect, type ReactNode } from 'react';
import { api, useContact } from '../../data';
import type { RootScreenProps } from '../../navigation/routes';
import { ErrorState, LoadingState, Screen } from '../../ui';
import { ContactCard } from './contact-card';
import { ContactEditor } from './contact-editor';

/** Shows the contact `contactId`, or without one the form for a new contact. */
export function ContactScreen({ route, navigation }: RootScreenProps<'Contact'>): ReactNode {
  const { contactId, phone, email } = route.params;
  useLayoutEffect(() => {
    navigation.setOptions({ title: contactId ? 'Contact' : 'New contact' });
  }, [navigation, contactId]);

  if (contactId) {
    return (
      <ContactLoader
        id={contactId}
        renderContact={(contact) => <ContactCard contact={contact} />}
      />
    );
  }
  return <ContactEditor contact={{ phones: phone ? [phone] : [], emails: email ? [email] : [] }} />;
}

export function EditContactScreen({ route }: RootScreenProps<'EditContact'>): ReactNode {
  return (
    <ContactLoader
      id={route.params.contactId}
      renderContact={(contact) => <ContactEditor contact={contact} />}
    />
  );
}

interface ContactLoaderProps {
  id: string;
  renderContact: (contact: Contact) => ReactNode;
}

function ContactLoader({ id, renderContact }: ContactLoaderProps): ReactNode {
  const cachedContact = useContact(id);
  // Also fetched when cached: a snapshot can drop the cached row while its form is in use.
  const { data, error, refetch } = api.useGetContactQuery({ id: cachedContact?.id ?? id });
  const contact = cachedContact ?? data;
  if (contact) return renderContact(contact);
  return (
    <Screen background="groupedBackground">
      {error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}
    </Screen>
  );
}
