import { valibotResolver } from '@hookform/resolvers/valibot';
import { authRoutes } from '@inbox/core/contract/auth';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Image, StyleSheet, View } from 'react-native';
import appIcon from '../../assets/icon.png';
import { api, useSession } from '../../data';
import type { EntryScreenProps } from '../../navigation/routes';
import { Banner, Button, FormScreen, radii, spacing } from '../../ui';
import { CredentialsForm } from './credentials-form';
import { EntryHeading } from './entry-heading';

export function SignInScreen({ navigation }: EntryScreenProps<'Start'>): ReactNode {
  const { hasExpired } = useSession();
  const [signIn] = api.useSignInMutation();
  const form = useForm({
    resolver: valibotResolver(authRoutes.signIn.input),
    defaultValues: { email: '', password: '' },
  });
  return (
    <FormScreen background="background" edges={['top']}>
      <Image aria-hidden source={appIcon} style={styles.icon} />
      <EntryHeading
        title="Business Phone Inbox"
        message="Your business calls, texts and email, in one place."
      />
      {hasExpired && (
        <Banner tone="warning" message="You were signed out. Sign in to keep getting calls." />
      )}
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
      <View style={styles.alternatives}>
        <Button
          label="Create an account"
          variant="secondary"
          onPress={() => navigation.navigate('SignUp', { email: form.getValues('email') })}
        />
        <Button
          label="Join a team"
          variant="plain"
          onPress={() => navigation.navigate('JoinTeam')}
        />
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  icon: { width: 64, height: 64, marginTop: spacing.xxl, borderRadius: radii.card },
  alternatives: { marginTop: 'auto', gap: spacing.xs },
});
