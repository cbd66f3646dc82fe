import type {
  CallingPlatform,
  DataChannel,
  PeerConnection,
} from '../../dev/app/calling/calling-platform';
import { decodePcmu } from '@inbox/dev/carrier/audio/codecs';
import { createSilence, createTone } from '@inbox/dev/carrier/audio/pcm';
import { createReceivedAudio } from '@inbox/dev/carrier/audio/received-audio';
import type { RtpSender } from '@inbox/dev/carrier/rtp/rtp-sender';
import { addAudioTrack } from '@inbox/dev/carrier/rtp/webrtc-audio';
import { LOOPBACK_HOST } from '@inbox/dev/server/ports';
import * as native from 'node-datachannel';

export const MICROPHONE_FREQUENCY_HZ = 700;
const CHUNK_DURATION_SEC = 0.1;

/** node-datachannel's own W3C polyfill has no media tracks. */
function adaptConnection(connection: native.PeerConnection): PeerConnection {
  const nativeChannels: native.DataChannel[] = [];
  const adapter: PeerConnection = {
    onconnectionstatechange: null,
    get connectionState() {
      return connection.state();
    },
    get localDescription() {
      return connection.localDescription();
    },
    createDataChannel(label) {
      const nativeChannel = connection.createDataChannel(label);
      nativeChannels.push(nativeChannel);
      const send = (message: string) => nativeChannel.sendMessage(message);
      const channel: DataChannel = { onopen: null, onclose: null, send };
      nativeChannel.onOpen(() => channel.onopen?.(undefined as never));
      nativeChannel.onClosed(() => channel.onclose?.(undefined as never));
      return channel;
    },
    setLocalDescription: async () => connection.setLocalDescription(),
    setRemoteDescription: async ({ sdp, type }) => connection.setRemoteDescription(sdp, type),
    close() {
      for (const nativeChannel of nativeChannels) nativeChannel.close();
      connection.close();
    },
  };
  connection.onStateChange(() => adapter.onconnectionstatechange?.(undefined as never));
  return adapter;
}

/** Real WebRTC in Node, with a tone as the microphone and a recorder as the speaker. */
export function createNodeCallingPlatform() {
  const speaker = createReceivedAudio();
  const openSenders = new Set<RtpSender>();
  const tone = createTone([MICROPHONE_FREQUENCY_HZ], CHUNK_DURATION_SEC);

  async function streamMicrophone(sender: RtpSender, track: { enabled: boolean }) {
    openSenders.add(sender);
    while (openSenders.has(sender)) {
      await sender.play(track.enabled ? tone : createSilence(CHUNK_DURATION_SEC));
    }
  }

  const platform: CallingPlatform = {
    setSpeakerOn: () => undefined,
    async openAudioConnection() {
      const connection = new native.PeerConnection('app', {
        iceServers: [],
        bindAddress: LOOPBACK_HOST,
        disableAutoNegotiation: true,
      });
      const sender = addAudioTrack(connection, {
        mid: 'audio',
        onFrame: ({ payload }) => speaker.addFrame(decodePcmu(payload)),
      });
      const track = { enabled: true };
      void streamMicrophone(sender, track);
      return {
        connection: adaptConnection(connection),
        microphoneTracks: [track],
        releaseAudio() {
          openSenders.delete(sender);
          sender.close();
        },
      };
    },
  };

  return {
    ...platform,
    recordAudio: speaker.recordAudio,
    isMicrophoneOpen: () => openSenders.size > 0,
    /** Stops all media without closing the connection, as a suspended app does. */
    suspend: () => openSenders.clear(),
  };
}
