import { AudioDeviceModule, registerGlobals } from '@livekit/react-native-webrtc';
import {
  addAudioSessionActivatedListener,
  addAudioSessionDeactivatedListener,
} from 'expo-callkit-telecom';
import { Platform } from 'react-native';
import { createCallingPlatform } from './create-calling-platform';

jest.mock('@livekit/react-native-webrtc', () => ({
  AudioDeviceModule: { setEngineAvailability: jest.fn() },
  AudioEngineAvailability: { default: 'default', none: 'none' },
  registerGlobals: jest.fn(),
}));
jest.mock('expo-callkit-telecom', () => ({
  addAudioRouteChangedListener: jest.fn(),
  addAudioSessionActivatedListener: jest.fn(),
  addAudioSessionDeactivatedListener: jest.fn(),
  addCallAnsweredListener: jest.fn(),
  addCallSessionRemovedListener: jest.fn(),
  addDTMFListener: jest.fn(),
  addSetHeldActionListener: jest.fn(),
  addSetMutedActionListener: jest.fn(),
}));

function emitSessionEvent(addListener: typeof addAudioSessionActivatedListener) {
  for (const [listener] of jest.mocked(addListener).mock.calls) listener({ calls: [] } as never);
}

test('sets up WebRTC before the first call', () => {
  createCallingPlatform();

  expect(registerGlobals).toHaveBeenCalledTimes(1);
});

test('on iOS only, the audio engine is available while CallKit’s session is active', () => {
  createCallingPlatform();

  emitSessionEvent(addAudioSessionActivatedListener);
  emitSessionEvent(addAudioSessionDeactivatedListener);

  expect(jest.mocked(AudioDeviceModule).setEngineAvailability.mock.calls.flat()).toEqual(
    Platform.OS === 'ios' ? ['none', 'default', 'none'] : [],
  );
});
