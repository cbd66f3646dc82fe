import { valibotResolver } from '@hookform/resolvers/valibot';
import { teamRoutes } from '@inbox/core/contract/team';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { api } from '../../data';
import type { EntryScreenProps } from '../../navigation/routes';
import { createSubmitHandler, FormScreen, FormTextField, SubmitButton } from '../../ui';
import { AcceptInviteForm, type VerifiedInvite } from './accept-invite-form';
import { EntryHeading } from './entry-heading';

export function JoinTeamScreen({ navigation, route }: EntryScreenProps<'JoinTeam'>): ReactNode {
  const [lookUpInvite] = api.useLookUpInviteMutation();
  const [invite, setInvite] = useState<VerifiedInvite | null>(null);
  const form = useForm({
    resolver: valibotResolver(teamRoutes.lookUpInvite.input),
    defaultValues: { code: route.params?.code ?? '' },
  });
  const submitForm = createSubmitHandler(form, async ({ code }) => {
    setInvite({ ...(await lookUpInvite({ code }).unwrap()), code });
  });

  if (invite) {
    return (
      <AcceptInviteForm
        invite={invite}
        onForgotPassword={() => navigation.navigate('ForgotPassword', { email: invite.email })}
      />
    );
  }
  return (
    <FormScreen background="background">
      <EntryHeading title="Join a team" message="Enter the code from your invite email." />
      <FormTextField
        control={form.control}
        name="code"
        label="Invite code"
        placeholder="XXXX-XXXX-XXXX"
        hint="No email? Ask the business owner to invite you from Settings."
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        autoFocus={!route.params?.code}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <SubmitButton control={form.control} label="Continue" onPress={submitForm} />
    </FormScreen>
  );
}
