import { randomBytes } from 'node:crypto';
import { PassThrough, Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { MEGABYTE } from '@inbox/core/limits';
import { createSpool } from './spool';

const CHUNK = randomBytes(MEGABYTE / 4);

const { processStream } = createSpool({
  maxBytes: MEGABYTE,
  createSizeError: () => new Error('Too large'),
});

const createStream = (chunkCount: number) => Readable.from(Array(chunkCount).fill(CHUNK));
const readStream = (stream: Readable) => processStream(stream, async (content) => content);

test.each([0, 1, 4])('passes on a stream of %i chunks unchanged', async (chunkCount) => {
  const content = await readStream(createStream(chunkCount));

  expect(content.equals(Buffer.concat(Array(chunkCount).fill(CHUNK)))).toBe(true);
});

test('handles large streams one at a time', async () => {
  const events: string[] = [];
  async function handleContent() {
    events.push('start');
    await sleep(50);
    events.push('end');
  }

  await Promise.all([1, 2].map(() => processStream(createStream(4), handleContent)));

  expect(events).toEqual(['start', 'end', 'start', 'end']);
});

test('a stalled stream does not delay another', async () => {
  const stalledStream = new PassThrough();
  stalledStream.write(Buffer.alloc(MEGABYTE));
  const stalledRead = readStream(stalledStream);

  expect(await readStream(createStream(4))).toHaveLength(MEGABYTE);

  stalledStream.end();
  await stalledRead;
});

test('rejects a stream past the limit, and reads it to its end', async () => {
  const stream = createStream(50);

  await expect(readStream(stream)).rejects.toThrow('Too large');
  await expect(finished(stream)).resolves.toBeUndefined();
});
