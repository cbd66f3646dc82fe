import { setMaxListeners } from 'node:events';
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
  entryBatches: AsyncIterable<ZipEntry[]>,
  signal: AbortSignal,
): Promise<void> {
  // yazl keeps each entry's callback until the archive ends. One shared callback lets it release
  // the streams of finished entries.
  const queuedStreams: Readable[] = [];
  const dequeueStream = (callback: (error: null, stream: Readable) => void): void =>
    callback(null, queuedStreams.shift() as Readable);

  async function addEntry({ path, modifiedAt, shouldCompress, content }: ZipEntry): Promise<void> {
    const stream = addAbortSignal(signal, Readable.from(content, { objectMode: false }));
    queuedStreams.push(stream);
    zip.addReadStreamLazy(path, { mtime: modifiedAt, compress: shouldCompress }, dequeueStream);
    await finished(stream);
  }

  // yazl also keeps each path as a Buffer, which retains a whole 8 KB block of Node's buffer pool.
  // Paths that are added together share their blocks.
  for await (const entries of entryBatches) await Promise.all(entries.map(addEntry));
  zip.end();
}

/**
 * Reads the entries only as fast as the returned stream is consumed. Destroying the stream stops
 * the reading, and a failed entry destroys the stream, so a partial archive never looks complete.
 */
export function createZipStream(entryBatches: AsyncIterable<ZipEntry[]>): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream.pipe(new PassThrough());
  const abortController = new AbortController();
  // Each entry of a batch adds a listener.
  setMaxListeners(Infinity, abortController.signal);
  output.once('close', () => abortController.abort());
  addEntries(zip, entryBatches, abortController.signal).catch((error: unknown) =>
    output.destroy(error as Error),
  );
  return output;
}
