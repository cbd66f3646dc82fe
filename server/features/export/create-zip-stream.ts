import { addAbortSignal, PassThrough, Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';

export interface ZipEntry {
  path: string;
  modifiedAt: Date;
  shouldCompress: boolean;
  content: AsyncIterable<Buffer | string>;
}

async function addEntries(
  zip: ZipFile,
  entries: AsyncIterable<ZipEntry>,
  signal: AbortSignal,
): Promise<void> {
  // yazl keeps each entry's callback until the archive ends. One shared callback lets it release
  // the streams of finished entries.
  let currentStream: Readable;
  const getCurrentStream = (callback: (error: null, stream: Readable) => void): void =>
    callback(null, currentStream);

  for await (const { path, modifiedAt, shouldCompress, content } of entries) {
    currentStream = addAbortSignal(signal, Readable.from(content, { objectMode: false }));
    zip.addReadStreamLazy(path, { mtime: modifiedAt, compress: shouldCompress }, getCurrentStream);
    await finished(currentStream);
  }
  zip.end();
}

/**
 * Reads `entries` only as fast as the returned stream is consumed. Destroying the stream stops the
 * reading, and a failed entry destroys the stream, so a partial archive never looks complete.
 */
export function createZipStream(entries: AsyncIterable<ZipEntry>): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream.pipe(new PassThrough());
  const abortController = new AbortController();
  output.once('close', () => abortController.abort());
  addEntries(zip, entries, abortController.signal).catch((error: unknown) =>
    output.destroy(error as Error),
  );
  return output;
}
