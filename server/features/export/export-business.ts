import type { Readable } from 'node:stream';
import type { Workspace } from '@inbox/core/models/business';
import { sql } from 'kysely';
import { DateTime } from 'luxon';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/db/database';
import { streamFile } from '../../platform/files/file-store';
import { streamEmailFile } from '../email/stream-email-file';
import { getWorkspace } from '../workspaces/workspaces';
import { listArchivedFiles, toSafeFileName } from './archive-paths';
import { createZipStream, type ZipEntry } from './create-zip-stream';
import { formatVcard } from './format-vcard';
import { generateHistoryCsv } from './history-csv';
import { readContactBatches, readItemBatches, type ExportedItem } from './read-batches';

const hasFiles = sql<boolean>`(kind = 'email' or recording_url is not null or attachments != '[]')`;

async function* generateVcards(db: Database, workspaceId: string): AsyncGenerator<string> {
  for await (const contacts of readContactBatches(db, workspaceId)) {
    yield contacts.map(formatVcard).join('');
  }
}

/** No content is read until the archive reaches the entry. */
function listItemEntries(db: Database, workspaceId: string, item: ExportedItem): ZipEntry[] {
  return listArchivedFiles(item).map(({ path, fileId }) => ({
    path,
    modifiedAt: new Date(item.occurredAt),
    // Pictures, PDFs and audio gain too little from compression to be worth the CPU time.
    shouldCompress: fileId === null,
    content: fileId ? streamFile(db, fileId) : streamEmailFile(db, workspaceId, item),
  }));
}

async function* generateEntryBatches(
  db: Database,
  workspace: Workspace,
  now: Date,
): AsyncGenerator<ZipEntry[]> {
  const textEntry = { modifiedAt: now, shouldCompress: true };
  yield [
    { ...textEntry, path: 'contacts.vcf', content: generateVcards(db, workspace.id) },
    {
      ...textEntry,
      path: 'history.csv',
      content: generateHistoryCsv(readItemBatches(db, workspace)),
    },
  ];
  for await (const items of readItemBatches(db, workspace, hasFiles)) {
    yield items.flatMap((item) => listItemEntries(db, workspace.id, item));
  }
}

export async function exportBusiness(
  { db, clock }: ServerContext,
  workspaceId: string,
): Promise<{ fileName: string; content: Readable }> {
  const workspace = await getWorkspace(db, workspaceId);
  const now = clock.now();
  const localDate = DateTime.fromJSDate(now, { zone: workspace.timeZone }).toFormat('yyyy-MM-dd');
  return {
    fileName: `${toSafeFileName(workspace.name)}_${localDate}.zip`,
    content: createZipStream(generateEntryBatches(db, workspace, now)),
  };
}
