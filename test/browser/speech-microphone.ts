import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { synthesizeSpeech } from '@inbox/dev/carrier/audio/synthesize-speech';

/**
 * Returns Chromium arguments with which the microphone repeats a sentence. A steady tone would be
 * removed by noise suppression.
 */
export function setUpSpeechMicrophone() {
  const filePath = path.join(tmpdir(), `inbox-microphone-${randomUUID()}.wav`);
  beforeAll(async () => {
    await writeFile(filePath, await synthesizeSpeech('I can be there on Monday morning at nine'));
  });
  afterAll(() => rm(filePath));
  return [`--use-file-for-fake-audio-capture=${filePath}`];
}
