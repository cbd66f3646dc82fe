import { Readable } from 'node:stream';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { makeZip } from 'client-zip';
import { addZip64EntryCount } from './zip64-entry-count';

const BLOCK_BYTES = 32 * 1024;

export interface ZipEntry {
  name: string;
  lastModified: Date;
  /** An iterable must not yield an empty string before its end: client-zip stops there. */
  input: Buffer | AsyncIterable<Buffer | string>;
}

async function* generateBlocks(entries: AsyncIterable<ZipEntry>): AsyncGenerator<Buffer> {
  let entryCount = 0;
  async function* countEntries(): AsyncGenerator<ZipEntry> {
    for await (const entry of entries) {
      entryCount += 1;
      yield entry;
    }
  }

  const pendingChunks: Uint8Array[] = [];
  let pendingBytes = 0;
  for await (const chunk of makeZip(countEntries())) {
    if (pendingBytes >= BLOCK_BYTES) {
      yield Buffer.concat(pendingChunks.splice(0));
      pendingBytes = 0;
      // The central directory needs no I/O, so a long one would stall every other request.
      await yieldToEventLoop();
    }
    pendingChunks.push(chunk);
    pendingBytes += chunk.length;
  }
  yield addZip64EntryCount(Buffer.concat(pendingChunks), entryCount);
}

/**
 * Reads `entries` only as fast as the returned stream is consumed. A failed entry destroys the
 * stream, so a partial archive never looks complete. Nothing is compressed, because recordings and
 * pictures are most of the bytes and gain too little.
 */
export function createZipStream(entries: AsyncIterable<ZipEntry>): Readable {
  return Readable.from(generateBlocks(entries), { objectMode: false });
}
