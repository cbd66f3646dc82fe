import type { SystemCallScreen } from '@inbox/app/providers/calling';

// The event argument differs between platforms, and no handler reads it.
type EventHandler = ((event: never) => void) | null;

/** The part of RTCDataChannel that browsers and react-native-webrtc have in common. */
export interface DataChannel {
  onopen: EventHandler;
  onclose: EventHandler;
  send: (message: string) => void;
}

/** The part of RTCPeerConnection that browsers and react-native-webrtc have in common. */
export interface PeerConnection {
  readonly connectionState: string;
  readonly localDescription: { sdp: string } | null;
  onconnectionstatechange: EventHandler;
  createDataChannel: (label: string) => DataChannel;
  setLocalDescription: () => Promise<void>;
  setRemoteDescription: (description: { type: 'answer'; sdp: string }) => Promise<void>;
  close: () => void;
}

/** A connection that sends the microphone and plays the remote track. */
export interface AudioConnection {
  connection: PeerConnection;
  microphoneTracks: { enabled: boolean }[];
  releaseAudio: () => void;
}

export interface CallingPlatform {
  openAudioConnection: () => Promise<AudioConnection>;
  setSpeakerOn: (isSpeakerOn: boolean) => void;
  systemCallScreen?: SystemCallScreen;
}
