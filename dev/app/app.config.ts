// Expo transpiles only this file; tsx lets it import other TypeScript modules.
import 'tsx/cjs';
import { createAppConfig } from '@inbox/app/app.config';
import type { ExpoConfig } from 'expo/config';

const appConfig = createAppConfig({
  applicationId: 'com.businessphoneinbox.dev',
  assetsDirectory: '../../app/assets',
});

const devConfig: ExpoConfig = {
  ...appConfig,
  ios: {
    ...appConfig.ios,
    infoPlist: {
      ...appConfig.ios?.infoPlist,
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: 'Connects to the development server on your network.',
    },
  },
  // expo-callkit-telecom fails to initialize on Android without a Firebase configuration.
  android: { ...appConfig.android, googleServicesFile: process.env.GOOGLE_SERVICES_JSON },
  plugins: [
    ...(appConfig.plugins ?? []),
    ['expo-callkit-telecom', { cameraPermission: false }],
    // Android's Telecom framework needs API level 26, and the development server has no TLS.
    ['expo-build-properties', { android: { minSdkVersion: 26, usesCleartextTraffic: true } }],
  ],
};

export default devConfig;
