import { valibotResolver } from '@hookform/resolvers/valibot';
import { accountDeletionRoutes } from '@inbox/core/contract/account-deletion';
import { listDeletionEffects, type AccountBusiness } from '@inbox/core/rules/account-deletion';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { api, useSession } from '../../data';
import {
  confirmAction,
  createSubmitHandler,
  FormPasswordField,
  FormScreen,
  Icon,
  ListRow,
  ListSection,
  showToast,
  SubmitButton,
} from '../../ui';
import { useOpenWebAccount } from '../plan/use-open-web-account';

/** `business` is null for a user who has not finished onboarding. */
export function DeleteAccountForm({ business }: { business: AccountBusiness | null }): ReactNode {
  const [deleteAccount] = api.useDeleteAccountMutation();
  const { signOut } = useSession();
  const openWebAccount = useOpenWebAccount();
  const form = useForm({
    resolver: valibotResolver(accountDeletionRoutes.deleteAccount.input),
    defaultValues: { password: '' },
  });
  const isOwner = business?.role === 'owner';

  const submitForm = createSubmitHandler(form, async ({ password }) => {
    const isConfirmed = await confirmAction({
      title: isOwner ? `Delete ${business.name}?` : 'Delete your account?',
      message: 'This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteAccount({ password }).unwrap();
    await signOut();
    showToast('Account deleted');
  });

  return (
    <FormScreen
      footer={
        <SubmitButton
          control={form.control}
          label="Delete account"
          variant="destructive"
          onPress={submitForm}
        />
      }
    >
      <ListSection title="What happens">
        {listDeletionEffects(business).map((effect) => (
          <ListRow key={effect} title={effect} leading={<Icon name="close" color="danger" />} />
        ))}
        {isOwner && (
          <ListRow
            title="Export your data first"
            icon="open-outline"
            color="accent"
            onPress={openWebAccount}
          />
        )}
      </ListSection>
      <FormPasswordField
        control={form.control}
        name="password"
        label="Your password"
        autoComplete="current-password"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </FormScreen>
  );
}
