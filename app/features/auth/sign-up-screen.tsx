import { valibotResolver } from '@hookform/resolvers/valibot';
import { authRoutes } from '@inbox/core/contract/auth';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { api } from '../../data';
import type { EntryScreenProps } from '../../navigation/routes';
import { Button, FormScreen } from '../../ui';
import { CredentialsForm } from './credentials-form';
import { EntryHeading } from './entry-heading';

export function SignUpScreen({ navigation }: EntryScreenProps<'SignUp'>): ReactNode {
  const [signUp] = api.useSignUpMutation();
  const form = useForm({
    resolver: valibotResolver(authRoutes.signUp.input),
    defaultValues: { email: '', password: '' },
  });
  return (
    <FormScreen background="background">
      <EntryHeading
        title="Create your account"
        message="Next, you’ll pick a phone number and an email address for your business."
      />
      <CredentialsForm
        form={form}
        isNewPassword
        submitLabel="Sign up"
        requestToken={(credentials) => signUp(credentials).unwrap()}
      />
      <Button
        label="I already have an account"
        variant="plain"
        size="compact"
        onPress={() => navigation.replace('SignIn', { email: form.getValues('email') })}
      />
    </FormScreen>
  );
}
