import { decodeWav, encodeWav } from '@inbox/dev/carrier/audio/codecs';
import { concatenateSamples, createSilence, createTone } from '@inbox/dev/carrier/audio/pcm';
import { synthesizeSpeech } from '@inbox/dev/carrier/audio/synthesize-speech';
import type { Transcription } from '@inbox/server/providers/transcription';

const createSpeech = async (text: string) => decodeWav(await synthesizeSpeech(text));

/** The audio is 8 kHz mono WAV, as a telephone recording is. */
export function describeTranscriptionContract(createTranscription: () => Transcription) {
  let transcription: Transcription;

  beforeAll(() => {
    transcription = createTranscription();
  });
  afterAll(() => transcription.close?.());

  async function transcribeSamples(...chunks: Int16Array[]) {
    const content = encodeWav(concatenateSamples(chunks));
    return (await transcription.transcribe({ content, contentType: 'audio/wav' })).text;
  }

  test('returns the spoken words', async () => {
    const speech = await createSpeech('The water heater in my basement is leaking.');

    expect(await transcribeSamples(speech)).toMatch(/water heater in my basement/i);
  });

  test('returns empty text for silence', async () => {
    expect(await transcribeSamples(createSilence(3))).toBe('');
  });

  test('returns empty text for a tone', async () => {
    expect(await transcribeSamples(createTone([1000], 3))).toBe('');
  });

  test('returns the words that follow 5 seconds of silence', async () => {
    const speech = await createSpeech('Please call me back tomorrow morning.');

    expect(await transcribeSamples(createSilence(5), speech)).toMatch(/call me back/i);
  });

  test('returns the first and last words of a 3-minute recording', async () => {
    const opening = await createSpeech('The kitchen sink is blocked.');
    const closing = await createSpeech('I will be home on Saturday.');

    const text = await transcribeSamples(opening, createSilence(175), closing);

    expect(text).toMatch(/kitchen.*Saturday/i);
  });

  test('keeps concurrent requests apart', async () => {
    const texts = await Promise.all(
      ['Can you come on Monday?', 'Can you come on Friday?'].map(async (text) =>
        transcribeSamples(await createSpeech(text)),
      ),
    );

    expect(texts).toEqual([expect.stringMatching(/Monday/i), expect.stringMatching(/Friday/i)]);
  });

  test('rejects content that is not audio', async () => {
    const audio = { content: Buffer.from('not audio'), contentType: 'audio/wav' };

    await expect(transcription.transcribe(audio)).rejects.toThrow();
  });
}
