import { valibotResolver } from '@hookform/resolvers/valibot';
import { authRoutes } from '@inbox/core/contract/auth';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { api } from '../../data';
import {
  createSubmitHandler,
  FormPasswordField,
  FormScreen,
  showToast,
  SubmitButton,
  useUnsavedChangesGuard,
} from '../../ui';
import { EditNotice } from '../editing/edit-notice';

export function ChangePasswordScreen(): ReactNode {
  const [changePassword] = api.useChangePasswordMutation();
  const form = useForm({
    resolver: valibotResolver(authRoutes.changePassword.input),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const { leaveScreen } = useUnsavedChangesGuard(form.formState.isDirty);
  const submitForm = createSubmitHandler(form, async (passwords) => {
    await changePassword(passwords).unwrap();
    showToast('Password changed');
    leaveScreen();
  });

  return (
    <FormScreen footer={<SubmitButton control={form.control} label="Save" onPress={submitForm} />}>
      <EditNotice />
      <FormPasswordField
        control={form.control}
        name="currentPassword"
        label="Current password"
        autoComplete="current-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormPasswordField
        control={form.control}
        name="newPassword"
        label="New password"
        hint="At least 8 characters. Your other devices will be signed out."
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </FormScreen>
  );
}
