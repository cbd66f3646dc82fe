import { valibotResolver } from '@hookform/resolvers/valibot';
import { teamRoutes, type Invite } from '@inbox/core/contract/team';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { api, useSession } from '../../data';
import {
  Button,
  createSubmitHandler,
  FormPasswordField,
  FormScreen,
  FormTextField,
  SubmitButton,
} from '../../ui';
import { getPasswordFieldProps } from './credentials-form';
import { EntryHeading } from './entry-heading';

export type VerifiedInvite = Invite & { code: string };

interface AcceptInviteFormProps {
  invite: VerifiedInvite;
  onForgotPassword: () => void;
}

const joinTeamEntries = teamRoutes.joinTeam.input.entries;

function getInstructions(
  { businessName, email, hasAccount }: Invite,
  needsPassword: boolean,
): string {
  const invitation = `${businessName} invited ${email}.`;
  if (!needsPassword) return invitation;
  return `${invitation} ${hasAccount ? 'Enter your password' : 'Choose a password'} to join.`;
}

export function AcceptInviteForm({ invite, onForgotPassword }: AcceptInviteFormProps): ReactNode {
  const { status, startSession } = useSession();
  const needsPassword = status === 'signedOut';
  const [joinTeam] = api.useJoinTeamMutation();
  const [acceptInvite] = api.useAcceptInviteMutation();
  const form = useForm({
    resolver: valibotResolver(
      v.object({
        displayName: joinTeamEntries.displayName,
        password: needsPassword ? joinTeamEntries.password : v.string(),
      }),
    ),
    defaultValues: { displayName: invite.displayName, password: '' },
  });
  const submitForm = createSubmitHandler(form, async ({ displayName, password }) => {
    if (needsPassword) {
      const { token } = await joinTeam({ code: invite.code, displayName, password }).unwrap();
      await startSession(token);
    } else {
      await acceptInvite({ code: invite.code, displayName }).unwrap();
    }
  });

  return (
    <FormScreen background="background">
      <EntryHeading title="You’re invited" message={getInstructions(invite, needsPassword)} />
      <FormTextField
        control={form.control}
        name="displayName"
        label="Your name"
        hint="Your team sees it on the replies and calls you handle."
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint={needsPassword ? 'next' : 'go'}
        submitBehavior="submit"
        onSubmitEditing={needsPassword ? () => form.setFocus('password') : submitForm}
      />
      {needsPassword && (
        <FormPasswordField
          control={form.control}
          name="password"
          label="Password"
          autoFocus
          enterKeyHint="go"
          onSubmitEditing={submitForm}
          {...getPasswordFieldProps(!invite.hasAccount)}
        />
      )}
      <SubmitButton control={form.control} label="Join the team" onPress={submitForm} />
      {needsPassword && invite.hasAccount && (
        <Button
          label="Forgot password?"
          variant="plain"
          size="compact"
          onPress={onForgotPassword}
        />
      )}
    </FormScreen>
  );
}
