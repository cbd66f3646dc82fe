import { valibotResolver } from '@hookform/resolvers/valibot';
import { authRoutes } from '@inbox/core/contract/auth';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { api } from '../../data';
import type { EntryScreenProps } from '../../navigation/routes';
import { Button, createSubmitHandler, FormEmailField, FormScreen, SubmitButton } from '../../ui';
import { EntryHeading } from './entry-heading';

export function ForgotPasswordScreen({
  navigation,
  route,
}: EntryScreenProps<'ForgotPassword'>): ReactNode {
  const [requestPasswordReset] = api.useRequestPasswordResetMutation();
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useForm({
    resolver: valibotResolver(authRoutes.requestPasswordReset.input),
    defaultValues: { email: route.params.email },
  });
  const submitForm = createSubmitHandler(form, async ({ email }) => {
    await requestPasswordReset({ email }).unwrap();
    setRecipient(email);
  });

  if (recipient !== null) {
    return (
      <FormScreen background="background">
        <EntryHeading
          title="Check your email"
          message={`If ${recipient} has an account, a link to choose a new password is on its way. It works once, for an hour.`}
        />
        <Button label="Done" onPress={() => navigation.goBack()} />
        <Button label="I didn’t get it" variant="plain" onPress={() => setRecipient(null)} />
      </FormScreen>
    );
  }
  return (
    <FormScreen background="background">
      <EntryHeading
        title="Reset your password"
        message="We’ll email you a link to choose a new one."
      />
      <FormEmailField
        control={form.control}
        name="email"
        label="Email"
        autoComplete="email"
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <SubmitButton control={form.control} label="Send reset link" onPress={submitForm} />
    </FormScreen>
  );
}
