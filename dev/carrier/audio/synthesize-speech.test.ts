import { decodeWav } from './codecs';
import { measureRms } from './pcm';
import { synthesizeSpeech } from './synthesize-speech';

test.each(['--version', '/speech/text.txt', '$(true) <break time="9s"/>', 'Hello\0there'])(
  'speaks %j as text',
  async (text) => {
    expect(measureRms(decodeWav(await synthesizeSpeech(text)))).toBeGreaterThan(0.01);
  },
);

test('speaks accents, curly apostrophes and emoji like their plain form', async () => {
  const [typed, plain] = await Promise.all([
    synthesizeSpeech('We’re José’s café 🙂'),
    synthesizeSpeech("We're Jose's cafe"),
  ]);

  expect(typed.equals(plain)).toBe(true);
});

test('returns silence for text with nothing to speak', async () => {
  expect(measureRms(decodeWav(await synthesizeSpeech('🙂')))).toBeLessThan(0.001);
});
