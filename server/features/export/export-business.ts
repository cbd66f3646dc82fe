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
import { iterateContacts, iterateItems } from './iterate-rows';

const hasFiles = sql<boolean>`(kind = 'email' or recording_url is not null or attachments != '[]')`;

async function* generateVcards(db: Database, workspaceId: string): AsyncGenerator<string> {
  for await (const contact of iterateContacts(db, workspaceId)) yield formatVcard(contact);
}

async function* generateEntries(
  db: Database,
  workspace: Workspace,
  now: Date,
): AsyncGenerator<ZipEntry> {
  const textEntry = { modifiedAt: now, shouldCompress: true };
  yield { ...textEntry, path: 'contacts.vcf', content: generateVcards(db, workspace.id) };
  yield {
    ...textEntry,
    path: 'history.csv',
    content: generateHistoryCsv(iterateItems(db, workspace)),
  };

  for await (const item of iterateItems(db, workspace, hasFiles)) {
    const modifiedAt = new Date(item.occurredAt);
    for (const { path, fileId } of listArchivedFiles(item)) {
      // Pictures, PDFs and audio gain too little from compression to be worth the CPU time.
      yield fileId
        ? { path, modifiedAt, shouldCompress: false, content: streamFile(db, fileId) }
        : {
            path,
            modifiedAt,
            shouldCompress: true,
            content: streamEmailFile(db, workspace.id, item),
          };
    }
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
    content: createZipStream(generateEntries(db, workspace, now)),
  };
}
