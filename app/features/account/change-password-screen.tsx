import { valibotResolver } from '@hookform/resolvers/valibot';
import { authRoutes } from '@inbox/core/contract/auth';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { api } from '../../data';
import { FormPasswordField } from '../../ui';
import { SettingsForm } from '../settings/settings-form';

export function ChangePasswordScreen(): ReactNode {
  const [changePassword] = api.useChangePasswordMutation();
  const form = useForm({
    resolver: valibotResolver(authRoutes.changePassword.input),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  return (
    <SettingsForm form={form} onSave={(passwords) => changePassword(passwords).unwrap()}>
      <FormPasswordField
        control={form.control}
        name="currentPassword"
        label="Current password"
        autoComplete="current-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormPasswordField
        control={form.control}
        name="newPassword"
        label="New password"
        hint="At least 8 characters. Your other devices will be signed out."
        autoComplete="new-password"
        returnKeyType="done"
      />
    </SettingsForm>
  );
}
