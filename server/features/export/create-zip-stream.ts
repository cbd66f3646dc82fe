import { Readable } from 'node:stream';
import { makeZip } from 'client-zip';

export interface ZipEntry {
  name: string;
  lastModified: Date;
  /** An iterable must not yield an empty string before its end: client-zip stops there. */
  input: Buffer | AsyncIterable<Buffer | string>;
}

/**
 * Reads `entries` only as fast as the returned stream is consumed. A failed entry destroys the
 * stream, so a partial archive never looks complete. Nothing is compressed, because recordings and
 * pictures are most of the bytes and gain too little.
 */
export function createZipStream(entries: AsyncIterable<ZipEntry>): Readable {
  return Readable.from(makeZip(entries), { objectMode: false });
}
