import { randomUUID } from 'node:crypto';
import { open, unlink, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { MEGABYTE } from '@inbox/core/limits';
import pLimit from 'p-limit';

const MAX_BUFFERED_BYTES = MEGABYTE / 2;

interface SpoolOptions {
  maxBytes: number;
  createSizeError: () => Error;
}

export interface Spool {
  /** Passes the content of `stream` to `handler`. After an error the rest is read and discarded. */
  processStream: <Result>(
    stream: Readable,
    handler: (content: Buffer) => Promise<Result>,
  ) => Promise<Result>;
}

/** The file is unlinked at once, so that it disappears on close even if the process is killed. */
async function openTemporaryFile(): Promise<FileHandle> {
  const path = join(tmpdir(), `inbox-spool-${randomUUID()}`);
  const file = await open(path, 'ax+', 0o600);
  await unlink(path);
  return file;
}

async function readFromStart(file: FileHandle, size: number): Promise<Buffer> {
  const { buffer } = await file.read({ buffer: Buffer.alloc(size), position: 0 });
  return buffer;
}

/**
 * Bounds the memory that simultaneous senders take: a large stream is written to a temporary file
 * as it arrives, and such files are then loaded and handled one at a time.
 */
export function createSpool({ maxBytes, createSizeError }: SpoolOptions): Spool {
  const runSerially = pLimit(1);

  return {
    async processStream(stream, handler) {
      // Destroying the stream would close the connection before the sender has read the reply.
      const source: AsyncIterable<Buffer> = stream.iterator({ destroyOnReturn: false });
      const chunks: Buffer[] = [];
      let file: FileHandle | undefined;
      let size = 0;
      try {
        for await (const chunk of source) {
          size += chunk.length;
          if (size > maxBytes) throw createSizeError();
          chunks.push(chunk);
          if (size <= MAX_BUFFERED_BYTES) continue;
          file ??= await openTemporaryFile();
          await file.appendFile(Buffer.concat(chunks.splice(0)));
        }
        if (!file) return await handler(Buffer.concat(chunks));
        return await runSerially((spooled) => readFromStart(spooled, size).then(handler), file);
      } finally {
        stream.resume();
        await file?.close();
      }
    },
  };
}
