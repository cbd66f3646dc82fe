import type { Database } from '../../platform/db/database';

export async function listDismissedAddresses(db: Database, contactId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('dismissedSuggestions')
    .select('address')
    .where('contactId', '=', contactId)
    .execute();
  return rows.map((row) => row.address);
}

export async function insertDismissedAddresses(
  tx: Database,
  contactId: string,
  addresses: string[],
): Promise<void> {
  if (addresses.length === 0) return;
  await tx
    .insertInto('dismissedSuggestions')
    .values(addresses.map((address) => ({ contactId, address })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
