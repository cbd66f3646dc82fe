import { createRequire } from 'node:module';
import type * as AlawMulaw from 'alawmulaw';
import type * as Wavefile from 'wavefile';
import { SAMPLE_RATE_HZ } from './pcm';

// Both packages are UMD bundles, whose named exports Node's ES module loader cannot detect.
const requireModule = createRequire(import.meta.url);
const { mulaw } = requireModule('alawmulaw') as typeof AlawMulaw;
const { WaveFile } = requireModule('wavefile') as typeof Wavefile;

export const encodePcmu = mulaw.encode;
export const decodePcmu = mulaw.decode;

export function encodeWav(samples: Int16Array): Buffer {
  const wav = new WaveFile();
  wav.fromScratch(1, SAMPLE_RATE_HZ, '16', samples);
  return Buffer.from(wav.toBuffer());
}

/** `content` must be 16-bit mono at SAMPLE_RATE_HZ. */
export function decodeWav(content: Buffer): Int16Array {
  return Int16Array.from(new WaveFile(content).getSamples());
}
