import { createSelector } from '@reduxjs/toolkit';
import type { AppState } from '../create-store';
import { getAttachments } from '../outbox/outbox-selectors';
import type { RuntimeContext } from '../runtime-context';

/** The IDs of the files that drafts and outbox entries refer to. */
export const selectLocalFileIds = createSelector(
  [(state: AppState) => state.outbox, (state: AppState) => state.drafts],
  (outbox, drafts): Set<string> => {
    const attachments = [
      ...outbox.flatMap(({ message }) => getAttachments(message)),
      ...drafts.flatMap(({ draft }) => draft.attachments),
    ];
    return new Set(attachments.map((attachment) => attachment.id));
  },
);

export async function deleteFilesIfUnused(
  { store, platform }: RuntimeContext,
  fileIds: string[],
): Promise<void> {
  const usedFileIds = selectLocalFileIds(store.getState());
  const unusedFileIds = fileIds.filter((fileId) => !usedFileIds.has(fileId));
  // A file that cannot be deleted now is tried again at the next start.
  await Promise.allSettled(unusedFileIds.map(async (id) => platform.fileStore.deleteFile(id)));
}

export async function deleteUnusedFiles(context: RuntimeContext): Promise<void> {
  await deleteFilesIfUnused(context, await context.platform.fileStore.listFileIds());
}
