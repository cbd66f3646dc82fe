import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUnreadCount } from '../data';
import { DialerScreen } from '../features/dialer/dialer-screen';
import { formatBadgeCount } from '../features/inbox/format-badge-count';
import { SettingsScreen } from '../features/settings/settings-screen';
import { Icon, useTheme } from '../ui';
import { InboxTab } from './inbox-tab';
import type { TabParamList } from './routes';

const TAB_BAR_HEIGHT = 58;
const BADGE_STYLE = { borderWidth: 1.5, fontSize: 11, fontWeight: '600', lineHeight: 15 } as const;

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
    tabBarBadge: formatBadgeCount(unreadCount),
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
        // The border separates the badge from the selected icon, which has the same color.
        tabBarBadgeStyle: { ...BADGE_STYLE, borderColor: colors.background },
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
