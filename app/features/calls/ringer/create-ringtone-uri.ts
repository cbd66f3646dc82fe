const SAMPLE_RATE = 8000;
const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_BYTES = 44;
const PEAK_AMPLITUDE = 24_000;

export const RING_CYCLE_MS = 3000;

const NOTE_DURATION_SEC = 0.14;
/** E5, G#5, B5 and E6, played twice. The rest of the cycle is silent. */
const NOTE_FREQUENCIES_HZ = [659, 831, 988, 1319, 659, 831, 988, 1319];

function computeSample(timeSec: number): number {
  const frequencyHz = NOTE_FREQUENCIES_HZ[Math.floor(timeSec / NOTE_DURATION_SEC)] ?? 0;
  const noteTimeSec = timeSec % NOTE_DURATION_SEC;
  const envelope = 1 - noteTimeSec / NOTE_DURATION_SEC;
  return PEAK_AMPLITUDE * envelope * Math.sin(2 * Math.PI * frequencyHz * noteTimeSec);
}

/** Returns `value` as a little-endian binary string, the form that `btoa` takes. */
function encodeInteger(value: number, byteCount: 2 | 4): string {
  const lowWord = String.fromCharCode(value & 0xff, (value >> 8) & 0xff);
  return byteCount === 2 ? lowWord : lowWord + encodeInteger(value >> 16, 2);
}

function encodeWavHeader(dataByteCount: number): string {
  return [
    'RIFF',
    encodeInteger(WAV_HEADER_BYTES - 8 + dataByteCount, 4),
    'WAVEfmt ',
    encodeInteger(16, 4), // Format chunk size
    encodeInteger(1, 2), // PCM
    encodeInteger(1, 2), // Channel count
    encodeInteger(SAMPLE_RATE, 4),
    encodeInteger(SAMPLE_RATE * BYTES_PER_SAMPLE, 4),
    encodeInteger(BYTES_PER_SAMPLE, 2),
    encodeInteger(BYTES_PER_SAMPLE * 8, 2),
    'data',
    encodeInteger(dataByteCount, 4),
  ].join('');
}

/** Returns one cycle of the ringtone as a WAV data URI. */
export function createRingtoneUri(): string {
  const sampleCount = (SAMPLE_RATE * RING_CYCLE_MS) / 1000;
  const data = Array.from({ length: sampleCount }, (_, index) =>
    encodeInteger(Math.round(computeSample(index / SAMPLE_RATE)), BYTES_PER_SAMPLE),
  ).join('');
  return `data:audio/wav;base64,${btoa(encodeWavHeader(data.length) + data)}`;
}
