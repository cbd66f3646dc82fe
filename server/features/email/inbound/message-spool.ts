import { randomUUID } from 'node:crypto';
import { open, unlink, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { LIMITS, MEGABYTE } from '@inbox/core/limits';
import { SmtpError } from './smtp-error';

const MAX_BUFFERED_BYTES = MEGABYTE / 2;

type MessageHandler = (raw: Buffer) => Promise<void>;

export interface MessageSpool {
  /** Reads `stream` to its end and passes it to `handler`. Throws a 552 past the size limit. */
  processMessage: (stream: AsyncIterable<Buffer>, handler: MessageHandler) => Promise<void>;
}

/** The file is unlinked at once, so that it disappears on close even if the process is killed. */
async function openTemporaryFile(): Promise<FileHandle> {
  const path = join(tmpdir(), `inbound-mail-${randomUUID()}`);
  const file = await open(path, 'ax+', 0o600);
  await unlink(path);
  return file;
}

/**
 * Bounds memory whatever the number of senders: a large message is written to a temporary file as
 * it arrives, and large messages are then loaded and handled one at a time.
 */
export function createMessageSpool(): MessageSpool {
  let largeMessageQueue: Promise<unknown> = Promise.resolve();

  function enqueueLargeMessage(file: FileHandle, handler: MessageHandler): Promise<void> {
    const result = largeMessageQueue.then(async () => {
      const { size } = await file.stat();
      const { buffer } = await file.read({ buffer: Buffer.alloc(size), position: 0 });
      await handler(buffer);
    });
    largeMessageQueue = Promise.allSettled([result]);
    return result;
  }

  return {
    async processMessage(stream, handler) {
      const chunks: Buffer[] = [];
      let file: FileHandle | undefined;
      let size = 0;
      try {
        for await (const chunk of stream) {
          size += chunk.length;
          // SMTP allows no reply before the end of the data, so the rest is read and discarded.
          if (size > LIMITS.inboundMailBytes) continue;
          chunks.push(chunk);
          if (size <= MAX_BUFFERED_BYTES) continue;
          file ??= await openTemporaryFile();
          await file.appendFile(Buffer.concat(chunks.splice(0)));
        }
        if (size > LIMITS.inboundMailBytes) {
          const limitMb = LIMITS.inboundMailBytes / MEGABYTE;
          throw new SmtpError(552, `Message exceeds the size limit of ${limitMb} MB`);
        }
        await (file ? enqueueLargeMessage(file, handler) : handler(Buffer.concat(chunks)));
      } finally {
        await file?.close();
      }
    },
  };
}
