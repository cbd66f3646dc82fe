import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DialerScreen } from '../features/dialer/dialer-screen';
import { SettingsScreen } from '../features/settings/settings-screen';
import { Icon, MAX_BAR_FONT_SCALE, useTheme } from '../ui';
import { InboxTab } from './inbox-tab';
import { InboxTabButton } from './inbox-tab-button';
import type { TabParamList } from './routes';

const TAB_BAR_HEIGHT = 58;
const LABEL_FONT_SIZE = 12;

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
  const labelScale = Math.min(useWindowDimensions().fontScale, MAX_BAR_FONT_SCALE);
  const insets = useSafeAreaInsets();
  const { colors } = useTheme();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarLabelPosition: 'below-icon',
        // The navigator's own font scaling has no upper limit.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontSize: LABEL_FONT_SIZE * labelScale },
      }}
    >
      <Tab.Screen
        name="Inbox"
        component={InboxTab}
        options={{
          tabBarIcon: createTabIcon('file-tray'),
          tabBarButton: (props) => <InboxTabButton {...props} />,
        }}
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
