import { getFileId } from '@inbox/core/models/file-urls';
import type { ExportedItem } from './read-batches';

// With the prefix, and at four bytes each, this stays under the usual limit of 255 bytes.
const MAX_NAME_CODE_POINTS = 48;

export interface ArchivedFile {
  path: string;
  /** Null for an outbound email, which has no stored file and is composed again. */
  fileId: string | null;
}

/** Keeps only characters that every file system accepts. Shortening keeps the extension. */
export function toSafeFileName(name: string): string {
  const safeName = name.replace(/[^\p{L}\p{M}\p{N}._-]+/gu, '_').replace(/\.$/, '_');
  return Array.from(safeName).slice(-MAX_NAME_CODE_POINTS).join('');
}

/** Paths are unique because they hold the item's ID, so no list of used names is needed. */
export function listArchivedFiles(item: ExportedItem): ArchivedFile[] {
  const { kind, recordingUrl, recordingName, attachments } = item;
  const prefix = `${item.localTime.toFormat('yyyy-MM-dd')}_${item.id}`;
  const files: ArchivedFile[] = [];
  if (kind === 'email') {
    files.push({ path: `emails/${prefix}.eml`, fileId: item.email?.rawFileId ?? null });
  }
  if (recordingUrl && recordingName) {
    const path = `voicemails/${prefix}_${toSafeFileName(recordingName)}`;
    files.push({ path, fileId: getFileId(recordingUrl) });
  }
  for (const [index, { id, name }] of attachments.entries()) {
    files.push({ path: `attachments/${prefix}_${index + 1}_${toSafeFileName(name)}`, fileId: id });
  }
  return files;
}
