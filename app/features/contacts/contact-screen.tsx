import type { ReactNode } from 'react';
import type { RootScreenProps } from '../../navigation/routes';
import { ContactCard } from './contact-card';
import { ContactLoader } from './contact-loader';

export function ContactScreen({ route }: RootScreenProps<'Contact'>): ReactNode {
  return (
    <ContactLoader
      id={route.params.contactId}
      renderContact={(contact) => <ContactCard contact={contact} />}
    />
  );
}
