import type { Database } from '../../platform/db/database';
import { createNotFoundError } from '../../platform/http/api-error';

/** Returns every address from which the workspace may send now, the free address first. */
export async function listSenderAddresses(
  db: Database,
  workspaceId: string,
): Promise<[string, ...string[]]> {
  const rows = await db
    .selectFrom('emailAddresses')
    .select('address')
    .where('workspaceId', '=', workspaceId)
    .orderBy('isPrimary', 'desc')
    .orderBy('address')
    .execute();
  const [freeAddress, ...extraAddresses] = rows.map((row) => row.address);
  if (!freeAddress) throw createNotFoundError('business address');
  return [freeAddress, ...extraAddresses];
}

/** Returns the workspace that receives mail for `address` now, or null if none does. */
export async function findWorkspaceIdByAddress(
  db: Database,
  address: string,
): Promise<string | null> {
  const row = await db
    .selectFrom('emailAddresses')
    .select('workspaceId')
    .where('address', '=', address.toLowerCase())
    .executeTakeFirst();
  return row?.workspaceId ?? null;
}
