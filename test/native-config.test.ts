import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

/** Runs the config plugins of an Expo project, which needs no native SDK. */
async function introspectConfig(projectDirectory: string) {
  const { stdout } = await promisify(execFile)(
    'npx',
    ['expo', 'config', '--type', 'introspect', '--json'],
    {
      cwd: path.resolve(__dirname, '..', projectDirectory),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  const { ios, android } = JSON.parse(stdout)._internal.modResults;
  const { manifest } = android.manifest;
  const permissions: { $: Record<string, string> }[] = manifest['uses-permission'];
  const listPermissions = (mergeRule: 'remove' | undefined) =>
    permissions
      .filter(({ $: attributes }) => attributes['tools:node'] === mergeRule)
      .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''))
      .sort();
  return {
    infoPlist: ios.infoPlist,
    entitlements: ios.entitlements,
    androidApplication: manifest.application[0].$,
    gradleProperties: android.gradleProperties,
    requestedPermissions: listPermissions(undefined),
    blockedPermissions: listPermissions('remove'),
  };
}

async function findWebRtcPod(podspecPath: string) {
  const podspec = await readFile(path.resolve(__dirname, '../node_modules', podspecPath), 'utf8');
  return /dependency\s+'([^']*WebRTC[^']*)'/.exec(podspec)![1];
}

let config: Awaited<ReturnType<typeof introspectConfig>>;

describe('the app', () => {
  beforeAll(async () => {
    config = await introspectConfig('app');
  });

  test('explains its use of the camera, the microphone and the photo library on iOS', () => {
    expect(config.infoPlist).toMatchObject({
      NSCameraUsageDescription: expect.stringContaining('photo to send'),
      NSMicrophoneUsageDescription: expect.stringContaining('calls'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('logo'),
    });
  });

  test('declares no use of Face ID', () => {
    expect(config.infoPlist).not.toHaveProperty('NSFaceIDUsageDescription');
  });

  test('has the iOS background modes for calls, alerts and the background task', () => {
    expect(config.infoPlist.UIBackgroundModes).toEqual([
      'audio',
      'voip',
      'remote-notification',
      'fetch',
      'processing',
    ]);
  });

  test('has the iOS push entitlement', () => {
    expect(config.entitlements).toHaveProperty('aps-environment');
  });

  test('has the iOS entitlement for time-sensitive alerts', () => {
    expect(config.entitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(true);
  });

  test('requests only the Android permissions that it uses', () => {
    expect(config.requestedPermissions).toEqual([
      'CAMERA',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'VIBRATE',
      'WAKE_LOCK',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('blocks the unused Android permissions of its libraries', () => {
    expect(config.blockedPermissions).toEqual(['READ_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW']);
  });

  test('allows no cleartext traffic on Android', () => {
    expect(config.androidApplication).not.toHaveProperty(['android:usesCleartextTraffic']);
  });
});

describe('the development app', () => {
  beforeAll(async () => {
    config = await introspectConfig('dev/app');
  });

  test('keeps the microphone explanation of the app', () => {
    expect(config.infoPlist.NSMicrophoneUsageDescription).toContain('business calls');
  });

  test('keeps the camera explanation of the app', () => {
    expect(config.infoPlist.NSCameraUsageDescription).toContain('photo to send');
  });

  test('allows cleartext traffic to the development server', () => {
    expect(config.androidApplication['android:usesCleartextTraffic']).toBe('true');
    expect(config.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsLocalNetworking: true });
  });

  test('requires the Android API level of the system call screen', () => {
    expect(config.gradleProperties).toContainEqual({
      type: 'property',
      key: 'android.minSdkVersion',
      value: '26',
    });
  });

  // With two pods, CallKit would configure the audio session of a copy that carries no audio.
  test('links one WebRTC pod on iOS', async () => {
    expect(await findWebRtcPod('expo-callkit-telecom/ios/ExpoCallKitTelecom.podspec')).toBe(
      await findWebRtcPod('@livekit/react-native-webrtc/livekit-react-native-webrtc.podspec'),
    );
  });
});
