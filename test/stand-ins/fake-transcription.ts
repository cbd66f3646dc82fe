import type { Transcription } from '@inbox/server/providers/transcription';

export function createFakeTranscription(): Transcription {
  return { transcribe: () => Promise.resolve({ text: '' }) };
}
