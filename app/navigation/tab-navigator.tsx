import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUnreadCount } from '../data';
import { DialerScreen } from '../features/dialer/dialer-screen';
import { SettingsScreen } from '../features/settings/settings-screen';
import { Icon, useTheme } from '../ui';
import { InboxTab } from './inbox-tab';
import type { TabParamList } from './routes';

const TAB_BAR_HEIGHT = 58;
const MAX_BADGE_COUNT = 99;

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

function getUnreadOptions(unreadCount: number): BottomTabNavigationOptions {
  if (unreadCount === 0) return {};
  return {
    tabBarBadge: unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount,
    tabBarAccessibilityLabel: `Inbox, ${unreadCount} unread`,
  };
}

export function TabNavigator(): ReactNode {
  const unreadCount = useUnreadCount();
  const insets = useSafeAreaInsets();
  const { colors } = useTheme();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarLabelStyle: { fontSize: 12 },
      }}
    >
      <Tab.Screen
        name="Inbox"
        component={InboxTab}
        options={{ tabBarIcon: createTabIcon('file-tray'), ...getUnreadOptions(unreadCount) }}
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
