import type { CallAudio, Calling, JoinOptions } from '@inbox/app/providers/calling';
import type { Lane } from '@inbox/app/providers/lane';
import type { AudioConnection, CallingPlatform, DataChannel } from './calling-platform';
import { connectToCarrier } from './connect-to-carrier';

function createCallAudio(
  { connection, microphoneTracks, releaseAudio }: AudioConnection,
  digitChannel: DataChannel,
  { onDisconnect }: JoinOptions,
): Omit<CallAudio, 'setSpeakerOn'> {
  let hasLeft = false;

  function leave(): void {
    if (hasLeft) return;
    hasLeft = true;
    connection.close();
    releaseAudio();
  }

  function handleDisconnect(): void {
    if (hasLeft) return;
    leave();
    onDisconnect();
  }

  digitChannel.onclose = handleDisconnect;
  connection.onconnectionstatechange = () => {
    if (connection.connectionState === 'failed') handleDisconnect();
  };

  return {
    leave,
    setMuted(isMuted) {
      for (const track of microphoneTracks) track.enabled = !isMuted;
    },
    sendDigits(digits) {
      if (!hasLeft) digitChannel.send(digits);
    },
  };
}

export function createWebRtcCalling(lane: Lane, platform: CallingPlatform): Calling {
  let requestCount = 0;
  return {
    systemCallScreen: platform.systemCallScreen,
    async join(ticket, options) {
      const audio = await platform.openAudioConnection();
      const { connection } = audio;
      // react-native-webrtc has no DTMF sender, so the carrier converts digits to RFC 4733 events.
      const channel = connection.createDataChannel('digits');
      requestCount += 1;
      try {
        await connectToCarrier({ lane, connection, channel, ticket, requestId: requestCount });
      } catch (error) {
        connection.close();
        audio.releaseAudio();
        throw error;
      }
      return { ...createCallAudio(audio, channel, options), setSpeakerOn: platform.setSpeakerOn };
    },
  };
}
