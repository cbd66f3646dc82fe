import type { VoicemailRecording } from '@inbox/server/providers/call-control';
import { createBeep } from '../audio/beep';
import { decodeWav } from '../audio/codecs';
import { concatenateSamples, createSilence } from '../audio/pcm';
import { synthesizeSpeech } from '../audio/synthesize-speech';
import type { RtpSession } from '../rtp/rtp-session';
import { createRecorder, toRecording } from './recorder';

export interface VoicemailOptions {
  greeting: string;
  maxDurationSec: number;
}

export interface Voicemail {
  /** Resolves `maxDurationSec` after the beep, or earlier if the media is closed. */
  finished: Promise<void>;
  /** Returns undefined if no audio has arrived since the beep. */
  getRecording: () => VoicemailRecording | undefined;
}

async function synthesizeGreeting(greeting: string): Promise<Int16Array> {
  try {
    return decodeWav(await synthesizeSpeech(greeting));
  } catch (error) {
    console.error('Greeting synthesis failed; the caller hears only the beep.', error);
    return createSilence(0);
  }
}

export function startVoicemail(
  media: RtpSession,
  { greeting, maxDurationSec }: VoicemailOptions,
): Voicemail {
  const recorder = createRecorder(maxDurationSec);

  async function promptAndRecord(): Promise<void> {
    await media.play(concatenateSamples([await synthesizeGreeting(greeting), createBeep()]));
    media.events.on('frame', recorder.addFrame);
    // Some phones hang up when they stop receiving RTP.
    await media.play(createSilence(maxDurationSec));
  }

  return {
    finished: promptAndRecord(),
    getRecording() {
      const samples = recorder.getSamples();
      return samples.length > 0 ? toRecording(samples) : undefined;
    },
  };
}
