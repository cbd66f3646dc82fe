import type { Transcription } from '@inbox/server/providers/transcription';

/** Reads the recording as UTF-8, so a test chooses the transcript by choosing the content. */
export function createFakeTranscription(): Transcription {
  return { transcribe: async ({ content }) => ({ text: content.toString() }) };
}
