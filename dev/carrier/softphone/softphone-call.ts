import { createBeepDetector } from '../audio/beep';
import { decodePcmu, decodeWav } from '../audio/codecs';
import { createSilence, createTone } from '../audio/pcm';
import { createReceivedAudio, type ReceivedAudio } from '../audio/received-audio';
import { synthesizeSpeech, type Voice } from '../audio/synthesize-speech';
import { createDeferred } from '../create-deferred';
import type { SipCall } from '../sip/sip-call';

/**
 * Audio is sent in real time and only during a `play…` or `speak` call, each of which resolves
 * early if the call ends. The `waitFor…` functions and `recordAudio` reject if it ends first.
 */
export interface SoftphoneCall
  extends Pick<SipCall, 'media' | 'ended' | 'hangUp'>, Omit<ReceivedAudio, 'addFrame'> {
  waitForAnswer: () => Promise<void>;
  /** Resolves once the voicemail beep is over, when the carrier is recording. */
  waitForBeep: () => Promise<void>;
  /** `samples` are 8 kHz mono. */
  play: (samples: Int16Array) => Promise<void>;
  playTone: (frequencyHz: number, durationSec: number) => Promise<void>;
  playSilence: (durationSec: number) => Promise<void>;
  speak: (text: string, voice?: Voice) => Promise<void>;
  sendDigits: (digits: string) => void;
  getReceivedDigits: () => string;
}

export function createSoftphoneCall({ media, answered, ended, hangUp }: SipCall): SoftphoneCall {
  const receivedAudio = createReceivedAudio();
  const beep = createDeferred();
  const detectBeep = createBeepDetector(beep.resolve);
  let receivedDigits = '';

  media.events.on('frame', ({ payload }) => {
    const frame = decodePcmu(payload);
    receivedAudio.addFrame(frame);
    detectBeep(frame);
  });
  media.events.on('digit', (digit) => {
    receivedDigits += digit;
  });

  function rejectOnEnd<Result>(promise: Promise<Result>, description: string): Promise<Result> {
    const failure = ended.then((reason) => {
      throw new Error(`The call ended with reason "${reason}" before ${description}`);
    });
    return Promise.race([promise, failure]);
  }

  return {
    media,
    ended,
    hangUp,
    waitForAnswer: () => rejectOnEnd(answered, 'it was answered'),
    waitForBeep: () => rejectOnEnd(beep.promise, 'the beep'),
    play: media.play,
    playTone: (frequencyHz, durationSec) => media.play(createTone([frequencyHz], durationSec)),
    playSilence: (durationSec) => media.play(createSilence(durationSec)),
    speak: async (text, voice) => media.play(decodeWav(await synthesizeSpeech(text, voice))),
    sendDigits: media.sendDigits,
    getReceivedDigits: () => receivedDigits,
    getReceivedAudio: receivedAudio.getReceivedAudio,
    recordAudio: (durationSec) =>
      rejectOnEnd(receivedAudio.recordAudio(durationSec), `${durationSec} s of audio arrived`),
  };
}
