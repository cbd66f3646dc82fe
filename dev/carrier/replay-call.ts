import { randomUUID } from 'node:crypto';
import type { CallEvent } from '@inbox/server/providers/call-control';
import { decodeWav } from './audio/codecs';
import { toRecording } from './calls/recorder';
import { createControlClient } from './control/control-client';

export interface FinishedCall {
  from: string;
  to: string;
  /** A WAV from `synthesizeSpeech`. Without it the call is a missed call. */
  voicemail?: Buffer;
}

/** Publishes the events of an unanswered call at once. Resolves when a server has handled them. */
export async function replayCall(
  controlUrl: string,
  { from, to, voicemail }: FinishedCall,
): Promise<void> {
  const callId = randomUUID();
  const recording = voicemail && toRecording(decodeWav(voicemail));
  const events: CallEvent[] = [
    { type: 'incoming', callId, from, to },
    { type: 'ended', callId, reason: 'remote_hung_up', recording },
  ];
  const client = createControlClient(controlUrl);
  try {
    await Promise.all(events.map((event) => client.sendCommand({ name: 'publish_event', event })));
  } finally {
    client.close();
  }
}
