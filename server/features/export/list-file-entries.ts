import { sql } from 'kysely';
import type { Database } from '../../platform/db/database';
import { streamFile } from '../../platform/files/file-store';
import { streamSentEmail } from '../email/outbound/stream-sent-email';
import { listArchivedFiles } from './archive-paths';
import type { ZipEntry } from './create-zip-stream';
import type { ExportedItem } from './read-batches';

// Together these bound the memory that one batch of items takes.
const MAX_SMALL_FILE_BYTES = 32 * 1024;
const MAX_SMALL_FILE_COUNT = 200;

/** One statement for each small file would cost more than its content does. */
async function readSmallFiles(db: Database, fileIds: string[]): Promise<Map<string, Buffer>> {
  const files = await db
    .selectFrom('files')
    .select(['id', 'content'])
    .where('id', '=', sql<string>`any(${fileIds})`)
    .where('size', '<=', MAX_SMALL_FILE_BYTES)
    .limit(MAX_SMALL_FILE_COUNT)
    .execute();
  return new Map(files.map(({ id, content }) => [id, content]));
}

/** Returns an entry for each file of `items`. A large file is read when the archive reaches it. */
export async function listFileEntries(
  db: Database,
  workspaceId: string,
  items: ExportedItem[],
): Promise<ZipEntry[]> {
  const files = items.flatMap((item) => listArchivedFiles(item).map((file) => ({ ...file, item })));
  const fileIds = files.flatMap(({ fileId }) => fileId ?? []);
  const smallFilesById = await readSmallFiles(db, fileIds);
  return files.map(({ path, fileId, item }) => ({
    name: path,
    lastModified: new Date(item.occurredAt),
    input: fileId
      ? (smallFilesById.get(fileId) ?? streamFile(db, fileId))
      : streamSentEmail(db, workspaceId, item),
  }));
}
