import { mediaDevices, RTCPeerConnection } from '@livekit/react-native-webrtc';
import * as callKitTelecom from 'expo-callkit-telecom';
import type { CallingPlatform } from './calling-platform';
import { createSystemCallScreen } from './create-system-call-screen';

/** expo-callkit-telecom activates the audio session, and WebRTC plays remote audio by itself. */
export function createCallingPlatform(): CallingPlatform {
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
