import type { CallingPlatform } from './calling-platform';

export function createCallingPlatform(): CallingPlatform {
  return {
    async openAudioConnection() {
      const microphone = await navigator.mediaDevices.getUserMedia({ audio: true });
      const microphoneTracks = microphone.getAudioTracks();
      const player = new Audio();
      player.autoplay = true;
      const connection = new RTCPeerConnection({ iceServers: [] });
      connection.ontrack = ({ track }) => {
        player.srcObject = new MediaStream([track]);
      };
      for (const track of microphoneTracks) connection.addTrack(track, microphone);
      return {
        connection,
        microphoneTracks,
        releaseAudio() {
          for (const track of microphoneTracks) track.stop();
          player.srcObject = null;
        },
      };
    },
    // A browser has no earpiece to switch from.
    setSpeakerOn: () => undefined,
  };
}
