// Expo transpiles only this file; tsx lets it import other TypeScript modules.
import 'tsx/cjs';
import { APP_URL_SCHEME } from '@inbox/core/app-links';
import { darkPalette, lightPalette } from '@inbox/core/palette';
import type { ExpoConfig } from 'expo/config';

const CAMERA_USAGE = 'Take a photo to send to a customer.';
const MICROPHONE_USAGE = 'Customers hear you through the microphone on business calls.';
const PHOTO_LIBRARY_USAGE = 'Choose a logo for your emails, or a photo to send to a customer.';

const ANDROID_PERMISSIONS = [
  'CAMERA',
  // react-native-incall-manager turns the screen off with a wake lock, and declares no permission.
  'WAKE_LOCK',
  // Before Android 10, expo-image-picker opens the camera only with this permission.
  'WRITE_EXTERNAL_STORAGE',
];

/** Declared by the Android template or by libraries, for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = ['READ_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'];

interface AppVariant {
  applicationId: string;
  /** The path of `app/assets`, relative to the Expo project. */
  assetsDirectory: string;
}

export function createAppConfig({ applicationId, assetsDirectory }: AppVariant): ExpoConfig {
  const glyphPath = `${assetsDirectory}/glyph.png`;
  return {
    name: 'Business Phone Inbox',
    slug: 'business-phone-inbox',
    version: '1.0.0',
    scheme: APP_URL_SCHEME,
    platforms: ['ios', 'android', 'web'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${assetsDirectory}/icon.png`,
    ios: {
      bundleIdentifier: applicationId,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: { UIBackgroundModes: ['audio', 'voip', 'remote-notification'] },
      // Without it, iOS holds back the alerts for calls and URGENT texts during a Focus.
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    },
    android: {
      package: applicationId,
      // A restored outbox would send its messages again from another device.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: glyphPath,
        monochromeImage: glyphPath,
        backgroundColor: lightPalette.accent,
      },
      permissions: ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
    },
    web: { favicon: `${assetsDirectory}/icon.png` },
    plugins: [
      ['expo-audio', { microphonePermission: MICROPHONE_USAGE, enableBackgroundPlayback: false }],
      'expo-background-task',
      [
        'expo-image-picker',
        {
          photosPermission: PHOTO_LIBRARY_USAGE,
          microphonePermission: MICROPHONE_USAGE,
          cameraPermission: CAMERA_USAGE,
        },
      ],
      [
        'expo-notifications',
        { icon: `${assetsDirectory}/notification-icon.png`, color: lightPalette.accent },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: glyphPath,
          imageWidth: 200,
          backgroundColor: lightPalette.accent,
          dark: { image: glyphPath, backgroundColor: darkPalette.background },
        },
      ],
    ],
  };
}

export default createAppConfig({
  applicationId: 'com.businessphoneinbox.app',
  assetsDirectory: './assets',
});
