import * as v from 'valibot';
import type { Database } from '../../platform/db/database';
import { defineBatchedSelect } from '../../platform/db/define-batched-select';
import { createNotFoundError } from '../../platform/http/api-error';
import { defineJob, enqueueJob } from '../../platform/jobs/jobs';
import { addMilliseconds, DAY_MS } from '../../platform/time';
import type { WorkspaceWrite } from '../../platform/workspace-write';
import { createNumberTakenError } from './reservations';

// Customers keep calling an old number, and must not reach a different business.
const REST_PERIOD_MS = 90 * DAY_MS;

export const releaseNumberJob = defineJob({
  name: 'release-number',
  pool: 'background',
  payloadSchema: v.object({ e164: v.string(), providerRef: v.string() }),
});

/** Gives the user's reserved number to the workspace and returns it. */
export async function activateReservedNumber(
  tx: Database,
  userId: string,
  workspaceId: string,
): Promise<string> {
  const { e164 } = await tx
    .updateTable('phoneNumbers')
    .set({ status: 'active', workspaceId, reservedByUserId: null, heldUntil: null })
    .where('reservedByUserId', '=', userId)
    .where('providerRef', 'is not', null)
    .returning('e164')
    .executeTakeFirstOrThrow(() => createNumberTakenError());
  return e164;
}

export async function getBusinessNumber(db: Database, workspaceId: string): Promise<string> {
  const { e164 } = await db
    .selectFrom('phoneNumbers')
    .select('e164')
    .where('workspaceId', '=', workspaceId)
    .executeTakeFirstOrThrow(() => createNotFoundError('business number'));
  return e164;
}

const selectNumberOwner = defineBatchedSelect({ e164: 'text' }, (db, { e164 }) =>
  db.selectFrom('phoneNumbers').select('workspaceId').where('e164', '=', e164),
);

export async function findWorkspaceIdByNumber(db: Database, e164: string): Promise<string | null> {
  const [row] = await selectNumberOwner(db, { e164 });
  return row?.workspaceId ?? null;
}

export async function releaseBusinessNumber({ tx, workspace, now }: WorkspaceWrite): Promise<void> {
  const number = await tx
    .updateTable('phoneNumbers')
    .set({ status: 'released', workspaceId: null, heldUntil: addMilliseconds(now, REST_PERIOD_MS) })
    .where('workspaceId', '=', workspace.id)
    .returning(['e164', 'providerRef'])
    .executeTakeFirst();
  if (number?.providerRef) {
    await enqueueJob(tx, releaseNumberJob, { e164: number.e164, providerRef: number.providerRef });
  }
}
