import { sumSizes } from '@inbox/core/rules/attachment-limits';
import type { ServerContext } from '../../platform/context';
import { insertFile, retainFiles, type NewFile } from '../../platform/files/file-store';
import { addMilliseconds, HOUR_MS } from '../../platform/time';
import { writeWorkspace, type WorkspaceWrite } from '../../platform/workspace-write';

const MAX_BATCHED_FILE_BYTES = 100_000;

/**
 * Runs the write that stores an inbound message. `operation` may run more than once, and calls
 * `saveFiles` if it keeps the message.
 */
export async function writeArrival<Result>(
  context: ServerContext,
  { workspaceId, files }: { workspaceId: string; files: NewFile[] },
  operation: (write: WorkspaceWrite, saveFiles: () => Promise<unknown>) => Promise<Result>,
): Promise<Result> {
  const attachments = files.map((file) => file.attachment);
  if (sumSizes(attachments.map(({ size }) => size)) <= MAX_BATCHED_FILE_BYTES) {
    return context.writeInBatch(workspaceId, (write) =>
      operation(write, () => Promise.all(files.map((file) => insertFile(write.tx, file)))),
    );
  }

  // Large files are stored before the write, so that they delay neither calls nor a batch.
  const expiresAt = addMilliseconds(context.clock.now(), HOUR_MS);
  await context.db.transaction().execute(async (tx) => {
    for (const file of files) await insertFile(tx, file, expiresAt);
  });
  const fileIds = attachments.map(({ id }) => id);
  return writeWorkspace(context, workspaceId, (write) =>
    operation(write, () => retainFiles(write.tx, fileIds)),
  );
}
