import { valibotResolver } from '@hookform/resolvers/valibot';
import { authRoutes } from '@inbox/core/contract/auth';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { api } from '../../data';
import type { EntryScreenProps } from '../../navigation/routes';
import { Button, FormScreen } from '../../ui';
import { CredentialsForm } from './credentials-form';
import { EntryHeading } from './entry-heading';

export function SignInScreen({ navigation, route }: EntryScreenProps<'SignIn'>): ReactNode {
  const [signIn] = api.useSignInMutation();
  const form = useForm({
    resolver: valibotResolver(authRoutes.signIn.input),
    defaultValues: { email: route.params?.email ?? '', password: '' },
  });
  return (
    <FormScreen background="background">
      <EntryHeading title="Welcome back" message="Sign in to get your calls on this phone." />
      <CredentialsForm
        form={form}
        isNewPassword={false}
        submitLabel="Sign in"
        requestToken={(credentials) => signIn(credentials).unwrap()}
      />
      <Button
        label="Forgot password?"
        variant="plain"
        size="compact"
        onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
      />
    </FormScreen>
  );
}
