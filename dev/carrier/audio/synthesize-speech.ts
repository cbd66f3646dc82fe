import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { SAMPLE_RATE_HZ } from './pcm';

/** "slt" is a woman's voice and the others are men's. */
export type Voice = 'rms' | 'kal16' | 'awb' | 'slt';

const FLITE_PROCESS_PATH = fileURLToPath(new URL('./flite-process.mjs', import.meta.url));
// node:wasi is experimental: it prints a warning, and its fast API calls can crash V8.
const NODE_FLAGS = ['--no-warnings', '--no-turbo-fast-api-calls'];
const MAX_WAV_BYTES = 64 * 1024 * 1024;

/** flite reads only ASCII: accents are dropped, and curly apostrophes are straightened. */
function toAscii(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/\p{Mark}/gu, '')
    .replace(/[‘’]/g, "'")
    .replace(/[^ -~]/g, ' ');
}

/** Returns 8 kHz 16-bit mono WAV. flite runs in a child process because it leaks memory. */
export async function synthesizeSpeech(text: string, voice: Voice = 'rms'): Promise<Buffer> {
  const execution = promisify(execFile)(
    process.execPath,
    [...NODE_FLAGS, FLITE_PROCESS_PATH, voice, String(SAMPLE_RATE_HZ)],
    { encoding: 'buffer', maxBuffer: MAX_WAV_BYTES },
  );
  execution.child.stdin?.end(`${toAscii(text)}\n`);
  return (await execution).stdout;
}
