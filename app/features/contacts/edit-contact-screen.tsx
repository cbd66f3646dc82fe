import type { ReactNode } from 'react';
import type { RootScreenProps } from '../../navigation/routes';
import { ContactEditor } from './contact-editor';
import { ContactLoader } from './contact-loader';

export function EditContactScreen({ route }: RootScreenProps<'EditContact'>): ReactNode {
  return (
    <ContactLoader
      id={route.params.contactId}
      renderContact={(contact) => <ContactEditor contact={contact} />}
    />
  );
}
