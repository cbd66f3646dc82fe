import * as v from 'valibot';

// The text messages of the page's call socket. Binary messages are 8 kHz 16-bit PCM, both ways.

export const LINE_PATH = '/line';
export const MAX_SPOKEN_TEXT_LENGTH = 2000;

export const lineCommandSchema = v.variant('type', [
  v.object({
    type: v.literal('dial'),
    to: v.pipe(v.string(), v.regex(/^\+\d{1,15}$/)),
    isCallerIdWithheld: v.boolean(),
  }),
  v.object({ type: v.picklist(['answer', 'decline', 'hang_up']) }),
  v.object({
    type: v.literal('speak'),
    text: v.pipe(v.string(), v.maxLength(MAX_SPOKEN_TEXT_LENGTH)),
  }),
]);

export type LineCommand = v.InferOutput<typeof lineCommandSchema>;

export interface LineState {
  status: 'offline' | 'invalid_number' | 'idle' | 'calling' | 'ringing' | 'connected' | 'recording';
  remoteNumber?: string;
  /** How the previous call ended. */
  notice?: string;
  receivedDigits: string;
  spokenTexts: { text: string; isFinished: boolean }[];
}

export function createLineState(status: LineState['status'], remoteNumber?: string): LineState {
  return { status, remoteNumber, receivedDigits: '', spokenTexts: [] };
}
