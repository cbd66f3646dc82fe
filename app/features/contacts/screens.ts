import type { ScreenDefinition } from '../../navigation/routes';
import { BlockedScreen } from './blocked-screen';
import { ContactScreen } from './contact-screen';
import { ContactsScreen } from './contacts-screen';
import { EditContactScreen } from './edit-contact-screen';

declare module '../../navigation/routes' {
  interface RootRoutes {
    EditContact: { contactId: string };
  }
}

export const contactsScreens: ScreenDefinition[] = [
  { name: 'Contacts', component: ContactsScreen, options: { title: 'Contacts' } },
  { name: 'Contact', component: ContactScreen, options: { title: 'Contact' } },
  { name: 'EditContact', component: EditContactScreen, options: { title: 'Edit contact' } },
  { name: 'Blocked', component: BlockedScreen, options: { title: 'Blocked' } },
];
