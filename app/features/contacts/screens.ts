import type { ScreenDefinition } from '../../navigation/routes';
import { BlockedScreen } from './blocked-screen';
import { ContactScreen } from './contact-screen';
import { ContactsScreen } from './contacts-screen';
import { EditContactScreen } from './edit-contact-screen';
import { NewContactScreen } from './new-contact-screen';

declare module '../../navigation/routes' {
  interface RootRoutes {
    NewContact: { phone?: string; email?: string };
    EditContact: { contactId: string };
  }
}

export const contactsScreens: ScreenDefinition[] = [
  { name: 'Contacts', component: ContactsScreen, options: { title: 'Contacts' } },
  { name: 'Contact', component: ContactScreen, options: { title: 'Contact' } },
  { name: 'NewContact', component: NewContactScreen, options: { title: 'New contact' } },
  { name: 'EditContact', component: EditContactScreen, options: { title: 'Edit contact' } },
  { name: 'Blocked', component: BlockedScreen, options: { title: 'Blocked' } },
];
