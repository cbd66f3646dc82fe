import { sql } from 'kysely';
import * as v from 'valibot';
import type { Database } from '../../platform/db/database';
import { defineJob, enqueueJob } from '../../platform/jobs/jobs';

/** The tables that grow with history, dependents first. A file can hold tens of megabytes. */
const BATCH_SIZES = { items: 2000, files: 50, contacts: 1000, tombstones: 5000 };

export const eraseWorkspaceJob = defineJob({
  name: 'erase-workspace',
  pool: 'background',
  payloadSchema: v.object({ workspaceId: v.string() }),
});

/** Quota keys end with the email address or workspace ID that they count for. */
export async function deleteQuotas(db: Database, subject: string): Promise<void> {
  const suffix = `:${subject}`;
  await db
    .deleteFrom('quotas')
    .where(sql`right(key, length(${suffix}))`, '=', suffix)
    .execute();
}

/** Returns false if no history was left to delete. */
async function deleteHistoryBatch(db: Database, workspaceId: string): Promise<boolean> {
  for (const [tableName, batchSize] of Object.entries(BATCH_SIZES)) {
    const table = sql.table(tableName);
    const { numAffectedRows } = await sql`
      delete from ${table} where ctid = any(array(
        select ctid from ${table} where workspace_id = ${workspaceId} limit ${batchSize}
      ))`.execute(db);
    if (numAffectedRows) return true;
  }
  return false;
}

/** Foreign keys cascade from these two rows to every remaining table. */
async function deleteWorkspaceAndOwner(tx: Database, workspaceId: string): Promise<void> {
  const workspace = await tx
    .deleteFrom('workspaces')
    .where('id', '=', workspaceId)
    .returning('ownerId')
    .executeTakeFirst();
  if (workspace) await tx.deleteFrom('users').where('id', '=', workspace.ownerId).execute();
  await deleteQuotas(tx, workspaceId);
}

/**
 * Deletes one batch and queues itself again, so that other jobs run in between, the server can stop
 * at any time, and a crash repeats at most one batch. No device can read the workspace any more,
 * so it bypasses writeWorkspace.
 */
export async function eraseWorkspace(db: Database, workspaceId: string): Promise<void> {
  if (await deleteHistoryBatch(db, workspaceId)) {
    await enqueueJob(db, eraseWorkspaceJob, { workspaceId });
  } else {
    await db.transaction().execute((tx) => deleteWorkspaceAndOwner(tx, workspaceId));
  }
}
