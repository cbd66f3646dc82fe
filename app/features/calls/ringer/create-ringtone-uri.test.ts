import { WaveFile } from 'wavefile';
import { createRingtoneUri } from './create-ringtone-uri';

test('the ringtone is an audible 3-second WAV file', () => {
  const wav = new WaveFile();

  wav.fromDataURI(createRingtoneUri());

  const samples = wav.getSamples();
  expect(wav.fmt).toMatchObject({ sampleRate: 8000, numChannels: 1, bitsPerSample: 16 });
  expect(samples).toHaveLength(3 * 8000);
  expect(Math.max(...samples)).toBeGreaterThan(20_000);
});
