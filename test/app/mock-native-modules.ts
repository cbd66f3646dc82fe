// Only third-party modules that need a device are mocked. A test overrides one with jest.mocked().
import type { ModalProps } from 'react-native';

const mockGrantedPermission = {
  status: 'granted',
  granted: true,
  canAskAgain: true,
  expires: 'never',
};
const mockCreateSubscription = () => ({ remove: jest.fn() });

jest.mock('burnt', () => ({ toast: jest.fn() }));
jest.mock('burnt/web', () => ({ Toaster: () => null }));
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('react-native-nitro-modules', () => ({ NitroModules: {} }));
jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-background-task', () => ({}));
jest.mock('expo-task-manager', () => ({}));
jest.mock('react-native-incall-manager', () => ({
  startProximitySensor: jest.fn(),
  stopProximitySensor: jest.fn(),
  turnScreenOff: jest.fn(),
  turnScreenOn: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(() => [{ timeZone: 'America/Chicago' }]),
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-clipboard', () => ({
  getStringAsync: jest.fn(async () => ''),
  setStringAsync: jest.fn(async () => true),
}));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 76 }),
}));

jest.mock('expo-audio', () => {
  const player = {
    play: jest.fn(),
    pause: jest.fn(),
    release: jest.fn(),
    seekTo: jest.fn(async () => undefined),
    addListener: jest.fn(mockCreateSubscription),
  };
  return {
    createAudioPlayer: jest.fn(() => player),
    setAudioModeAsync: jest.fn(async () => undefined),
    getRecordingPermissionsAsync: jest.fn(async () => mockGrantedPermission),
    requestRecordingPermissionsAsync: jest.fn(async () => mockGrantedPermission),
  };
});

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  PermissionStatus: jest.requireActual('expo').PermissionStatus,
  getPermissionsAsync: jest.fn(async () => mockGrantedPermission),
  requestPermissionsAsync: jest.fn(async () => mockGrantedPermission),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => null),
  setBadgeCountAsync: jest.fn(async () => true),
  scheduleNotificationAsync: jest.fn(async () => 'notification-id'),
  getPresentedNotificationsAsync: jest.fn(async () => []),
  dismissNotificationAsync: jest.fn(async () => undefined),
  dismissAllNotificationsAsync: jest.fn(async () => undefined),
  addNotificationResponseReceivedListener: jest.fn(mockCreateSubscription),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
}));

// React Native's own mock never calls `onDismiss`, which iOS does once a modal has closed.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { Component, createElement } = jest.requireActual('react');
  class Modal extends Component<ModalProps> {
    componentDidUpdate(previousProps: ModalProps) {
      const hasClosed = previousProps.visible && !this.props.visible;
      if (hasClosed && process.env.EXPO_OS === 'ios') this.props.onDismiss?.();
    }

    render() {
      return this.props.visible === false ? null : createElement('Modal', this.props);
    }
  }
  return { __esModule: true, default: Modal };
});
