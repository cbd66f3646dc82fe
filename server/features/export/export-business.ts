import type { Readable } from 'node:stream';
import type { Workspace } from '@inbox/core/models/business';
import { isWithheldCaller } from '@inbox/core/rules/contact-names';
import { sql } from 'kysely';
import { DateTime } from 'luxon';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/db/database';
import { getWorkspace } from '../workspaces/workspaces';
import { toSafeFileName } from './archive-paths';
import { createZipStream, type ZipEntry } from './create-zip-stream';
import { formatVcard } from './format-vcard';
import { generateHistoryCsv } from './history-csv';
import { listFileEntries } from './list-file-entries';
import { readContactBatches, readItemBatches } from './read-batches';

const HAS_FILES = sql<boolean>`(kind = 'email' or recording_url is not null or attachments != '[]')`;

async function* generateVcards(db: Database, workspaceId: string): AsyncGenerator<string> {
  for await (const contacts of readContactBatches(db, workspaceId)) {
    yield* contacts.filter((contact) => !isWithheldCaller(contact)).map(formatVcard);
  }
}

async function* generateEntries(
  db: Database,
  workspace: Workspace,
  now: Date,
): AsyncGenerator<ZipEntry> {
  yield { name: 'contacts.vcf', lastModified: now, input: generateVcards(db, workspace.id) };
  yield {
    name: 'history.csv',
    lastModified: now,
    input: generateHistoryCsv(readItemBatches(db, workspace)),
  };
  for await (const items of readItemBatches(db, workspace, HAS_FILES)) {
    yield* await listFileEntries(db, workspace.id, items);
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
