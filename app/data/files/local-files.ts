import { getFileUrl } from '@inbox/core/models/file-urls';
import type { Attachment } from '@inbox/core/models/item';
import { createSelector } from '@reduxjs/toolkit';
import { RequestError } from '../api/api-error';
import type { AppState } from '../create-store';
import { getAttachments } from '../outbox/outbox-selectors';
import type { DataPlatform } from '../platform/platform';
import type { RuntimeContext } from '../runtime-context';

export interface PickedFile {
  uri: string;
  name: string;
  contentType: string;
  /** In pixels, for an image. */
  width?: number;
  height?: number;
}

/** The attachment already has the ID and URL under which it will be uploaded. */
export async function importAttachment(
  platform: DataPlatform,
  { uri, name, contentType, width, height }: PickedFile,
): Promise<Attachment> {
  const id = platform.createId();
  const size = await platform.fileStore.importFile(id, uri);
  const image = width && height ? { width, height, thumbnailId: id } : null;
  return { id, name, size, contentType, url: getFileUrl(id), image };
}

export async function uploadAttachment(
  { platform, httpClient }: RuntimeContext,
  attachment: Attachment,
): Promise<Attachment> {
  const content = await platform.fileStore.readFile(attachment.id);
  if (!content) {
    const message = `“${attachment.name}” is no longer on this phone. Attach it again.`;
    throw new RequestError({ status: 400, code: 'file_missing', message });
  }
  return httpClient.uploadFile(attachment, content);
}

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
