import { useLayoutEffect, type ReactNode } from 'react';
import type { RootScreenProps } from '../../navigation/routes';
import { ContactCard } from './contact-card';
import { ContactEditor } from './contact-editor';
import { ContactLoader } from './contact-loader';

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
