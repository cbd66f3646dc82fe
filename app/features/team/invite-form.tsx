import { valibotResolver } from '@hookform/resolvers/valibot';
import { teamRoutes } from '@inbox/core/contract/team';
import { useEffect, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { api } from '../../data';
import {
  Card,
  createSubmitHandler,
  FormEmailField,
  showToast,
  SubmitButton,
  useUnsavedChangesGuard,
} from '../../ui';

export function InviteForm(): ReactNode {
  const [inviteTeammate] = api.useInviteTeammateMutation();
  const form = useForm({
    resolver: valibotResolver(teamRoutes.inviteTeammate.input),
    defaultValues: { email: '' },
  });
  useUnsavedChangesGuard(form.formState.isDirty);
  const submitForm = createSubmitHandler(form, async (input) => {
    await inviteTeammate(input).unwrap();
    showToast('Invite sent');
  });
  const { isSubmitSuccessful } = form.formState;

  // Resetting inside the submit handler would leave the next address validated on every keystroke.
  useEffect(() => {
    if (isSubmitSuccessful) form.reset();
  }, [form, isSubmitSuccessful]);

  return (
    <Card>
      <FormEmailField
        control={form.control}
        name="email"
        label="Teammate’s email"
        hint="They can answer calls, texts and email. They can’t change your plan, number, addresses or hours."
        autoComplete="off"
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <SubmitButton control={form.control} label="Send invite" onPress={submitForm} />
    </Card>
  );
}
