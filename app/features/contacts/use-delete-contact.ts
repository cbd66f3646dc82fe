import type { Contact } from '@inbox/core/models/contact';
import { getContactName } from '@inbox/core/rules/contact-names';
import { api } from '../../data';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useSnackbar } from '../../ui';
import { useAwaitMutation } from '../editing/use-await-mutation';

/** The function deletes the contact, leaves its screen and offers Undo. */
export function useDeleteContact(): (contact: Contact) => Promise<void> {
  const navigation = useAppNavigation();
  const [deleteContact] = api.useDeleteContactMutation();
  const [createContact] = api.useCreateContactMutation();
  const awaitMutation = useAwaitMutation();
  const showSnackbar = useSnackbar();

  return async (contact) => {
    const { id, name, phones, emails, note } = contact;
    if (!(await awaitMutation(deleteContact({ id })))) return;
    if (navigation.isFocused()) navigation.goBack();
    showSnackbar({
      message: `Deleted ${getContactName(contact)}. Their calls and messages stay in your inbox.`,
      action: {
        label: 'Undo',
        onPress: () => awaitMutation(createContact({ name, phones, emails, note })),
      },
    });
  };
}
