import type { Closable } from './provider-context';

export interface Transcription extends Closable {
  /** Returns empty text for audio without speech. Throws if the audio cannot be transcribed. */
  transcribe: (audio: { content: Buffer; contentType: string }) => Promise<{ text: string }>;
  /** Called when a caller reaches voicemail, so that a model can load while they speak. */
  warmUp?: () => void;
}
