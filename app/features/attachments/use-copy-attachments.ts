import type { Attachment } from '@inbox/core/models/item';
import { useGetFileLink, useOutbox } from '../../data';
import { downloadToCache } from './download-to-cache';
import type { ImportResult } from './import-result';

/** The function copies an item's local or uploaded files for use in a draft, and never rejects. */
export function useCopyAttachments(): (attachments: Attachment[]) => Promise<ImportResult> {
  const { importAttachment } = useOutbox();
  const getFileLink = useGetFileLink();

  return async (attachments) => {
    const result: ImportResult = { attachments: [], errors: [] };
    for (const { url, name, contentType, image } of attachments) {
      try {
        const link = await getFileLink(url);
        const uri = /^https?:/.test(link) ? await downloadToCache(link, name) : link;
        const file = { uri, name, contentType, width: image?.width, height: image?.height };
        result.attachments.push(await importAttachment(file));
      } catch {
        result.errors.push(`“${name}” couldn’t be restored. Attach it again.`);
      }
    }
    return result;
  };
}
