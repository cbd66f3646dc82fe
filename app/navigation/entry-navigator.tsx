import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { DeleteAccountForm } from '../features/account/delete-account-form';
import { ForgotPasswordScreen } from '../features/auth/forgot-password-screen';
import { JoinTeamScreen } from '../features/auth/join-team-screen';
import { SignInScreen } from '../features/auth/sign-in-screen';
import { SignUpScreen } from '../features/auth/sign-up-screen';
import { WelcomeScreen } from '../features/auth/welcome-screen';
import { OnboardingScreen } from '../features/onboarding/onboarding-screen';
import type { EntryStackParamList } from './routes';
import { DEFAULT_STACK_OPTIONS } from './stack-options';

const Stack = createNativeStackNavigator<EntryStackParamList>();

export function EntryNavigator({ hasSession }: { hasSession: boolean }): ReactNode {
  return (
    <Stack.Navigator
      screenOptions={{ ...DEFAULT_STACK_OPTIONS, title: '', headerShadowVisible: false }}
    >
      <Stack.Screen
        name="Start"
        component={hasSession ? OnboardingScreen : WelcomeScreen}
        options={{ headerShown: false }}
      />
      {hasSession ? (
        <Stack.Screen name="DeleteNewAccount" options={{ title: 'Delete account' }}>
          {() => <DeleteAccountForm business={null} />}
        </Stack.Screen>
      ) : (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
          <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
        </>
      )}
      <Stack.Screen
        name="JoinTeam"
        component={JoinTeamScreen}
        getId={({ params }) => params?.code}
      />
    </Stack.Navigator>
  );
}
