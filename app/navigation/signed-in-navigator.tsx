import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { accountScreens } from '../features/account/screens';
import { addressesScreens } from '../features/addresses/screens';
import { CallProvider } from '../features/calls/call-provider';
import { contactsScreens } from '../features/contacts/screens';
import { conversationScreens } from '../features/conversation/screens';
import { hoursScreens } from '../features/hours/screens';
import { AlertRouter } from '../features/notifications/alert-router';
import { notificationsScreens } from '../features/notifications/screens';
import { planScreens } from '../features/plan/screens';
import { savedRepliesScreens } from '../features/saved-replies/screens';
import { settingsScreens } from '../features/settings/screens';
import { signatureScreens } from '../features/signature/screens';
import { teamScreens } from '../features/team/screens';
import { ErrorBoundary } from '../ui';
import type { RootStackParamList, ScreenDefinition } from './routes';
import { DEFAULT_STACK_OPTIONS } from './stack-options';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

const SCREENS: ScreenDefinition[] = [
  { name: 'Tabs', component: TabNavigator, options: { headerShown: false, title: 'Home' } },
  ...accountScreens,
  ...addressesScreens,
  ...contactsScreens,
  ...conversationScreens,
  ...hoursScreens,
  ...notificationsScreens,
  ...planScreens,
  ...savedRepliesScreens,
  ...settingsScreens,
  ...signatureScreens,
  ...teamScreens,
];

export function SignedInNavigator(): ReactNode {
  return (
    <CallProvider>
      <Stack.Navigator
        screenOptions={DEFAULT_STACK_OPTIONS}
        // A boundary per screen keeps Back and a call in progress working after a render error.
        screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
      >
        {SCREENS.map(({ name, component, options }) => (
          // `ScreenDefinition` has already matched each component's props to its route name.
          <Stack.Screen
            key={name}
            name={name}
            component={component as ComponentType}
            options={options}
          />
        ))}
      </Stack.Navigator>
      <AlertRouter />
    </CallProvider>
  );
}
