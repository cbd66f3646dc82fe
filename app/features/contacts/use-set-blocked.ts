import type { Contact } from '@inbox/core/models/contact';
import { getContactName } from '@inbox/core/rules/contact-names';
import { api } from '../../data';
import { useSnackbar } from '../../ui';
import { useAwaitMutation } from '../editing/use-await-mutation';

/** The function reports its result in a snackbar, with Undo. */
export function useSetBlocked(): (contact: Contact, isBlocked: boolean) => void {
  const [setContactBlocked] = api.useSetContactBlockedMutation();
  const awaitMutation = useAwaitMutation();
  const showSnackbar = useSnackbar();

  async function setBlockedWithUndo(contact: Contact, isBlocked: boolean): Promise<void> {
    const { id } = contact;
    if (!(await awaitMutation(setContactBlocked({ id, isBlocked })))) return;
    showSnackbar({
      message: `${isBlocked ? 'Blocked' : 'Unblocked'} ${getContactName(contact)}`,
      action: {
        label: 'Undo',
        onPress: () => awaitMutation(setContactBlocked({ id, isBlocked: !isBlocked })),
      },
    });
  }

  return (contact, isBlocked) => void setBlockedWithUndo(contact, isBlocked);
}
