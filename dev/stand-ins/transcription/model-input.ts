import wavefile from 'wavefile';

/** The sample rate that both models expect, in hertz. */
export const SAMPLE_RATE = 16_000;

const INT16_FULL_SCALE = 32_768;

// wavefile's own resampler takes as long as speech recognition does.
function resampleLinearly(samples: Float32Array, sourceRate: number): Float32Array {
  const step = sourceRate / SAMPLE_RATE;
  return new Float32Array(Math.floor(samples.length / step)).map((_, index) => {
    const sourceIndex = Math.floor(index * step);
    const current = samples[sourceIndex] ?? 0;
    const next = samples[sourceIndex + 1] ?? current;
    return current + (next - current) * (index * step - sourceIndex);
  });
}

/** Returns the first channel of a PCM, mu-law or A-law WAV file at SAMPLE_RATE, from -1 to 1. */
export function decodeModelInput(content: Uint8Array): Float32Array {
  const wav = new wavefile.WaveFile(content);
  // toBitDepth alone scales companded samples as if they were 8-bit PCM.
  if (wav.bitDepth === '8m') wav.fromMuLaw();
  if (wav.bitDepth === '8a') wav.fromALaw();
  if (wav.bitDepth !== '16') wav.toBitDepth('16');
  const format = wav.fmt as { numChannels: number; sampleRate: number };
  const firstChannel = new Float32Array(wav.getSamples(true))
    .filter((_, index) => index % format.numChannels === 0)
    .map((sample) => sample / INT16_FULL_SCALE);
  return resampleLinearly(firstChannel, format.sampleRate);
}
