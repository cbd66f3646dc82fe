import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/db/database';
import { defineBatchedSelect } from '../../platform/db/define-batched-select';
import type { FindSession } from '../../platform/http/access';
import { computeSha256, generateToken } from '../../platform/secrets';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../platform/time';

const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;
// Limits the lastUsedAt write to one per interval instead of one per request.
const LAST_USED_RESOLUTION_MS = HOUR_MS;

function getExpiryCutoff(now: Date): string {
  return addMilliseconds(now, -SESSION_IDLE_TIMEOUT_MS).toISOString();
}

export async function createSession(
  db: Database,
  userId: string,
  now: Date,
): Promise<{ token: string }> {
  const token = generateToken();
  await db
    .insertInto('sessions')
    .values({ userId, tokenHash: computeSha256(token), lastUsedAt: now })
    .execute();
  return { token };
}

const selectSession = defineBatchedSelect({ tokenHash: 'bytea' }, (db, { tokenHash }) =>
  db
    .selectFrom('sessions')
    .leftJoin('members', (join) =>
      join.onRef('members.userId', '=', 'sessions.userId').on('members.status', '=', 'active'),
    )
    .leftJoin('workspaces', 'workspaces.id', 'members.workspaceId')
    .select([
      'sessions.id as deviceId',
      'sessions.userId',
      'lastUsedAt',
      'members.id as memberId',
      'workspaceId',
      'role',
      'planStatus',
    ])
    .where('tokenHash', '=', tokenHash),
);

export function createSessionFinder({
  db,
  clock,
}: Pick<ServerContext, 'db' | 'clock'>): FindSession {
  return async (token) => {
    const now = clock.now();
    const [row] = await selectSession(db, { tokenHash: computeSha256(token) });
    if (!row || row.lastUsedAt <= getExpiryCutoff(now)) return null;

    const { deviceId, userId, memberId, workspaceId, role, planStatus } = row;
    if (addMilliseconds(row.lastUsedAt, LAST_USED_RESOLUTION_MS) < now) {
      await db
        .updateTable('sessions')
        .set({ lastUsedAt: now })
        .where('id', '=', deviceId)
        .execute();
    }
    const hasMembership = memberId && workspaceId && role && planStatus;
    return {
      deviceId,
      userId,
      membership: hasMembership ? { memberId, workspaceId, role, planStatus } : null,
    };
  };
}

/** Returns the deleted device IDs, which the caller passes to `disconnectDevices` after commit. */
export async function deleteUserSessions(
  db: Database,
  userId: string,
  exceptDeviceId?: string,
): Promise<string[]> {
  let query = db.deleteFrom('sessions').where('userId', '=', userId);
  if (exceptDeviceId) query = query.where('id', '!=', exceptDeviceId);
  const sessions = await query.returning('id').execute();
  return sessions.map((session) => session.id);
}

export function disconnectDevices({ bus }: ServerContext, deviceIds: string[]): void {
  for (const deviceId of deviceIds) bus.publish({ type: 'device_revoked', deviceId });
}

export async function endSession(context: ServerContext, deviceId: string): Promise<void> {
  await context.db.deleteFrom('sessions').where('id', '=', deviceId).execute();
  disconnectDevices(context, [deviceId]);
}

export async function deleteExpiredSessions(db: Database, now: Date): Promise<void> {
  await db.deleteFrom('sessions').where('lastUsedAt', '<=', getExpiryCutoff(now)).execute();
}
