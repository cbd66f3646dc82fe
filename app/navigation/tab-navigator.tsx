import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { DialerScreen } from '../features/dialer/dialer-screen';
import { SettingsScreen } from '../features/settings/settings-screen';
import { Icon, useTheme } from '../ui';
import { InboxTab } from './inbox-tab';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

function createTabIcon(
  name: 'file-tray' | 'keypad' | 'settings',
): BottomTabNavigationOptions['tabBarIcon'] {
  return function TabIcon({ focused }) {
    return (
      <Icon
        name={focused ? name : `${name}-outline`}
        size={24}
        color={focused ? 'accent' : 'secondaryText'}
      />
    );
  };
}

export function TabNavigator(): ReactNode {
  const { colors } = useTheme();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false, tabBarInactiveTintColor: colors.secondaryText }}
    >
      <Tab.Screen
        name="Inbox"
        component={InboxTab}
        options={{ tabBarIcon: createTabIcon('file-tray') }}
      />
      <Tab.Screen
        name="Dialer"
        component={DialerScreen}
        options={{ tabBarIcon: createTabIcon('keypad') }}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ tabBarIcon: createTabIcon('settings') }}
      />
    </Tab.Navigator>
  );
}
