import {
  AudioDeviceModule,
  AudioEngineAvailability,
  mediaDevices,
  registerGlobals,
  RTCPeerConnection,
} from '@livekit/react-native-webrtc';
import * as callKitTelecom from 'expo-callkit-telecom';
import { Platform } from 'react-native';
import type { CallingPlatform } from './calling-platform';
import { createSystemCallScreen } from './create-system-call-screen';

function setAudioEngineAvailable(isAvailable: boolean): void {
  void AudioDeviceModule.setEngineAvailability(
    isAvailable ? AudioEngineAvailability.default : AudioEngineAvailability.none,
  );
}

/** An answered call connects before CallKit activates audio, when WebRTC's engine cannot start. */
function bindAudioEngineToCallKit(): void {
  setAudioEngineAvailable(false);
  callKitTelecom.addAudioSessionActivatedListener(() => setAudioEngineAvailable(true));
  callKitTelecom.addAudioSessionDeactivatedListener(() => setAudioEngineAvailable(false));
}

/** expo-callkit-telecom activates the audio session, and WebRTC plays remote audio by itself. */
export function createCallingPlatform(): CallingPlatform {
  // Without it, each step of the audio engine on iOS waits 2 seconds for a reply from JavaScript.
  registerGlobals();
  if (Platform.OS === 'ios') bindAudioEngineToCallKit();
  return {
    async openAudioConnection() {
      const microphone = await mediaDevices.getUserMedia({ audio: true });
      const microphoneTracks = microphone.getAudioTracks();
      const connection = new RTCPeerConnection({ iceServers: [] });
      for (const track of microphoneTracks) connection.addTrack(track, microphone);
      return { connection, microphoneTracks, releaseAudio: () => microphone.release() };
    },
    setSpeakerOn: callKitTelecom.setAudioSessionPortOverride,
    systemCallScreen: createSystemCallScreen(callKitTelecom),
  };
}
